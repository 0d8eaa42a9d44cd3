import { containsPoint, createPolygon, getVertices } from '@leeside/core/geo';
import { MINUTE_MS } from '@leeside/core/time';
import {
    analyzeGround,
    buildZone,
    CROPS,
    getBellHeight,
    getLocation,
    TIMBER,
    WATER,
} from '../support/built-ground';
import { buildForecast, resolveTime } from '../support/score-fixtures';
import {
    buildTrail,
    buildWind,
    entersZone,
    EVENING_SIT,
    findWalk,
    getCrossingX,
    MORNING_SIT,
    requestWalk,
    samplePath,
    SOUTH_PARKING,
    toPositions,
} from '../support/walk-fixtures';

const THICKET = buildZone('bedding', 'Thicket', 15, 0, 150);
const BEANS = buildZone('food', 'Beans', 15, 0, 150);
const RIVER = analyzeGround({ getCover: (_x, y) => (Math.abs(y) < 30 ? WATER : TIMBER) });

function buildBoundary(points: number[][]) {
    return createPolygon(toPositions(points));
}

describe('scent', () => {
    it('passes downwind of bedding, and changes sides when the wind reverses', () => {
        const features = [SOUTH_PARKING, THICKET];

        const inWestWind = findWalk({ features, forecast: buildWind(270) });
        const inEastWind = findWalk({ features, forecast: buildWind(90) });

        expect(getCrossingX(inWestWind.wayIn.path)).toBeGreaterThan(90);
        expect(getCrossingX(inEastWind.wayIn.path)).toBeLessThan(-60);
    });

    it('detours around food before dawn, and returns straight across it by day', () => {
        const walk = findWalk({ features: [SOUTH_PARKING, BEANS], interval: MORNING_SIT });

        expect(getCrossingX(walk.wayIn.path)).toBeGreaterThan(90);
        expect(getCrossingX(walk.wayOut.path)).toBeCloseTo(15, 0);
    });

    it('crosses food by day, and returns around it after dusk', () => {
        const walk = findWalk({ features: [SOUTH_PARKING, BEANS], interval: EVENING_SIT });

        expect(getCrossingX(walk.wayIn.path)).toBeCloseTo(15, 0);
        expect(getCrossingX(walk.wayOut.path)).toBeGreaterThan(90);
    });

    it('routes the way out for the wind at the end of the sit', () => {
        const forecast = buildForecast((hourStartMs) => ({
            windFromDeg: hourStartMs < resolveTime('16:00') ? 270 : 90,
        }));

        const { wayOut } = findWalk({ features: [SOUTH_PARKING, BEANS], forecast });

        expect(getCrossingX(wayOut.path)).toBeLessThan(-60);
    });

    it.each([
        ['east', -0.2],
        ['west', 0.2],
    ])('passes below food in a calm dawn, on a slope that drains %s', (_direction, gradeEast) => {
        const { wayIn } = findWalk({
            analysis: analyzeGround({ getElevationM: (x) => 500 + gradeEast * x }),
            features: [SOUTH_PARKING, BEANS, buildZone('bedding', 'Far Thicket', 900, 900)],
            forecast: buildWind(0, 0),
            interval: MORNING_SIT,
        });

        expect(Math.sign(getCrossingX(wayIn.path))).toBe(-Math.sign(gradeEast));
    });

    it('keeps off inferred food when none is drawn', () => {
        const isField = (x: number, y: number) => Math.abs(x) < 120 && Math.abs(y) < 120;
        const { wayIn } = findWalk({
            analysis: analyzeGround({ getCover: (x, y) => (isField(x, y) ? CROPS : TIMBER) }),
            features: [SOUTH_PARKING, buildZone('bedding', 'Far Thicket', 900, 900)],
            interval: MORNING_SIT,
        });

        expect(getCrossingX(wayIn.path)).toBeGreaterThan(120);
    });

    it('keeps its distance from bedding when the wind is unknown', () => {
        const { wayIn } = findWalk({ features: [SOUTH_PARKING, THICKET], forecast: undefined });

        expect(Math.abs(getCrossingX(wayIn.path) - 15)).toBeGreaterThan(180);
    });

    it('still goes around food just after sunrise', () => {
        const { wayIn } = findWalk({
            features: [SOUTH_PARKING, BEANS],
            interval: MORNING_SIT,
            nowMs: resolveTime('06:50'),
        });

        expect(entersZone(wayIn.path, BEANS)).toBe(false);
    });

    it('routes a hunter who is late for where deer are by then', () => {
        const { wayIn } = findWalk({ interval: MORNING_SIT, nowMs: resolveTime('07:00') });

        expect(wayIn.deerGround).toBe('bedding');
    });
});

