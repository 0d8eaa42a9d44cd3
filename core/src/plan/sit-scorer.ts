import type { Stand } from '../model';
import {
    findWeatherHour,
    type HourScore,
    listForecastDates,
    matchWind,
    sortByName,
    type StandScorer,
    WIND_FACTORS,
} from '../score';
import { getHourConditions, type ScentPlume, traceScentPlume } from '../terrain';
import { countDaysBetween, getLocalDate, HOUR_MS, listHours, type LocalDate } from '../time';
import { getSitWindow } from './sit-window';
import type { ScoredSit, SitSlot, SitWindow } from './types';

const MAX_DAY_COUNT = 7;

/** Averages a value over the sit's hours, each weighted by its time in the sit. */
export function averageOverSit(
    { hours, interval }: Pick<ScoredSit, 'hours' | 'interval'>,
    getValue: (hour: HourScore) => number
): number {
    let weightedSum = 0;
    for (const hour of hours) {
        const startMs = Math.max(hour.hourStartMs, interval.startMs);
        const endMs = Math.min(hour.hourStartMs + HOUR_MS, interval.endMs);
        weightedSum += getValue(hour) * (endMs - startMs);
    }
    return weightedSum / (interval.endMs - interval.startMs);
}

/** Returns null when the day has no legal light. */
function scoreSit(scorer: StandScorer, stand: Stand, slot: SitSlot): ScoredSit | null {
    const { date, period } = slot;
    const window = getSitWindow(scorer.getDaylight(stand, date), period);
    if (!window) return null;
    const { interval } = window;
    const { timeZone } = scorer.inputs.property;
    const hours = listHours(interval).map((hourStartMs) => scorer.scoreHour(stand, hourStartMs));
    const score = Math.round(averageOverSit({ hours, interval }, (hour) => hour.score));
    return { ...window, date, period, stand, timeZone, hours, score };
}

/** Returns the hour that holds most of a morning's first, or an evening's last, 60 minutes. */
export function getPrimeHour({ hours, interval, period }: ScoredSit): HourScore {
    const timeMs =
        period === 'morning' ? interval.startMs + HOUR_MS / 2 : interval.endMs - HOUR_MS / 2;
    return hours.find((hour) => timeMs < hour.hourStartMs + HOUR_MS) ?? hours[0];
}

/**
 * Scores the sits of one property, and caches what depends on neither claims nor the current time.
 * Create a new instance when an input changes.
 */
export class SitScorer {
    /** In name order, without the archived ones. */
    readonly stands: readonly Stand[];
    private readonly sitByKey = new Map<string, ScoredSit | null>();
    private readonly plumeByHour = new WeakMap<HourScore, ScentPlume | null>();

    constructor(
        readonly standScorer: StandScorer,
        stands: readonly Stand[]
    ) {
        this.stands = sortByName(stands.filter((stand) => stand.archivedAt === null));
    }

    /** Lists the days of the forecast week, starting with today at the property. */
    listDates(nowMs: number): LocalDate[] {
        const { forecast, property } = this.standScorer.inputs;
        const today = getLocalDate(nowMs, property.timeZone);
        return listForecastDates(forecast, today, property.timeZone).slice(0, MAX_DAY_COUNT);
    }

    getWindow(stand: Stand, { date, period }: SitSlot): SitWindow | null {
        return getSitWindow(this.standScorer.getDaylight(stand, date), period);
    }

    /** True when no hour has a wrong or unknown wind. Far cheaper than `scoreSit`. */
    hasHuntableWind(stand: Stand, { interval }: SitWindow): boolean {
        return listHours(interval).every((hourStartMs) => {
            const weatherHour = findWeatherHour(this.standScorer.inputs.forecast, hourStartMs);
            return WIND_FACTORS[matchWind(weatherHour?.windFromDeg ?? null, stand.goodWinds)] > 0;
        });
    }

    scoreSit(stand: Stand, slot: SitSlot): ScoredSit | null {
        const key = `${stand.id} ${slot.date} ${slot.period}`;
        let sit = this.sitByKey.get(key);
        if (sit === undefined) {
            sit = scoreSit(this.standScorer, stand, slot);
            this.sitByKey.set(key, sit);
        }
        return sit;
    }

    /** Returns null without a scouting run or a known wind. `hour` must be one of `sit.hours`. */
    tracePlume({ stand }: ScoredSit, hour: HourScore): ScentPlume | null {
        const { analysis } = this.standScorer.inputs;
        if (!analysis) return null;
        let plume = this.plumeByHour.get(hour);
        if (plume === undefined) {
            const conditions = getHourConditions(hour.hourStartMs, hour.weatherHour);
            plume = traceScentPlume(analysis, conditions, stand);
            this.plumeByHour.set(hour, plume);
        }
        return plume;
    }

    /** Counts the calendar days since any member last sat the stand. Null if nobody has. */
    countRestDays({ stand, date, interval, timeZone }: ScoredSit): number | null {
        const sitStarts = this.standScorer.inputs.hunts
            .filter((hunt) => hunt.standId === stand.id)
            .map((hunt) => Date.parse(hunt.start))
            .filter((startMs) => startMs < interval.startMs);
        if (sitStarts.length === 0) return null;
        return countDaysBetween(getLocalDate(Math.max(...sitStarts), timeZone), date);
    }
}
