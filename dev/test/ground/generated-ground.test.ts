import {
    containsPoint,
    createGridSpec,
    createSquare,
    getCellCenter,
    getCellCount,
    getCentroid,
    getDestination,
} from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import fc from 'fast-check';
import { createGeneratedGround, LAND_CLASSES } from '../../src/ground';
import { SAMPLE_PROPERTY, SAMPLE_STANDS } from '../../src/sample/sample-farm';

const HILL_COUNTRY = getCentroid(SAMPLE_PROPERTY.boundary);
const FARMLAND = { lat: 43.5, lon: -93 };
const ANY_US_POINT = fc
    .tuple(
        fc.integer({ min: 190_000, max: 710_000 }),
        fc.integer({ min: -1_700_000, max: -660_000 })
    )
    .map(([lat, lon]) => ({ lat: lat / 10_000, lon: lon / 10_000 }));

const ground = createGeneratedGround();

function listCellsAround(center: LatLon): LatLon[] {
    const grid = createGridSpec(createSquare(center, 640));
    return Array.from({ length: getCellCount(grid) }, (_, index) => getCellCenter(grid, index));
}

function getReliefM(center: LatLon): number {
    const elevations = listCellsAround(center).map((cell) => ground.getElevationM(cell));
    return Math.max(...elevations) - Math.min(...elevations);
}

function getTimberFraction(center: LatLon): number {
    const cells = listCellsAround(center);
    return cells.filter((cell) => ground.getCover(cell).canopyPct >= 50).length / cells.length;
}

test('is the same in every instance', () => {
    expect(createGeneratedGround().getElevationM(HILL_COUNTRY)).toBe(
        ground.getElevationM(HILL_COUNTRY)
    );
});

test('has no cliff at any point', () => {
    const getRiseM = (point: LatLon) =>
        ground.getElevationM(getDestination(point, 45, 10)) - ground.getElevationM(point);
    fc.assert(
        fc.property(ANY_US_POINT, (point) => {
            expect(Math.abs(getRiseM(point))).toBeLessThan(15);
        }),
        { seed: 1, numRuns: 2000 }
    );
});

test('has a canopy percentage at any point', () => {
    fc.assert(
        fc.property(ANY_US_POINT, (point) => {
            expect(ground.getCover(point).canopyPct).toBeGreaterThanOrEqual(0);
            expect(ground.getCover(point).canopyPct).toBeLessThanOrEqual(100);
        }),
        { seed: 1, numRuns: 500 }
    );
});

test('has more relief in hill country than in farmland', () => {
    expect(getReliefM(HILL_COUNTRY)).toBeGreaterThan(70);
    expect(getReliefM(FARMLAND)).toBeLessThan(30);
});

test('has more timber in hill country than in farmland', () => {
    expect(getTimberFraction(HILL_COUNTRY)).toBeGreaterThan(0.5);
    expect(getTimberFraction(FARMLAND)).toBeLessThan(0.35);
});

test('mixes crops, woodlots and water in farmland', () => {
    const { crops, deciduousForest, water } = LAND_CLASSES;
    const landClasses = listCellsAround(FARMLAND).map((cell) => ground.getCover(cell).landClass);
    expect([...new Set(landClasses)]).toEqual(
        expect.arrayContaining([crops, deciduousForest, water])
    );
});

test('runs creeks below the ground around them', () => {
    const creeks = ground.listLines(createGridSpec(SAMPLE_PROPERTY.boundary));
    const valleyCreeks = creeks.filter(({ points: [point] }) => {
        const bankElevations = [0, 90, 180, 270].map((bearing) =>
            ground.getElevationM(getDestination(point, bearing, 100))
        );
        return ground.getElevationM(point) < bankElevations.reduce((sum, value) => sum + value) / 4;
    });
    expect(valleyCreeks.length / creeks.length).toBeGreaterThan(0.98);
});

test.each(SAMPLE_STANDS)('has trees inside the sample farm at $name', (stand) => {
    expect(containsPoint(SAMPLE_PROPERTY.boundary, stand)).toBe(true);
    expect(ground.getCover(stand).canopyPct).toBeGreaterThan(50);
});