describe('ground', () => {
    it('walks a straight line where nothing is in the way', () => {
        const { wayIn } = findWalk({ stand: getLocation(400, 465) });

        expect(wayIn.distanceM / Math.hypot(385, 930)).toBeLessThan(1.03);
    });

    it.each(['bedding', 'sanctuary'] as const)('goes around %s even before dawn', (kind) => {
        const zone = buildZone(kind, 'Thicket', 15, 0, 300);

        const { wayIn } = findWalk({ features: [SOUTH_PARKING, zone], interval: MORNING_SIT });

        expect(entersZone(wayIn.path, zone)).toBe(false);
    });

    it('goes around a lake', () => {
        const isLake = (x: number, y: number) => Math.abs(x) < 210 && Math.abs(y) < 90;
        const analysis = analyzeGround({ getCover: (x, y) => (isLake(x, y) ? WATER : TIMBER) });

        const { wayIn } = findWalk({ analysis });

        expect(samplePath(wayIn.path).filter(({ x, y }) => isLake(x, y))).toEqual([]);
    });

    it('goes around a very steep knob', () => {
        const analysis = analyzeGround({
            getElevationM: (x, y) => 200 + 110 * getBellHeight(Math.hypot(x, y), 80),
        });

        expect(Math.abs(getCrossingX(findWalk({ analysis }).wayIn.path))).toBeGreaterThan(150);
    });

    it('stays inside a U-shaped boundary, however long the detour', () => {
        // prettier-ignore
        const boundary = buildBoundary([
            [-500, -500], [500, -500], [500, 500], [-500, 500],
            [-500, 40], [400, 40], [400, -40], [-500, -40],
        ]);

        const { wayIn } = findWalk({
            boundary,
            features: [buildZone('parking', 'Barn', -450, -90, 20)],
            stand: getLocation(-450, 90),
        });

        expect(samplePath(wayIn.path).filter((point) => !containsPoint(boundary, point))).toEqual(
            []
        );
    });
});

describe('trails', () => {
    it('follows a winding trail through its own vertices', () => {
        // prettier-ignore
        const trail = buildTrail([[15, -465], [217, -203], [131, 11], [248, 236], [15, 465]]);

        const { wayIn } = findWalk({ features: [SOUTH_PARKING, trail] });

        expect(wayIn.path).toEqual(
            expect.arrayContaining(getVertices(trail.geometry).slice(1, -1))
        );
    });

    it('leaves a trail that runs upwind of bedding', () => {
        // prettier-ignore
        const trail = buildTrail([[15, -465], [-150, -200], [-150, 200], [15, 465]]);

        const { wayIn } = findWalk({ features: [SOUTH_PARKING, THICKET, trail] });

        expect(getCrossingX(wayIn.path)).toBeGreaterThan(90);
    });

    it('crosses a river where a trail does', () => {
        // prettier-ignore
        const bridge = buildTrail([[305, -60], [305, 60]]);

        const { wayIn } = findWalk({ analysis: RIVER, features: [SOUTH_PARKING, bridge] });

        expect(getCrossingX(wayIn.path)).toBeCloseTo(305, 0);
    });

    it('ignores a trail just across the line', () => {
        // prettier-ignore
        const trail = buildTrail([[520, -500], [520, 500]]);

        const { wayIn } = findWalk({
            features: [buildZone('parking', 'Corner', 480, -465, 20), trail],
            stand: getLocation(480, 465),
        });

        expect(getCrossingX(wayIn.path)).toBeLessThan(515);
    });
});

