import fc from 'fast-check';
import { type PlanClaim, SitScorer } from '../../src/plan';
import { DEFAULT_REMINDER_SETTINGS, listReminders, type ReminderInputs } from '../../src/reminder';
import type { ScoreInputs } from '../../src/score';
import { HOUR_MS } from '../../src/time';
import { buildForecast, buildScorer, resolveTime, STAND } from '../support/score-fixtures';

const SIT = { standId: STAND.id, startMs: resolveTime('06:22', 1) };

function buildSitScorer(scoreInputs?: Partial<ScoreInputs>, stands = [STAND]) {
    return new SitScorer(buildScorer(scoreInputs), stands);
}

const OWN_CLAIM: PlanClaim = {
    id: 'claim-1',
    stand: STAND,
    interval: { startMs: resolveTime('06:05', 1), endMs: resolveTime('10:00', 1) },
    hunterName: 'Dale',
    isOwn: true,
    isConfirmed: true,
};
const PARTNER_CLAIM = { ...OWN_CLAIM, isOwn: false };

function buildReminders(overrides: Partial<ReminderInputs>) {
    return listReminders({
        nowMs: resolveTime('04:30'),
        units: 'imperial',
        settings: DEFAULT_REMINDER_SETTINGS,
        scorers: [buildSitScorer()],
        chosenSits: [],
        claims: [],
        ...overrides,
    });
}

describe('a sit reminder', () => {
    it('names the stand, the wind and the age of the forecast', () => {
        expect(buildReminders({ chosenSits: [SIT] })).toMatchObject([
            {
                standId: STAND.id,
                triggerMs: resolveTime('05:22', 1),
                title: 'Oak Saddle at 6:22 AM',
                body: 'NW 8 mph: right for this stand. Using weather from 4:10 AM on Thu, Nov 11.',
            },
        ]);
    });

    it('follows the lead time', () => {
        const settings = { ...DEFAULT_REMINDER_SETTINGS, leadMinutes: 90 };
        const [{ triggerMs }] = buildReminders({ chosenSits: [SIT], settings });
        expect(triggerMs).toBe(resolveTime('04:52', 1));
    });

    it('warns when the wind has turned wrong', () => {
        const forecast = buildForecast(() => ({ windFromDeg: 135 }));
        const scorers = [buildSitScorer({ forecast })];
        const [{ body }] = buildReminders({ chosenSits: [SIT], scorers });
        expect(body).toMatch(/^SE 8 mph: wrong for this stand/);
    });

    it('is set without a forecast', () => {
        const scorers = [buildSitScorer({ forecast: undefined })];
        const [{ body }] = buildReminders({ chosenSits: [SIT], scorers });
        expect(body).toBe('Wind unknown: check it before you walk in.');
    });

    it('uses the user’s units', () => {
        expect(buildReminders({ chosenSits: [SIT], units: 'metric' })[0].body).toMatch('13 km/h');
    });

    it('is set once for a claim and a chosen sit in the same hour', () => {
        expect(buildReminders({ chosenSits: [SIT], claims: [OWN_CLAIM] })).toMatchObject([
            { title: 'Oak Saddle at 6:05 AM' },
        ]);
    });

    it('is not set for another member’s claim', () => {
        expect(buildReminders({ claims: [PARTNER_CLAIM] })).toEqual([]);
    });

    it('is dropped with its stand', () => {
        const scorers = [buildSitScorer({}, [])];
        expect(buildReminders({ chosenSits: [SIT], scorers })).toEqual([]);
    });

    it('is dropped at its trigger time', () => {
        expect(buildReminders({ chosenSits: [SIT], nowMs: resolveTime('05:22', 1) })).toEqual([]);
    });

    it('is not set when sit reminders are off', () => {
        const settings = { ...DEFAULT_REMINDER_SETTINGS, areSitRemindersEnabled: false };
        expect(buildReminders({ chosenSits: [SIT], settings })).toEqual([]);
    });
});

test('the schedule holds the soonest 64 future reminders', () => {
    const nowMs = resolveTime('04:00');
    const anyHourOffsets = fc.uniqueArray(fc.integer({ min: -20, max: 300 }), {
        maxLength: 120,
        size: 'max',
    });
    fc.assert(
        fc.property(anyHourOffsets, (hourOffsets) => {
            const starts = hourOffsets.map((offset) => nowMs + offset * HOUR_MS);
            const chosenSits = starts.map((startMs) => ({ standId: STAND.id, startMs }));
            const expected = starts
                .map((startMs) => startMs - HOUR_MS)
                .filter((triggerMs) => triggerMs > nowMs)
                .sort((first, second) => first - second)
                .slice(0, 64);
            const reminders = buildReminders({ nowMs, chosenSits });
            expect(reminders.map(({ triggerMs }) => triggerMs)).toEqual(expected);
        }),
        { seed: 4, numRuns: 25 }
    );
});

describe('a morning alert', () => {
    const settings = { ...DEFAULT_REMINDER_SETTINGS, areMorningAlertsEnabled: true };

    /** Builds a scorer with one stand whose every hour has `score`. */
    function buildConstantScorer(score: number, scoreInputs?: Partial<ScoreInputs>) {
        const scorer = buildSitScorer(scoreInputs);
        const realScorer = buildScorer(scoreInputs);
        jest.spyOn(scorer.standScorer, 'scoreHour').mockImplementation((stand, hourStartMs) => ({
            ...realScorer.scoreHour(stand, hourStartMs),
            score,
        }));
        return scorer;
    }

    it('is set for 7 PM before each morning that scores 90', () => {
        expect(buildReminders({ settings, scorers: [buildConstantScorer(90)] })).toMatchObject([
            { triggerMs: resolveTime('19:00'), title: 'Tomorrow morning: Oak Saddle, 90' },
            { triggerMs: resolveTime('19:00', 1) },
        ]);
    });

    it('is not set at 89', () => {
        expect(buildReminders({ settings, scorers: [buildConstantScorer(89)] })).toEqual([]);
    });

    it('is off by default', () => {
        expect(buildReminders({ scorers: [buildConstantScorer(95)] })).toEqual([]);
    });

    it('names only the best stand of all properties', () => {
        const scorers = [buildConstantScorer(91), buildConstantScorer(96)];
        const titles = buildReminders({ settings, scorers }).map(({ title }) => title);
        expect(titles).toEqual(Array(2).fill('Tomorrow morning: Oak Saddle, 96'));
    });

    it('skips a morning on which the wind turns wrong', () => {
        const forecast = buildForecast((hourStartMs) =>
            hourStartMs === resolveTime('08:00', 1) ? { windFromDeg: 135 } : {}
        );
        const scorers = [buildConstantScorer(95, { forecast })];
        expect(buildReminders({ settings, scorers })).toMatchObject([{ id: 'morning-2027-11-13' }]);
    });

    it('skips a stand that another member has claimed', () => {
        const scorers = [buildConstantScorer(95)];
        const claims = [PARTNER_CLAIM];
        expect(buildReminders({ settings, scorers, claims })).toMatchObject([
            { id: 'morning-2027-11-13' },
        ]);
    });
});
