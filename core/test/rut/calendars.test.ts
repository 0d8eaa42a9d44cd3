import { US_STATES } from '../../src/region';
import {
    createRutSeason,
    findRutCalendar,
    formatRutPeak,
    hasRutRegions,
    isRutRegionRequired,
    normalizeRutRegion,
    resolveRutTiming,
    RUT_CALENDARS,
} from '../../src/rut';
import { countDaysBetween } from '../../src/time';
import { validateName, validateRutPeakDate } from '../../src/validation';

const STATE_CODES = US_STATES.map(({ code }) => code).sort();
const REGIONS = RUT_CALENDARS.flatMap(({ region }) => region ?? []);

describe('the bundled calendars', () => {
    it('cover every state with a whitetail herd', () => {
        const missingStates = STATE_CODES.filter((code) => !findRutCalendar(code, null));
        expect(missingStates).toEqual(['AK', 'CA', 'DC', 'HI', 'NV', 'UT']);
    });

    it('use only dates that exist in every year', () => {
        const dates = RUT_CALENDARS.flatMap(({ peakStart, peakEnd }) => [peakStart, peakEnd]);
        expect(dates.filter(validateRutPeakDate)).toEqual([]);
    });

    it('widen a single source date to 15 days', () => {
        const dayCounts = RUT_CALENDARS.filter(({ basis }) => basis?.derivation === 'date')
            .map((calendar) => createRutSeason(calendar, 2026).phases.peak)
            .map(({ start, end }) => countDaysBetween(start, end) + 1);
        expect(new Set(dayCounts)).toEqual(new Set([15]));
    });

    it('give no two regions the same name', () => {
        expect(new Set(REGIONS).size).toBe(REGIONS.length);
    });

    it('have region names that the API accepts', () => {
        expect(REGIONS.filter((region) => validateName(region))).toEqual([]);
    });

    it('require a region in AL, FL, LA and TX', () => {
        const states = STATE_CODES.filter(isRutRegionRequired).filter(hasRutRegions);
        expect(states).toEqual(['AL', 'FL', 'LA', 'TX']);
    });
});

describe('resolveRutTiming', () => {
    const texas = { state: 'TX', rutRegion: null, rutPeakDate: null };

    it('uses the state calendar by default', () => {
        expect(resolveRutTiming(texas)).toMatchObject({ origin: 'calendar', peakStart: '11-08' });
    });

    it('prefers the region', () => {
        const timing = resolveRutTiming({ ...texas, rutRegion: 'South Texas (east)' });
        expect(timing).toMatchObject({ peakStart: '12-09', peakEnd: '12-23' });
    });

    it('ignores a region of another state', () => {
        const timing = resolveRutTiming({ ...texas, rutRegion: 'Southwest Alabama' });
        expect(timing).toEqual(resolveRutTiming(texas));
    });

    it.each([
        ['11-12', '11-05', '11-19'],
        ['12-29', '12-22', '01-05'],
        ['02-22', '02-15', '03-01'],
    ])('prefers the owner’s date %s to the region', (rutPeakDate, peakStart, peakEnd) => {
        const timing = resolveRutTiming({ state: 'TX', rutRegion: 'Trans-Pecos', rutPeakDate });
        expect(timing).toEqual({ origin: 'owner', peakStart, peakEnd });
    });

    it.each(['NV', 'ZZ'])('falls back to the national median for %s', (state) => {
        expect(resolveRutTiming({ ...texas, state })).toEqual({
            origin: 'nationalMedian',
            peakStart: '11-08',
            peakEnd: '11-22',
        });
    });
});

test.each([
    ['AL', 'Southwest Alabama'],
    ['GA', null],
])('normalizeRutRegion of an Alabama region in %s is %s', (state, expected) => {
    expect(normalizeRutRegion(state, 'Southwest Alabama')).toBe(expected);
});

test.each([
    ['11-08', '11-22', 'Nov 8–22'],
    ['12-25', '01-08', 'Dec 25 – Jan 8'],
])('formatRutPeak formats %s to %s', (peakStart, peakEnd, expected) => {
    expect(formatRutPeak({ peakStart, peakEnd })).toBe(expected);
});
