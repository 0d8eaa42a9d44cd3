import { CellFlag, getTerrainCell, Landform } from '@leeside/core/terrain';
import {
    analyzeGround,
    BENCH,
    CROPS,
    getBellHeight,
    getCell,
    type GroundPlan,
    HILLSIDE,
    RIDGE,
    ROAD,
    SADDLE,
    TIMBER,
} from '../support/built-ground';

const DRAW: GroundPlan = { getElevationM: (x, y) => 300 + 0.1 * y - 30 * getBellHeight(x, 90) };
const POINT: GroundPlan = { getElevationM: (x, y) => 300 + 0.15 * y + 30 * getBellHeight(x, 90) };

describe('landforms', () => {
    test.each([
        ['saddle', SADDLE],
        ['bench', BENCH],
        ['ridge', RIDGE],
        ['draw', DRAW],
        ['point', POINT],
    ] as const)('recognizes a %s', (name, plan) => {
        expect(analyzeGround(plan).layers.landform[getCell(15, 15)]).toBe(Landform[name]);
    });

    test('does not infer bedding in a saddle', () => {
        expect(analyzeGround(SADDLE).layers.flags[getCell(15, 15)] & CellFlag.bedding).toBe(0);
    });

    test('finds no saddle on a ridge with a level crest', () => {
        expect(analyzeGround(RIDGE).layers.landform).not.toContain(Landform.saddle);
    });

    test.each(['bench', 'draw', 'point'] as const)(
        'finds no %s at the foot or on the shoulder of a ridge',
        (name) => {
            expect(analyzeGround(RIDGE).layers.landform).not.toContain(Landform[name]);
        }
    );

    test('finds no landform on an even hillside', () => {
        expect(analyzeGround(HILLSIDE).layers.landform[getCell(15, 15)]).toBe(Landform.none);
    });

    test('finds no landform anywhere on level ground', () => {
        expect(new Set(analyzeGround({}).layers.landform)).toEqual(new Set([Landform.none]));
    });
});

describe('cover edges', () => {
    const { layers } = analyzeGround({ getCover: (x, y) => (x > 0 && y > 0 ? CROPS : TIMBER) });

    test.each([
        ['the tip of a field', -15, -15, true],
        ['a straight edge', -15, 315, false],
    ])('at %s, the inside corner flag is set only for a corner', (_, x, y, expected) => {
        expect(Boolean(layers.flags[getCell(x, y)] & CellFlag.insideCorner)).toBe(expected);
    });

    test('edge strength falls from a corner to a straight edge to the interior', () => {
        const cells = [getCell(-15, -15), getCell(-15, 315), getCell(-315, 315)];
        expect(cells.map((cell) => layers.edgeStrength[cell])).toEqual([100, 85, 0]);
    });

    test('a road through timber makes no edge', () => {
        const analysis = analyzeGround({ getCover: (x) => (x === 15 ? ROAD : TIMBER) });
        expect(analysis.layers.edgeStrength[getCell(45, 15)]).toBe(0);
    });
});

describe('getTerrainCell', () => {
    test.each([
        [0.3, 0, 16.7, 270],
        [0, 0.3, 16.7, 180],
        [-0.1, -0.1, 8.05, 45],
    ])(
        'gives grades of %f east and %f north a slope of %f° facing %f°',
        (east, north, slopeDeg, aspectDeg) => {
            const analysis = analyzeGround({ getElevationM: (x, y) => 600 + east * x + north * y });
            expect(getTerrainCell(analysis, getCell(15, 15))).toMatchObject({
                slopeDeg: expect.closeTo(slopeDeg, 1),
                aspectDeg: expect.closeTo(aspectDeg, 1),
            });
        }
    );
});
