import fc from 'fast-check';
import type { Claim } from '../../src/model';
import { DEFAULT_REMINDER_SETTINGS, listReminders, type ReminderInputs } from '../../src/reminder';
import type { ScoreInputs } from '../../src/score';
import { HOUR_MS, toTimestamp } from '../../src/time';
import { buildForecast, buildScorer, resolveTime, STAND } from '../support/score-fixtures';

const USER_ID = 'user-1';
const SIT = { standId: STAND.id, startMs: resolveTime('06:22', 1) };

function buildProperty(scoreInputs?: Partial<ScoreInputs>, stands = [STAND]) {
    return { name: 'Home Farm', stands, scorer: buildScorer(scoreInputs) };
}

function buildClaim(userId: string): Claim {
    const [start, end] = [resolveTime('06:05', 1), resolveTime('10:00', 1)].map(toTimestamp);
    return { id: 'claim-1', version: 1, userId, standId: STAND.id, start, end };
}

function buildReminders(overrides: Partial<ReminderInputs>) {
    return listReminders({
        nowMs: resolveTime('04:30'),
        userId: USER_ID,
        units: 'imperial',
        settings: DEFAULT_REMINDER_SETTINGS,
        properties: [buildProperty()],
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
        const properties = [buildProperty({ forecast })];
        const [{ body }] = buildReminders({ chosenSits: [SIT], properties });
        expect(body).toMatch(/^SE 8 mph: wrong for this stand/);
    });

    it('is set without a forecast', () => {
        const properties = [buildProperty({ forecast: undefined })];
        const [{ body }] = buildReminders({ chosenSits: [SIT], properties });
        expect(body).toBe('Wind unknown: check it before you walk in.');
    });

    it('uses the user’s units', () => {
        expect(buildReminders({ chosenSits: [SIT], units: 'metric' })[0].body).toMatch('13 km/h');
    });

    it('is set once for a claim and a chosen sit in the same hour', () => {
        expect(buildReminders({ chosenSits: [SIT], claims: [buildClaim(USER_ID)] })).toMatchObject([
            { title: 'Oak Saddle at 6:05 AM' },
        ]);
    });

    it('is not set for another member’s claim', () => {
        expect(buildReminders({ claims: [buildClaim('user-2')] })).toEqual([]);
    });

    it('is dropped with its stand', () => {
        const properties = [buildProperty({}, [])];
        expect(buildReminders({ chosenSits: [SIT], properties })).toEqual([]);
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

    /** Builds a property with one stand whose every hour has `score`. */
    function buildScoredProperty(score: number, scoreInputs?: Partial<ScoreInputs>) {
        const property = buildProperty(scoreInputs);
        const realScorer = buildScorer(scoreInputs);
        jest.spyOn(property.scorer, 'scoreHour').mockImplementation((stand, hourStartMs) => ({
            ...realScorer.scoreHour(stand, hourStartMs),
            score,
        }));
        return property;
    }

    it('is set for 7 PM before each morning that scores 90', () => {
        expect(buildReminders({ settings, properties: [buildScoredProperty(90)] })).toMatchObject([
            { triggerMs: resolveTime('19:00'), title: 'Tomorrow morning: Oak Saddle, 90' },
            { triggerMs: resolveTime('19:00', 1) },
        ]);
    });

    it('is not set at 89', () => {
        expect(buildReminders({ settings, properties: [buildScoredProperty(89)] })).toEqual([]);
    });

    it('is off by default', () => {
        expect(buildReminders({ properties: [buildScoredProperty(95)] })).toEqual([]);
    });

    it('names only the best stand of all properties', () => {
        const properties = [buildScoredProperty(91), buildScoredProperty(96)];
        const titles = buildReminders({ settings, properties }).map(({ title }) => title);
        expect(titles).toEqual(Array(2).fill('Tomorrow morning: Oak Saddle, 96'));
    });

    it('skips a morning on which the wind turns wrong', () => {
        const forecast = buildForecast((hourStartMs) =>
            hourStartMs === resolveTime('08:00', 1) ? { windFromDeg: 135 } : {}
        );
        const properties = [buildScoredProperty(95, { forecast })];
        expect(buildReminders({ settings, properties })).toMatchObject([
            { id: 'morning-2027-11-13' },
        ]);
    });

    it('skips a stand that another member has claimed', () => {
        const properties = [buildScoredProperty(95)];
        const claims = [buildClaim('user-2')];
        expect(buildReminders({ settings, properties, claims })).toMatchObject([
            { id: 'morning-2027-11-13' },
        ]);
    });
});
