import { getDestination } from '../../src/geo';
import type { Forecast } from '../../src/model';
import { type AssessedSit, describeWarning } from '../../src/plan';
import { analyzeGround, buildZone, getLocation, HILLSIDE } from '../support/built-ground';
import {
    assessFirstStand,
    buildChangedForecast,
    buildPlanClaim,
    buildSitScorer,
    buildStand,
    EVENING,
} from '../support/plan-fixtures';
import { resolveTime, STAND } from '../support/score-fixtures';

const EIGHT_AM_MS = resolveTime('08:00');

/** Returns the rating, then the text of each warning. */
function summarizeSit(sit: AssessedSit): string[] {
    return [sit.rating, ...sit.warnings.map((item) => describeWarning(item, sit, 'imperial'))];
}

function summarizeMorning(forecast: Forecast | undefined): string[] {
    return summarizeSit(assessFirstStand(buildSitScorer([STAND], { forecast })));
}

describe('the forecast', () => {
    it('makes a good sit of a steady good wind', () => {
        expect(summarizeMorning(buildChangedForecast({}))).toEqual(['good']);
    });

    it('excludes a sit whose wind turns wrong', () => {
        expect(summarizeMorning(buildChangedForecast({ windFromDeg: 180 }, EIGHT_AM_MS))).toEqual([
            'excluded',
            'The wind turns wrong at 8 AM (S 8 mph).',
        ]);
    });

    it('says when a wrong wind comes right', () => {
        const forecast = buildChangedForecast({ windFromDeg: 180 }, 0, EIGHT_AM_MS);
        expect(summarizeMorning(forecast)).toContain('The wind is wrong until 8 AM (S 8 mph).');
    });

    it('ignores a wrong wind after the sit', () => {
        const forecast = buildChangedForecast({ windFromDeg: 180 }, resolveTime('09:00'));
        expect(summarizeMorning(forecast)).toEqual(['good']);
    });

    it('makes a risky sit of a wind that turns marginal', () => {
        expect(summarizeMorning(buildChangedForecast({ windFromDeg: 270 }, EIGHT_AM_MS))).toEqual([
            'risky',
            'The wind turns marginal at 8 AM (W 8 mph).',
        ]);
    });

    it('excludes a sit with an hour of unknown wind', () => {
        expect(summarizeMorning(buildChangedForecast({ windFromDeg: null }, EIGHT_AM_MS))).toEqual([
            'excluded',
            'The forecast gives no wind direction from 8 AM.',
        ]);
    });

    it('excludes a sit that scores low in a good wind', () => {
        expect(summarizeMorning(buildChangedForecast({ windMph: 35 }))).toEqual([
            'excluded',
            'It scores under 70, so save it for a better day.',
        ]);
    });
});

describe('bedding', () => {
    const analysis = analyzeGround({
        features: [buildZone('bedding', 'Cedar Thicket', 150, -150)],
    });

    it('makes a sit risky when it lies downwind', () => {
        const scorer = buildSitScorer([buildStand('Upwind', getLocation(0, 0))], { analysis });
        expect(assessFirstStand(scorer)).toMatchObject({
            rating: 'risky',
            warnings: [{ kind: 'bedding', contact: { name: 'Cedar Thicket' } }],
        });
    });

    it('does not matter when it lies upwind', () => {
        const scorer = buildSitScorer([buildStand('Lee', getLocation(280, -280))], { analysis });
        expect(assessFirstStand(scorer).warnings).toEqual([]);
    });
});

describe('a claim', () => {
    const scorer = buildSitScorer([STAND]);
    const buildNeighborClaim = (bearingDeg: number, distanceM: number) =>
        buildPlanClaim(buildStand('Creek Blind', getDestination(STAND, bearingDeg, distanceM)));

    it('by a partner excludes its stand', () => {
        expect(summarizeSit(assessFirstStand(scorer, [buildPlanClaim(STAND)]))).toEqual([
            'excluded',
            'Mel has claimed it.',
        ]);
    });

    it('on the morning leaves the evening free', () => {
        expect(assessFirstStand(scorer, [buildPlanClaim(STAND)], EVENING).rating).toBe('good');
    });

    it('by the user marks the sit as theirs', () => {
        const ownClaim = buildPlanClaim(STAND, { isOwn: true });
        expect(assessFirstStand(scorer, [ownClaim])).toMatchObject({ rating: 'good', ownClaim });
    });

    it('excludes a stand whose scent reaches the partner', () => {
        expect(summarizeSit(assessFirstStand(scorer, [buildNeighborClaim(135, 250)]))).toEqual([
            'excluded',
            'Your scent would blow onto Mel at Creek Blind.',
        ]);
    });

    it.each([
        ['upwind', 315, 100],
        ['across the wind', 45, 100],
        ['beyond the scent cone', 135, 320],
    ])('%s does not matter', (_name, bearingDeg, distanceM) => {
        const claims = [buildNeighborClaim(bearingDeg, distanceM)];
        expect(assessFirstStand(scorer, claims).rating).toBe('good');
    });

    it('excludes a stand whose scent drains downhill onto the partner, across a faint wind', () => {
        const hillScorer = buildSitScorer(
            [buildStand('Upper', { ...getLocation(0, 0), goodWinds: ['N'] })],
            {
                analysis: analyzeGround(HILLSIDE),
                forecast: buildChangedForecast({ windFromDeg: 0, windMph: 0.2 }),
            }
        );
        const claims = [buildPlanClaim(buildStand('Lower', getLocation(-150, -15)))];
        expect(assessFirstStand(hillScorer, claims).warnings).toMatchObject([
            { kind: 'partnerDownwind' },
        ]);
    });
});
