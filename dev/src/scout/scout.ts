import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getCellCenter } from '@leeside/core/geo';
import { encodePng, renderScoresOverRelief } from '@leeside/core/raster';
import {
    type Corridor,
    getLocalWind,
    getTerrainCell,
    type HourConditions,
    MODEL_IDS,
} from '@leeside/core/terrain';
import { type EngineRun, runEngine, runWindModel } from '../bench/engine-workloads';
import { measureMedianMs } from '../bench/timing';
import { readTerrainInput } from './input';
import type { ScoutOptions } from './options';

/** Enough that the median falls after the JIT compiler's first few slow passes. */
const REPEAT_COUNT = 15;
const CSV_HEADER = `lat,lon,elevM,slopeDeg,aspectDeg,coverPct,windFromDeg,windMph,${MODEL_IDS.join(',')}`;

/** Runs the engine on a site's files, writes the results, and returns the number of cells. */
export async function scoutSite(options: ScoutOptions): Promise<number> {
    const { siteDirectory, boundaryPath, outputDirectory, conditions } = options;
    const input = await readTerrainInput(siteDirectory, boundaryPath);
    const run = runEngine(input, conditions);
    const timing = {
        runMs: measureMedianMs(REPEAT_COUNT, () => runEngine(input, conditions)),
        windMs: measureMedianMs(REPEAT_COUNT, () => runWindModel(input.grid, conditions)),
    };
    const rows = formatCellRows(run, conditions);
    if (rows.length === 0) {
        throw new Error(`${siteDirectory} has no land with data inside ${boundaryPath}.`);
    }

    await mkdir(outputDirectory, { recursive: true });
    const writeOutput = (fileName: string, content: string | Uint8Array) =>
        writeFile(path.join(outputDirectory, fileName), content);
    await writeOutput('cells.csv', `${CSV_HEADER}\n${rows.join('\n')}\n`);
    await writeOutput('corridors.geojson', formatCorridors(run.analysis.corridors));
    await writeOutput('timing.json', `${JSON.stringify(timing)}\n`);
    for (const [index, modelId] of MODEL_IDS.entries()) {
        const image = renderScoresOverRelief(run.analysis, run.scoreLayers[index]);
        await writeOutput(`${modelId}.png`, encodePng(image, { isCompressed: true }));
    }
    return rows.length;
}

function formatCellRows(
    { analysis, scoreLayers }: EngineRun,
    conditions: HourConditions
): string[] {
    const rows: string[] = [];
    analysis.layers.insideBoundary.forEach((isInside, cellIndex) => {
        const cell = isInside ? getTerrainCell(analysis, cellIndex) : null;
        const wind = cell && getLocalWind(analysis, conditions, cellIndex);
        if (!cell || !wind) return;
        const { lat, lon } = getCellCenter(analysis.spec, cellIndex);
        const columns = [
            lat.toFixed(7),
            lon.toFixed(7),
            cell.elevM.toFixed(3),
            cell.slopeDeg.toFixed(2),
            formatBearing(cell.aspectDeg),
            cell.coverPct,
            formatBearing(wind.fromDeg),
            wind.mph.toFixed(2),
            ...scoreLayers.map((scores) => scores[cellIndex]),
        ];
        rows.push(columns.join(','));
    });
    return rows;
}

function formatBearing(bearingDeg: number): string {
    return ((Math.round(bearingDeg * 10) / 10) % 360).toFixed(1);
}

function formatCorridors(corridors: Corridor[]): string {
    const features = corridors.map(({ path: coordinates, ...properties }) => ({
        type: 'Feature',
        properties,
        geometry: { type: 'LineString', coordinates },
    }));
    return `${JSON.stringify({ type: 'FeatureCollection', features })}\n`;
}
