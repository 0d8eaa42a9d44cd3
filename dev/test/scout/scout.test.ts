import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { containsPoint, createGridSpec, createSquare, getCellCount } from '@leeside/core/geo';
import { parseScoutOptions } from '../../src/scout/options';
import { scoutSite } from '../../src/scout/scout';
import { encodeGeoTiff } from '../../src/stand-ins/raster-export';

const BOUNDARY = createSquare({ lat: -38, lon: 176 }, 10);
const SPEC = createGridSpec(BOUNDARY);
const FLAGS = {
    site: '.',
    boundary: 'boundary.geojson',
    time: '2026-11-07T06:00:00+13:00',
    'wind-from': '315',
    'wind-mph': '10',
    out: 'out',
};

let directory: string;

function parseFlags(overrides: Partial<typeof FLAGS> = {}) {
    const args = Object.entries({ ...FLAGS, ...overrides }).map(
        ([name, value]) => `--${name}=${value}`
    );
    return parseScoutOptions(args, directory);
}

async function readCells(): Promise<Record<string, number>[]> {
    const text = await readFile(path.join(directory, 'out', 'cells.csv'), 'utf8');
    const [names, ...rows] = text
        .trim()
        .split('\n')
        .map((line) => line.split(','));
    return rows.map((row) =>
        Object.fromEntries(names.map((name, index) => [name, Number(row[index])]))
    );
}

beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'leeside-scout-'));
    const canopyPct = new Uint8Array(getCellCount(SPEC)).fill(70);
    await writeFile(path.join(directory, 'cover.tif'), encodeGeoTiff(SPEC, canopyPct));
    await writeFile(path.join(directory, FLAGS.boundary), JSON.stringify(BOUNDARY));
});

afterEach(() => rm(directory, { recursive: true }));

describe('scoutSite', () => {
    test('writes the cells, corridors, timing and a picture of each model', async () => {
        await scoutSite(parseFlags());
        expect((await readdir(path.join(directory, 'out'))).sort()).toEqual([
            'bedding.png',
            'buckBedding.png',
            'cells.csv',
            'corridors.geojson',
            'movement.png',
            'standPlacement.png',
            'timing.json',
            'windThermal.png',
        ]);
    });

    test('lists the cells inside the boundary and no others', async () => {
        await scoutSite(parseFlags());
        const isInside = (await readCells()).map(({ lat, lon }) =>
            containsPoint(BOUNDARY, { lat, lon })
        );
        expect(isInside).toEqual(Array(49).fill(true));
    });

    test('reads slope, aspect and cover from the rasters', async () => {
        const elevationM = new Float32Array(getCellCount(SPEC)).map(
            (_, cell) => 100 + 3 * (cell % SPEC.columnCount)
        );
        await writeFile(path.join(directory, 'elevation.tif'), encodeGeoTiff(SPEC, elevationM));
        await scoutSite(parseFlags());
        expect((await readCells())[0]).toMatchObject({
            slopeDeg: 5.71,
            aspectDeg: 270,
            coverPct: 70,
        });
    });

    test('names a missing cover raster', async () => {
        await expect(scoutSite(parseFlags({ site: 'missing' }))).rejects.toThrow('cover.tif');
    });

    test('names a boundary file that is not a polygon', async () => {
        await writeFile(path.join(directory, FLAGS.boundary), '{"type":"Point"}');
        await expect(scoutSite(parseFlags())).rejects.toThrow(FLAGS.boundary);
    });

    test('rejects a boundary outside the site', async () => {
        await writeFile(
            path.join(directory, FLAGS.boundary),
            JSON.stringify(createSquare({ lat: 40, lon: -90 }, 10))
        );
        await expect(scoutSite(parseFlags())).rejects.toThrow('has no land with data');
    });
});

describe('parseScoutOptions', () => {
    test.each([
        ['site', ''],
        ['time', '2026-11-07T06:00:00'],
        ['wind-from', 'NW'],
        ['wind-mph', '-3'],
    ])('rejects --%s=%s by name', (name, value) => {
        expect(() => parseFlags({ [name]: value })).toThrow(new RegExp(`^--${name} `));
    });
});
