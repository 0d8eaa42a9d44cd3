import {
    describeDeerGround,
    describeStretch,
    formatWalkDuration,
    type WalkLeg,
} from '@leeside/core/route';
import { MINUTE_MS } from '@leeside/core/time';
import { analyzeGround, buildZone, CROPS, TIMBER } from '../support/built-ground';
import {
    buildWind,
    findWalk,
    MORNING_SIT,
    samplePath,
    SOUTH_PARKING,
} from '../support/walk-fixtures';

const FAR_THICKET = buildZone('bedding', 'Far Thicket', 900, 900);

function describeStretches({ riskyStretches }: WalkLeg): string[] {
    return riskyStretches.map((stretch) => describeStretch(stretch, 'imperial'));
}

/** Bedding lies straight downwind of the stand, so no approach can keep scent off it. */
function findExposedLeg(): WalkLeg {
    const features = [SOUTH_PARKING, buildZone('bedding', 'Cedars', 15, 650)];
    return findWalk({ features, forecast: buildWind(180) }).wayIn;
}

describe('risky stretches', () => {
    it('are absent from a route that passes downwind', () => {
        const features = [SOUTH_PARKING, buildZone('bedding', 'Thicket', 15, 0)];

        expect(findWalk({ features }).wayIn.riskyStretches).toEqual([]);
    });

    it('name the zone that scent reaches', () => {
        expect(describeStretches(findExposedLeg())).toEqual([
            expect.stringMatching(/^Scent drifts into Cedars for \d+ yd\.$/),
        ]);
    });

    it('cover only the part of the route within reach of the zone', () => {
        const points = findExposedLeg().riskyStretches[0].paths.flatMap((path) => samplePath(path));

        expect(Math.min(...points.map(({ y }) => y))).toBeGreaterThan(290);
    });

    it('include a sanctuary that surrounds the stand', () => {
        const features = [SOUTH_PARKING, buildZone('sanctuary', 'The Swamp', 15, 465, 210)];

        expect(describeStretches(findWalk({ features, interval: MORNING_SIT }).wayIn)).toEqual([
            expect.stringMatching(/^You cross The Swamp for 11\d yd\.$/),
        ]);
    });

    it('name inferred food by its land class', () => {
        const { wayIn } = findWalk({
            analysis: analyzeGround({ getCover: (_x, y) => (Math.abs(y) < 60 ? CROPS : TIMBER) }),
            features: [SOUTH_PARKING, FAR_THICKET],
            interval: MORNING_SIT,
        });

        expect(describeStretches(wayIn)).toContain('You cross the crop field for 131 yd.');
    });

    it('include a steep face that spans the property', () => {
        const analysis = analyzeGround({
            getElevationM: (_x, y) => 300 + 0.7 * Math.max(-90, Math.min(90, y)),
        });

        const { wayIn } = findWalk({ analysis, features: [SOUTH_PARKING, FAR_THICKET] });

        expect(describeStretches(wayIn)).toEqual(['You cross very steep ground for 131 yd.']);
    });
});

describe('describeDeerGround', () => {
    it('says that a clean route keeps scent off the deer', () => {
        const features = [SOUTH_PARKING, buildZone('food', 'Beans', 15, 0)];

        expect(describeDeerGround(findWalk({ features, interval: MORNING_SIT }).wayIn)).toBe(
            'Deer are likely feeding. This way keeps your scent off the food.'
        );
    });

    it('promises less where the deer ground is inferred', () => {
        expect(describeDeerGround(findWalk().wayIn)).toMatch(/keeps most of your scent/);
    });

    it('promises nothing when scent reaches them', () => {
        expect(describeDeerGround(findExposedLeg())).toBe('Deer are likely bedded.');
    });

    it('says when the wind is unknown', () => {
        expect(describeDeerGround(findWalk({ forecast: undefined }).wayIn)).toMatch(
            /no wind forecast/
        );
    });
});

describe('formatWalkDuration', () => {
    it.each([
        [18, '18 min'],
        [65, '1 h 5 min'],
    ])('formats %d minutes as %s', (minuteCount, expected) => {
        expect(formatWalkDuration(minuteCount * MINUTE_MS)).toBe(expected);
    });
});
