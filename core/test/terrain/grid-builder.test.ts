import type { GridSpec } from '@leeside/core/geo';
import { analyzeTerrain, buildTerrainGrid, NO_DATA, type Raster } from '@leeside/core/terrain';
import { buildInput } from '../support/built-ground';

const BOUNDS = { west: 0, south: 0, east: 4, north: 2 };
/** One row of three cells, with centers a quarter pixel east of the first three pixel centers. */
const SPEC: GridSpec = { ...BOUNDS, west: 0.25, east: 3.25, columnCount: 3, rowCount: 1 };

function buildRaster(row: number[], noData: number | null = null): Raster {
    return { bounds: BOUNDS, columnCount: 4, rowCount: 2, values: [...row, ...row], noData };
}

const canopy = buildRaster([0, 80, 0, 0]);

describe('buildTerrainGrid', () => {
    test('interpolates elevation', () => {
        const { elevationM } = buildTerrainGrid(SPEC, {
            elevation: buildRaster([100, 200, 300, 400]),
            canopy,
        });
        expect([...elevationM]).toEqual([125, 225, 325]);
    });

    test('keeps cover that is one pixel wide at full strength', () => {
        expect([...buildTerrainGrid(SPEC, { elevation: null, canopy }).canopyPct]).toEqual([
            0, 80, 0,
        ]);
    });

    test.each([
        ['the no-data value', 0, 0],
        ['an implausible height', -3.4e38, null],
        ['NaN', NaN, null],
    ])('turns %s into a gap that affects no neighbor', (_, gap, noData) => {
        const elevation = buildRaster([100, gap, 300, 400], noData);
        expect([...buildTerrainGrid(SPEC, { elevation, canopy }).elevationM]).toEqual([
            100,
            NaN,
            325,
        ]);
    });

    test('treats canopy above 100 as a gap', () => {
        const grid = buildTerrainGrid(SPEC, {
            elevation: null,
            canopy: buildRaster([254, 80, 0, 0]),
        });
        expect(grid.canopyPct[0]).toBe(NO_DATA);
    });

    test('treats cells outside a raster as gaps', () => {
        const grid = buildTerrainGrid({ ...SPEC, west: 3, east: 6 }, { elevation: null, canopy });
        expect([...grid.canopyPct]).toEqual([0, NO_DATA, NO_DATA]);
    });

    test('gives level ground without an elevation raster', () => {
        expect([...buildTerrainGrid(SPEC, { elevation: null, canopy }).elevationM]).toEqual([
            0, 0, 0,
        ]);
    });

    test('rejects a raster with too few values', () => {
        expect(() => buildTerrainGrid(SPEC, { elevation: null, canopy: buildRaster([1]) })).toThrow(
            'A raster of 4 x 2 pixels has 2 values.'
        );
    });
});

test('analyzeTerrain rejects a layer of the wrong length', () => {
    const input = buildInput({});
    const grid = { ...input.grid, canopyPct: new Uint8Array(3) };
    expect(() => analyzeTerrain({ ...input, grid })).toThrow('grid.canopyPct has 3 values');
});
