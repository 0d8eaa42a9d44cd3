import { describeRest, describeScent, describeTiming, formatSitName } from '../../src/plan';
import { analyzeGround, getLocation, PASTURE, TIMBER } from '../support/built-ground';
import {
    assessFirstStand,
    buildChangedForecast,
    buildSitScorer,
    buildStand,
    EVENING,
} from '../support/plan-fixtures';
import { buildSit, resolveTime, STAND } from '../support/score-fixtures';

const SIT = assessFirstStand(buildSitScorer([STAND]));

it.each([
    [0, 'This morning'],
    [-1, 'Tomorrow morning'],
    [-2, 'Thursday morning'],
])('names a sit %i days from its date "%s"', (dayOffset, expected) => {
    expect(formatSitName(SIT, resolveTime('04:30', dayOffset))).toBe(expected);
});

it.each([
    ['04:30', 'Be settled by 6:05 AM.'],
    ['06:30', 'Sit now, until 9:00 AM.'],
])('at %s gives the timing "%s"', (time, expected) => {
    expect(describeTiming(SIT, resolveTime(time))).toBe(expected);
});

describe('the scent sentence', () => {
    it('names the ground downwind', () => {
        const analysis = analyzeGround({ getCover: (x) => (x > 20 ? PASTURE : TIMBER) });
        const scorer = buildSitScorer([buildStand('Edge', getLocation(0, 0))], { analysis });
        expect(describeScent(scorer, assessFirstStand(scorer), 'imperial')).toBe(
            'NW 8 mph carries your scent over the pasture.'
        );
    });

    it('gives a direction before the first run', () => {
        expect(describeScent(buildSitScorer([STAND]), SIT, 'metric')).toBe(
            'NW 13 km/h carries your scent to the SE.'
        );
    });

    it('uses the last hour of light for an evening', () => {
        const forecast = buildChangedForecast({ windMph: 3 }, resolveTime('16:00'));
        const scorer = buildSitScorer([STAND], { forecast });
        const sit = assessFirstStand(scorer, [], EVENING);
        expect(describeScent(scorer, sit, 'imperial')).toMatch(/^NW 3 mph/);
    });
});

it.each([
    ['No sits logged here yet.', []],
    ['Rested 9 days.', [-20, -9]],
    ['Already sat today.', [0]],
])('describes the rest as "%s"', (expected, dayOffsets) => {
    const hunts = dayOffsets.map((dayOffset) => buildSit(resolveTime('06:30', dayOffset)));
    const scorer = buildSitScorer([STAND], { hunts });
    expect(describeRest(scorer, assessFirstStand(scorer, [], EVENING))).toBe(expected);
});
