import fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import {
    addDays,
    countDaysBetween,
    formatClockTime,
    formatDate,
    getLocalDate,
    getLocalTime,
    HOUR_MS,
    listDayHours,
    resolveLocalTime,
} from '../../src/time';

const CHICAGO = 'America/Chicago';
const US_ZONES = [
    'America/New_York',
    CHICAGO,
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'Pacific/Honolulu',
];
const anyDate = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));

describe('listDayHours', () => {
    test.each([
        ['2027-03-13', 24],
        ['2027-03-14', 23],
        ['2027-11-07', 25],
    ])('%s has %i hours in Chicago', (date, hourCount) => {
        expect(listDayHours(date, CHICAGO)).toHaveLength(hourCount);
    });

    test('a zone without daylight saving keeps 24 hours', () => {
        expect(listDayHours('2027-11-07', 'America/Phoenix')).toHaveLength(24);
    });

    test('the hour from 1 AM occurs twice when daylight saving ends', () => {
        const times = listDayHours('2027-11-07', CHICAGO).map((ms) => getLocalTime(ms, CHICAGO));
        expect(times.slice(0, 4)).toEqual(['00:00', '01:00', '01:00', '02:00']);
    });

    test('consecutive days have no gap or overlap', () => {
        fc.assert(
            fc.property(anyDate, fc.constantFrom(...US_ZONES), (date, timeZone) => {
                const lastHourMs = Math.max(...listDayHours(date, timeZone));
                expect(listDayHours(addDays(date, 1), timeZone)[0]).toBe(lastHourMs + HOUR_MS);
            }),
            { seed: 1 }
        );
    });

    test('every hour belongs to its date', () => {
        fc.assert(
            fc.property(anyDate, fc.constantFrom(...US_ZONES), (date, timeZone) => {
                const dates = listDayHours(date, timeZone).map((ms) => getLocalDate(ms, timeZone));
                expect(new Set(dates)).toEqual(new Set([date]));
            }),
            { seed: 2 }
        );
    });
});

describe('resolveLocalTime', () => {
    test('applies the offset of the given zone', () => {
        expect(resolveLocalTime('2027-11-06', '06:52', CHICAGO)).toBe(
            Date.parse('2027-11-06T11:52Z')
        );
    });

    test('moves a time skipped by daylight saving one hour later', () => {
        const timeMs = resolveLocalTime('2027-03-14', '02:30', CHICAGO);
        expect(getLocalTime(timeMs, CHICAGO)).toBe('03:30');
    });

    test.each([
        ['', '06:00'],
        ['2027-11-06', ''],
        ['2027-02-30', '06:00'],
    ])('returns NaN for date "%s" and time "%s"', (date, time) => {
        expect(resolveLocalTime(date, time, CHICAGO)).toBeNaN();
    });

    test('rejects an unknown zone by name', () => {
        expect(() => resolveLocalTime('2027-11-06', '06:00', 'Mars/Olympus')).toThrow(
            'Mars/Olympus'
        );
    });
});

describe('date arithmetic', () => {
    test('addDays crosses a leap day', () => {
        expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    });

    test('countDaysBetween is the inverse of addDays', () => {
        fc.assert(
            fc.property(anyDate, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
                expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
            }),
            { seed: 3 }
        );
    });
});

describe('on a device set to Tokyo and Arabic', () => {
    const timeMs = Date.parse('2027-11-06T22:15Z');
    const { defaultZone, defaultLocale } = Settings;

    beforeAll(() => {
        Settings.defaultZone = 'Asia/Tokyo';
        Settings.defaultLocale = 'ar-EG';
    });

    afterAll(() => {
        Settings.defaultZone = defaultZone;
        Settings.defaultLocale = defaultLocale;
    });

    test('the date is that of the property', () => {
        expect(formatDate(getLocalDate(timeMs, CHICAGO))).toBe('Sat, Nov 6');
    });

    test('the clock time is that of the property', () => {
        expect(formatClockTime(timeMs, CHICAGO)).toBe('5:15 PM');
    });
});

test('cached offsets give the same clock time as Luxon’s own zones', () => {
    const anyInstant = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2040-01-01') });
    fc.assert(
        fc.property(anyInstant, fc.constantFrom(...US_ZONES), (timeMs, zone) => {
            const expected = DateTime.fromMillis(timeMs, { zone }).toFormat('HH:mm');
            expect(getLocalTime(timeMs, zone)).toBe(expected);
        }),
        { seed: 1, numRuns: 1000 }
    );
});
