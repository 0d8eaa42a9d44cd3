import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getCellCenter, getDestination } from '@leeside/core/geo';
import { COVER_NO_DATA, type Ground } from '../../src/ground';
import { loadSites, overlaySites } from '../../src/ground/site-ground';
import {
    SITE_CANOPY_PCT,
    SITE_ELEVATIONS_M,
    SITE_GAP_INDEX,
    SITE_GRID,
    writeSiteFiles,
} from '../support/site-files';

const NORTH_WEST_CELL = getCellCenter(SITE_GRID, 0);
const FALLBACK_GROUND: Ground = {
    getElevationM: () => 7,
    getCover: () => ({ canopyPct: 0, landClass: 82 }),
    listLines: () => [{ kind: 'creek', widthM: 3, points: [NORTH_WEST_CELL] }],
};

let sitesDirectory: string;
let ground: Ground;

beforeAll(async () => {
    sitesDirectory = await mkdtemp(path.join(tmpdir(), 'leeside-sites-'));
    await writeSiteFiles(sitesDirectory);
    await writeFile(path.join(sitesDirectory, 'README.md'), 'A file that is not a site.');
    ground = overlaySites(await loadSites(sitesDirectory), FALLBACK_GROUND);
});

afterAll(() => rm(sitesDirectory, { recursive: true }));

test('reads the elevation of a cell at its center', () => {
    expect(ground.getElevationM(getCellCenter(SITE_GRID, 200))).toBeCloseTo(SITE_ELEVATIONS_M[200]);
});

test('keeps a gap the same size', () => {
    const gapIndexes = [...SITE_ELEVATIONS_M.keys()].filter((index) =>
        Number.isNaN(ground.getElevationM(getCellCenter(SITE_GRID, index)))
    );
    expect(gapIndexes).toEqual([SITE_GAP_INDEX]);
});

test('reports no land class for a site without that file', () => {
    expect(ground.getCover(NORTH_WEST_CELL)).toEqual({
        canopyPct: SITE_CANOPY_PCT,
        landClass: COVER_NO_DATA,
    });
});

test('surrounds a site with a gap', () => {
    expect(ground.getElevationM(getDestination(NORTH_WEST_CELL, 0, 500))).toBeNaN();
});

test('uses the fallback ground far from a site', () => {
    expect(ground.getElevationM(getDestination(NORTH_WEST_CELL, 0, 10_000))).toBe(7);
});

test('draws no generated creek across a site', () => {
    expect(ground.listLines(SITE_GRID)).toEqual([]);
});
