import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { assertFileSize, MapFileError, type MapItem, readMapFile } from '@leeside/core/map-import';
import { completeTask } from '@leeside/core/task';
import { CALLER_DIRECTORY } from '../paths';

const SHAPE_NAMES = { Point: 'point', LineString: 'line', Polygon: 'area' };

function describeItem({ geometry, name, kind, enclosure }: MapItem) {
    const acres = enclosure ? Number(enclosure.acres.toFixed(2)) : null;
    return { shape: SHAPE_NAMES[geometry.type], name, kind, acres };
}

function describeFile(path: string) {
    assertFileSize(statSync(path).size);
    const { items, skipped } = completeTask(readMapFile(readFileSync(path)));
    return { items: items.map(describeItem), skipped };
}

try {
    if (process.argv.length !== 3) throw new Error('Usage: npm run read-map -- FILE');
    const path = resolve(CALLER_DIRECTORY, process.argv[2]);
    console.log(JSON.stringify(describeFile(path), null, 2));
} catch (error) {
    if (error instanceof MapFileError) console.log(JSON.stringify({ refused: error.message }));
    else console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
