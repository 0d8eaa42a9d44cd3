import {
    CELL_SIZE_M,
    containsPoint,
    getCentroid,
    getPathLengthM,
    toPosition,
} from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import type { Walk } from '@leeside/core/route';
import { CellFlag } from '@leeside/core/terrain';
import fc from 'fast-check';
import {
    analyzeGround,
    BOUNDARY,
    buildZone,
    CROPS,
    getBellHeight,
    getLocation,
    TIMBER,
    WATER,
} from '../support/built-ground';
import {
    buildTrail,
    buildWind,
    EVENING_SIT,
    findWalk,
    measureScent,
    MORNING_SIT,
    samplePath,
} from '../support/walk-fixtures';

const SEED = Number(process.env.FARM_SEED ?? 8);
const FARM_COUNT = 100;
const POND_RADIUS_M = 60;

const coordinate = fc.integer({ min: -450, max: 450 });
const point = fc.record({ x: coordinate, y: coordinate });
const patch = fc.record({ x: coordinate, y: coordinate, sideM: fc.integer({ min: 80, max: 240 }) });

/** Everything is placed independently, so no farm is arranged to favor a detour. */
const farmPlan = fc
    .record({
        hill: point,
        hillHeightM: fc.integer({ min: 0, max: 80 }),
        pond: point,
        fields: fc.array(patch, { minLength: 1, maxLength: 3 }),
        thickets: fc.array(patch, { minLength: 1, maxLength: 3 }),
        hasDrawnZones: fc.boolean(),
        trailPoints: fc.array(point, { maxLength: 3 }),
        parkingX: coordinate,
        stand: point,
        windFromDeg: fc.integer({ min: 0, max: 359 }),
        windMph: fc.integer({ min: 4, max: 15 }),
        isMorning: fc.boolean(),
    })
    .filter(({ pond, stand, parkingX }) =>
        [stand, { x: parkingX, y: -490 }].every(
            ({ x, y }) => Math.hypot(x - pond.x, y - pond.y) > POND_RADIUS_M + 30
        )
    );

type FarmPlan = typeof farmPlan extends fc.Arbitrary<infer Plan> ? Plan : never;

function buildFarm(plan: FarmPlan) {
    const { hill, pond, fields, thickets, trailPoints, parkingX } = plan;
    const parking = buildZone('parking', 'Gate', parkingX, -490, 20);
    const zones = [
        ...fields.map(({ x, y, sideM }) => buildZone('food', 'Field', x, y, sideM)),
        ...thickets.map(({ x, y, sideM }) => buildZone('bedding', 'Thicket', x, y, sideM)),
    ];
    const trail = buildTrail([[parkingX, -490], ...trailPoints.map(({ x, y }) => [x, y])]);
    const features = [
        parking,
        ...(plan.hasDrawnZones ? zones : []),
        ...(trailPoints.length > 0 ? [trail] : []),
    ];
    const analysis = analyzeGround({
        features,
        getElevationM: (x, y) =>
            200 + plan.hillHeightM * getBellHeight(Math.hypot(x - hill.x, y - hill.y), 200),
        getCover: (x, y) => {
            if ((x - pond.x) ** 2 + (y - pond.y) ** 2 < POND_RADIUS_M ** 2) return WATER;
            const isField = fields.some(
                (field) => Math.max(Math.abs(x - field.x), Math.abs(y - field.y)) < field.sideM / 2
            );
            return isField ? CROPS : TIMBER;
        },
    });
    const stand = getLocation(plan.stand.x, plan.stand.y);
    const interval = plan.isMorning ? MORNING_SIT : EVENING_SIT;
    const forecast = buildWind(plan.windFromDeg, plan.windMph);
    const walk = findWalk({ analysis, features, stand, interval, forecast });
    const straightPath = [getCentroid(parking.geometry as Polygon), stand].map(toPosition);
    return { plan, analysis, interval, walk, straightPath };
}

const FARMS = fc
    .sample(farmPlan, { seed: SEED, numRuns: FARM_COUNT, unbiased: true })
    .map(buildFarm);

function sampleWalk({ wayIn, wayOut }: Walk) {
    return [...samplePath(wayIn.path), ...samplePath(wayOut.path)];
}

describe(`on ${FARM_COUNT} seeded farms`, () => {
    it('routes put at most half as much scent on deer ground as the straight walk', () => {
        let routeScent = 0;
        let straightScent = 0;
        for (const { plan, analysis, walk, straightPath } of FARMS) {
            const legs = plan.isMorning ? [walk.wayIn, walk.wayOut] : [walk.wayOut, walk.wayIn];
            for (const [index, flag] of [CellFlag.food, CellFlag.bedding].entries()) {
                const { flags } = analysis.layers;
                const cells = [...flags.keys()].filter((cell) => flags[cell] & flag);
                routeScent += measureScent(legs[index].path, plan.windFromDeg, cells);
                straightScent += measureScent(straightPath, plan.windFromDeg, cells);
            }
        }

        if (process.env.FARM_SEED) console.table({ routeScent, straightScent });
        expect(routeScent / straightScent).toBeLessThanOrEqual(0.5);
    });

    it('the way in runs from the truck to the stand, and the way out runs back', () => {
        for (const { walk, straightPath } of FARMS) {
            expect([walk.wayIn.path[0], walk.wayIn.path.at(-1)]).toEqual(straightPath);
            expect([walk.wayOut.path.at(-1), walk.wayOut.path[0]]).toEqual(straightPath);
        }
    });

    it('routes stay inside the boundary', () => {
        for (const { walk } of FARMS) {
            expect(sampleWalk(walk).filter((step) => !containsPoint(BOUNDARY, step))).toEqual([]);
        }
    });

    it('routes stay out of the pond, to within half a cell, where no trail crosses it', () => {
        for (const { plan, walk } of FARMS.filter((farm) => farm.plan.trailPoints.length === 0)) {
            const distancesM = sampleWalk(walk).map(({ x, y }) =>
                Math.hypot(x - plan.pond.x, y - plan.pond.y)
            );
            expect(Math.min(...distancesM)).toBeGreaterThan(
                POND_RADIUS_M - CELL_SIZE_M / Math.SQRT2
            );
        }
    });

    it('the distance is the length of the line', () => {
        for (const { wayIn } of FARMS.map(({ walk }) => walk)) {
            expect(wayIn.distanceM).toBeCloseTo(getPathLengthM(wayIn.path), 3);
        }
    });

    it('the hunter reaches the stand before the time to be settled', () => {
        for (const { walk, interval } of FARMS) {
            expect(walk.wayIn.departureMs + walk.wayIn.durationMs).toBeLessThan(interval.startMs);
        }
    });
});
