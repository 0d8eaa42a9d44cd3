import type { PropertyFields } from '../model';
import { addDays } from '../time';
import { findRutCalendar, RUT_CALENDARS } from './calendars';
import { resolveSeasonDate, toMonthDay } from './season';
import type { MonthDay, RutCalendar, RutPeak } from './types';

/** A season without a February 29, for arithmetic on dates that must exist in every year. */
export const REFERENCE_SEASON_YEAR = 2001;

const PEAK_HALF_WIDTH_DAY_COUNT = 7;

export type RutSettings = Pick<PropertyFields, 'state' | 'rutRegion' | 'rutPeakDate'>;

export type RutTiming =
    ({ origin: 'calendar' } & RutCalendar) | ({ origin: 'owner' | 'nationalMedian' } & RutPeak);

function shiftMonthDay(monthDay: MonthDay, dayCount: number): MonthDay {
    return toMonthDay(addDays(resolveSeasonDate(monthDay, REFERENCE_SEASON_YEAR), dayCount));
}

/** Sorts in season order, in which January follows December. */
function getMedianMonthDay(monthDays: MonthDay[]): MonthDay {
    const dates = monthDays.map((monthDay) => resolveSeasonDate(monthDay, REFERENCE_SEASON_YEAR));
    return toMonthDay(dates.sort()[Math.floor(dates.length / 2)]);
}

export function getNationalMedianPeak(): RutPeak {
    const defaults = RUT_CALENDARS.filter(({ region }) => region === null);
    return {
        peakStart: getMedianMonthDay(defaults.map(({ peakStart }) => peakStart)),
        peakEnd: getMedianMonthDay(defaults.map(({ peakEnd }) => peakEnd)),
    };
}

/** Takes the first that exists: the owner's date, the region, the state, the national median. */
export function resolveRutTiming({ state, rutRegion, rutPeakDate }: RutSettings): RutTiming {
    if (rutPeakDate !== null) {
        return {
            origin: 'owner',
            peakStart: shiftMonthDay(rutPeakDate, -PEAK_HALF_WIDTH_DAY_COUNT),
            peakEnd: shiftMonthDay(rutPeakDate, PEAK_HALF_WIDTH_DAY_COUNT),
        };
    }
    const calendar = findRutCalendar(state, rutRegion) ?? findRutCalendar(state, null);
    return calendar
        ? { origin: 'calendar', ...calendar }
        : { origin: 'nationalMedian', ...getNationalMedianPeak() };
}
