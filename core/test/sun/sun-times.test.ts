import fc from 'fast-check';
import { getDaylight, getMeanSolarNoon, getSunAltitudeDeg, getSunTimes } from '../../src/sun';
import { DAY_MS, MINUTE_MS } from '../../src/time';

const LOCATIONS = {
    'Buford, GA': { lat: 34 + 7 / 60, lon: -84 },
    'San Francisco, CA': { lat: 37 + 46 / 60, lon: -(122 + 26 / 60) },
    'Fredonia, AZ': { lat: 36.95, lon: -112.52 },
    'Asheville, NC': { lat: 35.5951, lon: -82.5515 },
    'Washington, DC': { lat: 38.889444, lon: -77.035278 },
};

/**
 * Published by the U.S. Naval Observatory, Astronomical Applications Department: its yearly "Rise
 * and Set for the Sun" tables for the first three places, and its one-day service for the others.
 */
const PUBLISHED_TIMES = [
    // Place, date, UTC offset of the table, sunrise, sunset.
    ['Buford, GA', '2016-01-15', '-05:00', '07:42', '17:49'],
    ['Buford, GA', '2016-09-15', '-05:00', '06:20', '18:42'],
    ['Buford, GA', '2016-10-15', '-05:00', '06:42', '18:01'],
    ['Buford, GA', '2016-11-15', '-05:00', '07:09', '17:32'],
    ['San Francisco, CA', '2012-10-01', '-08:00', '06:06', '17:52'],
    ['San Francisco, CA', '2012-12-21', '-08:00', '07:22', '16:55'],
    ['Fredonia, AZ', '2023-06-01', '-07:00', '05:12', '19:44'],
    ['Fredonia, AZ', '2023-11-01', '-07:00', '06:54', '17:33'],
    ['Asheville, NC', '2025-06-21', '-04:00', '06:15', '20:49'],
    ['Washington, DC', '2024-03-05', '-05:00', '06:34', '18:06'],
] as const;

const BUFORD = LOCATIONS['Buford, GA'];
const BUFORD_NOON_MS = Date.parse('2016-11-15T12:00-05:00');
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };
const OFFSETS = { minutesBeforeSunrise: 30, minutesAfterSunset: 30 };

describe('getSunTimes', () => {
    test.each(PUBLISHED_TIMES)(
        'is within a minute of the published times for %s on %s',
        (name, date, utcOffset, sunrise, sunset) => {
            const parseTime = (time: string) => Date.parse(`${date}T${time}${utcOffset}`);
            const { sunriseMs, sunsetMs } = getSunTimes(LOCATIONS[name], parseTime('12:00'));

            expect(Math.abs(sunriseMs! - parseTime(sunrise))).toBeLessThanOrEqual(MINUTE_MS);
            expect(Math.abs(sunsetMs! - parseTime(sunset))).toBeLessThanOrEqual(MINUTE_MS);
        }
    );

    test('returns the same day for an evening that is already tomorrow in UTC', () => {
        const eveningMs = Date.parse('2016-11-15T22:00-05:00');
        expect(getSunTimes(BUFORD, eveningMs)).toEqual(getSunTimes(BUFORD, BUFORD_NOON_MS));
    });
});

test('mean solar noon differs from true solar noon by at most the equation of time', () => {
    const anyLongitude = fc.double({ min: -179, max: 179, noNaN: true });
    fc.assert(
        fc.property(anyLongitude, fc.integer({ min: 0, max: 365 * DAY_MS }), (lon, offsetMs) => {
            const location = { lat: 40, lon };
            const meanNoonMs = getMeanSolarNoon(location, BUFORD_NOON_MS + offsetMs);
            const { solarNoonMs } = getSunTimes(location, meanNoonMs);
            expect(Math.abs(solarNoonMs - meanNoonMs)).toBeLessThan(18 * MINUTE_MS);
        }),
        { seed: 1 }
    );
});

test('the altitude changes sign around sunrise', () => {
    const sunriseMs = Date.parse('2016-11-15T07:09-05:00');
    expect(getSunAltitudeDeg(BUFORD, sunriseMs - 10 * MINUTE_MS)).toBeLessThan(0);
    expect(getSunAltitudeDeg(BUFORD, sunriseMs + 10 * MINUTE_MS)).toBeGreaterThan(0);
});

describe('getDaylight', () => {
    test('applies each offset to its own end of the day', () => {
        const offsets = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };
        const { sunriseMs, sunsetMs, legalLight } = getDaylight(BUFORD, BUFORD_NOON_MS, offsets);
        expect(legalLight).toEqual({
            startMs: sunriseMs! - 30 * MINUTE_MS,
            endMs: sunsetMs! + 20 * MINUTE_MS,
        });
    });

    test('polar night has no legal light', () => {
        const noonMs = Date.parse('2027-12-21T12:00-09:00');
        expect(getDaylight(UTQIAGVIK, noonMs, OFFSETS).legalLight).toBeNull();
    });

    test('polar day has 24 hours of legal light', () => {
        const noonMs = Date.parse('2027-06-21T12:00-08:00');
        const { legalLight } = getDaylight(UTQIAGVIK, noonMs, OFFSETS);
        expect(legalLight!.endMs - legalLight!.startMs).toBe(DAY_MS);
    });
});