describe('parking', () => {
    it('takes the nearer of two equally safe zones', () => {
        const features = [SOUTH_PARKING, buildZone('parking', 'East Gate', 465, 300, 20)];

        expect(findWalk({ features }).parking.name).toBe('East Gate');
    });

    it('takes the farther zone when the nearer one is upwind of bedding', () => {
        const features = [
            buildZone('parking', 'West Gate', -240, 0, 20),
            buildZone('parking', 'East Gate', 465, -100, 20),
            THICKET,
        ];

        expect(findWalk({ features }).parking.name).toBe('East Gate');
    });

    it('enters by the shortest way from a zone just outside the boundary', () => {
        const { wayIn } = findWalk({ features: [buildZone('parking', 'Road', -300, -600, 20)] });

        const outsidePoints = samplePath(wayIn.path).filter(({ y }) => y < -515);
        expect(outsidePoints.reduce((sum, { lengthM }) => sum + lengthM, 0)).toBeLessThan(90);
    });
});

describe('timing', () => {
    it('leaves the truck in time to walk in and set up', () => {
        const { wayIn } = findWalk();

        expect(wayIn.durationMs).toBe(24 * MINUTE_MS);
        expect(wayIn.departureMs).toBe(resolveTime('13:16'));
    });

    it('is quicker on a trail', () => {
        // prettier-ignore
        const features = [SOUTH_PARKING, buildTrail([[15, -465], [15, 465]])];

        expect(findWalk({ features }).wayIn.durationMs).toBe(16 * MINUTE_MS);
    });

    it('adds a minute for each 10 m of climb', () => {
        const { wayIn, wayOut } = findWalk({
            analysis: analyzeGround({ getElevationM: (_x, y) => 500 + (y * 100) / 930 }),
            features: [
                SOUTH_PARKING,
                buildZone('bedding', 'Far Thicket', 900, 900),
                buildZone('food', 'Far Plot', -900, 900),
            ],
        });

        expect(wayIn.durationMs - wayOut.durationMs).toBe(10 * MINUTE_MS);
    });
});

describe('no route', () => {
    it('needs parking', () => {
        expect(requestWalk({ features: [THICKET] })).toEqual({ status: 'noParking' });
    });

    it.each([800, 50_000])('refuses parking %d m from the center', (distanceM) => {
        const features = [buildZone('parking', 'Town', 0, -distanceM, 20)];

        expect(requestWalk({ features })).toEqual({ status: 'parkingTooFar' });
    });

    it('is blocked by a river', () => {
        expect(requestWalk({ analysis: RIVER })).toEqual({ status: 'blocked' });
    });

    it('is blocked by a diagonal creek one cell wide', () => {
        const analysis = analyzeGround({ getCover: (x, y) => (x === y ? WATER : TIMBER) });

        expect(requestWalk({ analysis })).toEqual({ status: 'blocked' });
    });

    it('refuses outside parking across a river', () => {
        const result = requestWalk({
            analysis: analyzeGround({ getCover: (_x, y) => (y === -555 ? WATER : TIMBER) }),
            features: [buildZone('parking', 'Far Bank', 0, -620, 20)],
        });

        expect(result).toEqual({ status: 'parkingTooFar' });
    });

    it('refuses a stand outside the boundary', () => {
        expect(requestWalk({ stand: getLocation(0, 600) })).toEqual({
            status: 'standOutsideBoundary',
        });
    });

    it('asks for a new run when the stand is beyond the scouted ground', () => {
        // prettier-ignore
        const boundary = buildBoundary([[-500, -500], [500, -500], [500, 2000], [-500, 2000]]);

        expect(requestWalk({ boundary, stand: getLocation(0, 1500) })).toEqual({
            status: 'standUnscouted',
        });
    });
});
