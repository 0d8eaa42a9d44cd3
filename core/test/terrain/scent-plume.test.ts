import { containsPoint, getBearingDifference, getDistanceM, toLatLon } from '@leeside/core/geo';
import { type HourConditions, type ScentPlume, traceScentPlume } from '@leeside/core/terrain';
import {
    analyzeGround,
    buildConditions,
    buildZone,
    getBellHeight,
    getLocation,
    type GroundPlan,
    HILLSIDE,
    PASTURE,
    TIMBER,
    WEST_WIND,
} from '../support/built-ground';

const STAND = getLocation(15, 15);

function tracePlume(plan: GroundPlan, conditions: HourConditions): ScentPlume {
    const plume = traceScentPlume(analyzeGround(plan), conditions, STAND);
    if (!plume) throw new Error('The stand has no plume.');
    return plume;
}

describe('the shape of a scent plume', () => {
    test('runs straight downwind on level ground', () => {
        expect(tracePlume({}, buildConditions(0, 8)).towardDeg).toBeCloseTo(180);
    });

    test('reaches 300 m', () => {
        const [ring] = tracePlume({}, WEST_WIND).polygon.coordinates;
        expect(
            Math.max(...ring.map((position) => getDistanceM(STAND, toLatLon(position))))
        ).toBeCloseTo(300, 0);
    });

    test('slides downhill in a calm before dawn', () => {
        expect(tracePlume(HILLSIDE, buildConditions(0, 0)).towardDeg).toBeCloseTo(270);
    });

    test('follows a draw down in a calm before dawn', () => {
        const draw: GroundPlan = {
            getElevationM: (x, y) => 300 + 0.1 * y - 30 * getBellHeight(x, 90),
        };
        expect(
            getBearingDifference(tracePlume(draw, buildConditions(0, 0)).towardDeg, 180)
        ).toBeLessThan(10);
    });

    test('spreads farther on the downhill side in a light wind across a slope', () => {
        const { polygon } = tracePlume(
            { getElevationM: (x) => 300 + 0.08 * x },
            buildConditions(0, 4)
        );
        expect(containsPoint(polygon, getLocation(-75, -185))).toBe(true);
        expect(containsPoint(polygon, getLocation(105, -185))).toBe(false);
    });

    test('pools around the stand in a calm on level ground', () => {
        const { isPooling, polygon } = tracePlume({}, buildConditions(0, 0));
        expect(isPooling).toBe(true);
        expect(
            [getLocation(55, 15), getLocation(-25, 15)].every((point) =>
                containsPoint(polygon, point)
            )
        ).toBe(true);
    });

    test('does not exist for an unknown wind', () => {
        expect(traceScentPlume(analyzeGround({}), buildConditions(null, null), STAND)).toBeNull();
    });

    test('does not exist outside the grid', () => {
        expect(traceScentPlume(analyzeGround({}), WEST_WIND, getLocation(5000, 0))).toBeNull();
    });
});

describe('what a scent plume reaches', () => {
    const features = [
        buildZone('sanctuary', 'Refuge', 270, 0, 60),
        buildZone('bedding', 'Thicket', 150, 0, 60),
    ];

    test('names the zones downwind, nearest first', () => {
        expect(tracePlume({ features }, WEST_WIND).contacts).toEqual([
            { kind: 'bedding', name: 'Thicket', distanceM: 120 },
            { kind: 'sanctuary', name: 'Refuge', distanceM: 240 },
        ]);
    });

    test('names no zone that is upwind', () => {
        expect(tracePlume({ features }, buildConditions(90, 10)).contacts).toEqual([]);
    });

    test('names a corridor that it crosses', () => {
        const zones = [
            buildZone('bedding', 'Thicket', 150, 450),
            buildZone('food', 'Beans', 150, -450),
        ];
        expect(tracePlume({ features: zones }, WEST_WIND).contacts).toContainEqual(
            expect.objectContaining({ kind: 'corridor', name: 'Corridor 1' })
        );
    });

    test('calls inferred bedding likely', () => {
        const { contacts } = tracePlume(
            { getCover: (x) => (x > 60 ? TIMBER : PASTURE) },
            WEST_WIND
        );
        expect(contacts).toContainEqual(
            expect.objectContaining({ kind: 'bedding', name: 'likely bedding' })
        );
    });

    test.each([
        [270, 'the pasture'],
        [90, 'the hardwoods'],
    ])('in a wind from %i° mostly crosses %s', (windFromDeg, expected) => {
        const plan: GroundPlan = { getCover: (x) => (x > 60 ? PASTURE : TIMBER) };
        expect(tracePlume(plan, buildConditions(windFromDeg, 8)).groundName).toBe(expected);
    });
});
