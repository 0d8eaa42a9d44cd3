import type { Stand } from '../../src/model';
import {
    explainRunnerUp,
    findExcludedClaim,
    type PlanInputs,
    recommendSit,
    type SitScorer,
} from '../../src/plan';
import { addDays } from '../../src/time';
import { analyzeGround, buildZone, getLocation } from '../support/built-ground';
import {
    buildChangedForecast,
    buildPlanClaim,
    buildSitScorer,
    buildStand,
    EVENING,
    MORNING,
} from '../support/plan-fixtures';
import { buildSit, DATE, resolveTime, STAND } from '../support/score-fixtures';

const CREEK = buildStand('Creek Blind');
const TOMORROW = addDays(DATE, 1);

function buildInputs(scorer: SitScorer, overrides?: Partial<PlanInputs>): PlanInputs {
    return { scorers: [scorer], claims: [], nowMs: resolveTime('04:30'), ...overrides };
}

function buildRecentSits({ id: standId }: Stand, sitCount: number) {
    return Array.from({ length: sitCount }, (_, index) =>
        buildSit(resolveTime('06:30', -1 - index), { standId })
    );
}

/** Returns the winner's name, the runner-up's name, and why the runner-up lost. */
function summarizeRanking(inputs: PlanInputs): string[] {
    const result = recommendSit(inputs);
    if (result?.verdict !== 'sit' || !result.runnerUp) throw new Error('Expected two ranked sits.');
    const { sit, runnerUp } = result;
    return [sit.stand.name, runnerUp.stand.name, explainRunnerUp(sit, runnerUp, 'imperial')];
}

it.each([
    ['04:30', MORNING],
    ['07:21', MORNING],
    ['07:22', EVENING],
    ['16:24', EVENING],
    ['16:25', { date: TOMORROW, period: 'morning' }],
    ['23:59', { date: TOMORROW, period: 'morning' }],
])('at %s answers for %o', (time, slot) => {
    const inputs = buildInputs(buildSitScorer([STAND]), { nowMs: resolveTime(time) });
    expect(recommendSit(inputs)).toMatchObject({ verdict: 'sit', sit: slot });
});

it('has no answer when every stand is archived', () => {
    const archivedStand = { ...STAND, archivedAt: '2027-01-01T00:00:00.000Z' };
    expect(recommendSit(buildInputs(buildSitScorer([archivedStand])))).toBeNull();
});

describe('the runner-up', () => {
    it('loses on pressure', () => {
        const scorer = buildSitScorer([CREEK, STAND], { hunts: buildRecentSits(CREEK, 2) });
        expect(summarizeRanking(buildInputs(scorer))).toEqual([
            'Oak Saddle',
            'Creek Blind',
            '3 points behind: more sits in the past week.',
        ]);
    });

    it('loses on the weather at another property', () => {
        const forecast = buildChangedForecast({ precipitationPct: 90 });
        const scorers = [buildSitScorer([CREEK], { forecast }), buildSitScorer([STAND])];
        expect(summarizeRanking(buildInputs(scorers[0], { scorers }))).toEqual([
            'Oak Saddle',
            'Creek Blind',
            '6 points behind: worse weather.',
        ]);
    });

    it('loses on a wrong wind despite a higher score', () => {
        const scorer = buildSitScorer([CREEK, { ...STAND, goodWinds: ['NW', 'S'] }], {
            forecast: buildChangedForecast({ windFromDeg: 180 }, 0, resolveTime('07:00')),
            hunts: buildRecentSits(STAND, 6),
        });
        expect(recommendSit(buildInputs(scorer))).toMatchObject({
            sit: { stand: { name: 'Oak Saddle' }, score: 74 },
            runnerUp: { score: 77, warnings: [{ kind: 'wrongWind' }] },
        });
    });

    it('loses on scent that reaches bedding', () => {
        const stands = [
            buildStand('A', getLocation(0, 0)),
            buildStand('B', getLocation(280, -280)),
        ];
        const analysis = analyzeGround({ features: [buildZone('bedding', 'Thicket', 150, -150)] });
        expect(summarizeRanking(buildInputs(buildSitScorer(stands, { analysis })))).toEqual([
            'B',
            'A',
            expect.stringMatching(/^Scent drifts into Thicket, \d+ yd away\.$/),
        ]);
    });

    it('loses to a partner’s claim', () => {
        const claims = [buildPlanClaim(CREEK)];
        expect(summarizeRanking(buildInputs(buildSitScorer([CREEK, STAND]), { claims }))).toEqual([
            'Oak Saddle',
            'Creek Blind',
            'Mel has claimed it.',
        ]);
    });

    it('loses a tie by name', () => {
        expect(summarizeRanking(buildInputs(buildSitScorer([STAND, CREEK])))).toEqual([
            'Creek Blind',
            'Oak Saddle',
            'Just as good. Take the easier walk.',
        ]);
    });
});

describe('with no stand to recommend', () => {
    it('says to stay out, and names the next good sit', () => {
        const forecast = buildChangedForecast({ windFromDeg: 135 }, 0, resolveTime('12:00', 1));
        expect(recommendSit(buildInputs(buildSitScorer([STAND], { forecast })))).toMatchObject({
            verdict: 'stayOut',
            closestSit: MORNING,
            nextSit: { date: TOMORROW, period: 'evening', rating: 'good' },
        });
    });

    it('names no next sit when the wind is wrong all week', () => {
        const forecast = buildChangedForecast({ windFromDeg: 135 });
        expect(recommendSit(buildInputs(buildSitScorer([STAND], { forecast })))).toMatchObject({
            verdict: 'stayOut',
            nextSit: undefined,
        });
    });
});

describe('the user’s own claim', () => {
    const claims = [buildPlanClaim(STAND, { isOwn: true })];
    const wrongWindScorer = buildSitScorer([{ ...STAND, goodWinds: ['S'] }, CREEK]);

    it('is the answer, with a better stand as the runner-up', () => {
        const scorer = buildSitScorer([STAND, CREEK], { hunts: buildRecentSits(STAND, 2) });
        expect(summarizeRanking(buildInputs(scorer, { claims }))).toEqual([
            'Oak Saddle',
            'Creek Blind',
            'A better sit than the one you have claimed.',
        ]);
    });

    it('stays the answer until it ends', () => {
        const inputs = buildInputs(buildSitScorer([STAND]), {
            claims,
            nowMs: resolveTime('08:59'),
        });
        expect(recommendSit(inputs)).toMatchObject({ sit: MORNING });
    });

    it('is not the answer in a wrong wind', () => {
        const inputs = buildInputs(wrongWindScorer, { claims });
        expect(recommendSit(inputs)).toMatchObject({ sit: { stand: CREEK } });
    });

    it('gives way to the next sit in a wrong wind, once it is too late for another stand', () => {
        const inputs = buildInputs(wrongWindScorer, { claims, nowMs: resolveTime('08:00') });
        expect(recommendSit(inputs)).toMatchObject({ sit: { ...EVENING, stand: CREEK } });
    });

    it('is reported when it is excluded', () => {
        expect(findExcludedClaim(buildInputs(wrongWindScorer, { claims }))).toMatchObject({
            ...MORNING,
            ownClaim: claims[0],
        });
    });

    it('is no longer reported once it has ended', () => {
        const inputs = buildInputs(wrongWindScorer, { claims, nowMs: resolveTime('09:00') });
        expect(findExcludedClaim(inputs)).toBeUndefined();
    });
});
