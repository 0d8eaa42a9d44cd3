import { getDistanceM, toLatLon } from '@leeside/core/geo';
import {
    CellStatus,
    type Corridor,
    getCorridorMidpoint,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import {
    analyzeGround,
    buildZone,
    CROPS,
    getCell,
    planNeck,
    SADDLE,
    TIMBER,
    toPoint,
    WATER,
} from '../support/built-ground';

const ZONES = [buildZone('bedding', 'Thicket', -450, 180), buildZone('food', 'Beans', 450, 180)];
const NORTHWARD_ZONES = [
    buildZone('bedding', 'Thicket', 0, -450),
    buildZone('food', 'Beans', 0, 450),
];

/** Returns the y at which the corridor comes nearest to x = 0. */
function getCrossingY({ path }: Corridor): number {
    return path
        .map(toPoint)
        .reduce((best, point) => (Math.abs(point.x) < Math.abs(best.x) ? point : best)).y;
}

/** Returns the largest share of any corridor that lies within 45 m of a better one. */
function getMaxOverlap({ corridors }: TerrainAnalysis): number {
    const shares = corridors.map(({ path }, index) => {
        const earlierPoints = corridors
            .slice(0, index)
            .flatMap((corridor) => corridor.path.map(toLatLon));
        const shared = path
            .map(toLatLon)
            .filter((point) => earlierPoints.some((other) => getDistanceM(point, other) < 45));
        return shared.length / path.length;
    });
    return Math.max(...shares);
}

describe('corridors', () => {
    const neck = analyzeGround({ ...planNeck(60), features: ZONES });

    test('the first detours through a timber neck', () => {
        expect(Math.abs(getCrossingY(neck.corridors[0]))).toBeLessThan(30);
    });

    test('the first crosses a ridge at its saddle', () => {
        const { corridors } = analyzeGround({ ...SADDLE, features: ZONES });
        expect(Math.abs(getCrossingY(corridors[0]))).toBeLessThan(75);
    });

    test('the description names both zones and the way between them', () => {
        expect(neck.corridors[0].description).toBe('From Thicket, east through a funnel to Beans.');
    });

    test('a title that no other corridor shares names only the course and the food', () => {
        expect(neck.corridors[0].title).toBe('Funnel to Beans');
    });

    test.each([
        ['east', ZONES, 'y', ['Far south', 'South', 'Middle', 'North', 'Far north']],
        ['north', NORTHWARD_ZONES, 'x', ['Far west', 'West', 'Middle', 'East', 'Far east']],
    ] as const)('like routes that run %s are titled by their sides', (_, features, axis, sides) => {
        const getOffsetM = (corridor: Corridor) => toPoint(getCorridorMidpoint(corridor))[axis];
        const titles = analyzeGround({ features })
            .corridors.sort((first, second) => getOffsetM(first) - getOffsetM(second))
            .map(({ title }) => title);
        expect(titles).toEqual(sides.map((side) => `${side} cover to Beans`));
    });

    test('the length runs from the edge of one zone to the edge of the other', () => {
        expect(analyzeGround({ features: ZONES }).corridors[0].lengthM).toBe(810);
    });

    test.each([
        ['one drawn pair of zones', { features: ZONES }],
        ['inferred zones on a farm', planNeck(60)],
        ['inferred zones in unbroken forest', SADDLE],
    ])('finds five different routes between %s', (_, plan) => {
        const analysis = analyzeGround(plan);
        expect(analysis.corridors.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, 5]);
        expect(getMaxOverlap(analysis)).toBeLessThanOrEqual(0.5);
    });

    test('every route goes around a lake', () => {
        const { corridors, layers } = analyzeGround({
            getCover: (x, y) => (Math.hypot(x, y - 180) < 240 ? WATER : TIMBER),
            features: ZONES,
        });
        const statuses = corridors
            .flatMap(({ path }) => path.map(toPoint))
            .map(({ x, y }) => layers.status[getCell(x, y)]);
        expect(new Set(statuses)).toEqual(new Set([CellStatus.land]));
    });

    test('there are none when water separates bedding from food', () => {
        const { corridors } = analyzeGround({
            getCover: (x) => (Math.abs(x) < 120 ? WATER : TIMBER),
            features: ZONES,
        });
        expect(corridors).toEqual([]);
    });

    test('there are none in a field without cover', () => {
        expect(analyzeGround({ getCover: () => CROPS }).corridors).toEqual([]);
    });

    test('a zone outside the grid counts as not drawn', () => {
        const analysis = analyzeGround({ features: [buildZone('food', 'Far Plot', 5000, 0)] });
        expect(analysis.isFoodInferred).toBe(true);
    });
});
