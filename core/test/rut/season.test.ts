import fc from 'fast-check';
import {
    containsDate,
    createRutSeason,
    findRutPhase,
    findRutSeason,
    resolveRutTiming,
    RUT_CALENDARS,
    RUT_PHASES,
    type RutPeak,
    toMonthDay,
} from '../../src/rut';
import { addDays, countDaysBetween } from '../../src/time';

const PROPERTY_TEST_OPTIONS = { seed: 4, numRuns: 2000 };

const getStateTiming = (state: string) =>
    resolveRutTiming({ state, rutRegion: null, rutPeakDate: null });

const anyDate = fc.nat(1500).map((dayCount) => addDays('2026-01-01', dayCount));
const anyPeak: fc.Arbitrary<RutPeak> = fc.oneof(
    fc.constantFrom(...RUT_CALENDARS),
    fc
        .nat(364)
        .map((dayCount) => toMonthDay(addDays('2026-01-01', dayCount)))
        .map((rutPeakDate) => resolveRutTiming({ state: 'WI', rutRegion: null, rutPeakDate }))
);

test.each([
    ['2026-08-31', null],
    ['2026-10-24', 'early'],
    ['2026-10-25', 'seeking'],
    ['2026-11-07', 'seeking'],
    ['2026-11-08', 'peak'],
    ['2026-11-22', 'peak'],
    ['2026-11-23', 'postRut'],
    ['2026-12-06', 'postRut'],
    ['2026-12-07', 'late'],
    ['2027-01-31', 'late'],
    ['2027-02-01', null],
])('in Pennsylvania, the phase on %s is %s', (today, expected) => {
    expect(findRutPhase(findRutSeason(getStateTiming('PA'), today), today)).toBe(expected);
});

test.each(['2026-10-15', '2027-01-08', '2027-02-20'])(
    'on %s, Alabama’s January rut belongs to the season of the fall before',
    (today) => {
        expect(findRutSeason(getStateTiming('AL'), today)).toMatchObject({
            year: 2026,
            phases: { peak: { start: '2027-01-15', end: '2027-02-14' } },
        });
    }
);

test('a peak crosses New Year in Mississippi', () => {
    expect(findRutSeason(getStateTiming('MS'), '2027-01-08').phases.peak).toEqual({
        start: '2026-12-25',
        end: '2027-01-08',
    });
});

test('the season starts in summer for a July rut', () => {
    const season = findRutSeason({ peakStart: '07-15', peakEnd: '08-15' }, '2027-07-20');
    expect(season).toMatchObject({ start: '2027-06-17', end: '2028-01-31' });
});

test('the off-season displays the next season', () => {
    expect(findRutSeason(getStateTiming('WI'), '2027-02-01').year).toBe(2027);
});

test('the phases are consecutive and not empty', () => {
    fc.assert(
        fc.property(anyPeak, anyDate, (peak, today) => {
            const season = findRutSeason(peak, today);
            let expectedStart = season.start;
            for (const { start, end } of RUT_PHASES.map((phase) => season.phases[phase])) {
                expect(start).toBe(expectedStart);
                expect(countDaysBetween(start, end)).toBeGreaterThan(0);
                expectedStart = addDays(end, 1);
            }
            expect(expectedStart).toBe(addDays(season.end, 1));
        }),
        PROPERTY_TEST_OPTIONS
    );
});

test('the displayed season is the earliest that is not over', () => {
    fc.assert(
        fc.property(anyPeak, anyDate, (peak, today) => {
            const { year, end } = findRutSeason(peak, today);
            const start = addDays(createRutSeason(peak, year - 1).end, 1);
            expect(containsDate({ start, end }, today)).toBe(true);
        }),
        PROPERTY_TEST_OPTIONS
    );
});
