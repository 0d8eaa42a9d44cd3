import type { Stand } from '../model';
import type { Daylight } from '../sun';
import {
    addDays,
    getLocalDate,
    HOUR_MS,
    listHours,
    type LocalDate,
    MINUTE_MS,
    type TimeInterval,
} from '../time';
import { sortByName } from './name-order';
import type { HourScore, ScorableStand, StandScorer } from './stand-scorer';

const MIN_LEGAL_DURATION_MS = 30 * MINUTE_MS;

export interface BestHour extends HourScore {
    date: LocalDate;
    legalInterval: TimeInterval;
    /** False when every remaining hour of the day has a wrong or unknown wind. */
    isRecommended: boolean;
}

export interface RankedStand<StandRecord> {
    stand: StandRecord;
    /** Null during polar night. */
    bestHour: BestHour | null;
}

function hasEnoughLight(hour: HourScore): hour is HourScore & { legalInterval: TimeInterval } {
    const { legalInterval } = hour;
    return (
        legalInterval !== null &&
        legalInterval.endMs - legalInterval.startMs >= MIN_LEGAL_DURATION_MS
    );
}

function isWindHuntable(hour: HourScore): boolean {
    return hour.wind > 0;
}

/** Orders hours with a huntable wind first, then by descending score. Null comes last. */
function compareHours(first: HourScore | null, second: HourScore | null): number {
    if (!first || !second) return Number(!first) - Number(!second);
    const windOrder = Number(isWindHuntable(second)) - Number(isWindHuntable(first));
    return windOrder || second.score - first.score;
}

/** Returns the time from the middle of the hour to the nearer of sunrise and sunset. */
function getTimeToSunEvent({ hourStartMs }: HourScore, daylight: Daylight): number {
    const middleMs = hourStartMs + HOUR_MS / 2;
    const { sunriseMs, sunsetMs } = daylight;
    if (sunriseMs === null || sunsetMs === null) return 0;
    return Math.min(Math.abs(middleMs - sunriseMs), Math.abs(middleMs - sunsetMs));
}

/**
 * Finds the best of the hours of `date` that have at least 30 legal minutes and are not over at
 * `nowMs`. A wrong wind can outscore a good one, so any hour with D above 0 ranks first.
 */
export function findBestHourOfDay(
    scorer: StandScorer,
    stand: ScorableStand,
    date: LocalDate,
    nowMs: number
): BestHour | null {
    const daylight = scorer.getDaylight(stand, date);
    const { legalLight } = daylight;
    if (!legalLight || legalLight.endMs <= nowMs) return null;

    const remainingLight = { ...legalLight, startMs: Math.max(legalLight.startMs, nowMs) };
    const hour = listHours(remainingLight)
        .map((hourStartMs) => scorer.scoreHour(stand, hourStartMs))
        .filter(hasEnoughLight)
        .sort(
            (first, second) =>
                compareHours(first, second) ||
                getTimeToSunEvent(first, daylight) - getTimeToSunEvent(second, daylight) ||
                first.hourStartMs - second.hourStartMs
        )
        .at(0);
    return hour ? { ...hour, date, isRecommended: isWindHuntable(hour) } : null;
}

/** Finds today's best hour, or tomorrow's once today's last eligible hour is over. */
export function findBestHour(
    scorer: StandScorer,
    stand: ScorableStand,
    nowMs: number
): BestHour | null {
    const today = getLocalDate(nowMs, scorer.inputs.property.timeZone);
    return (
        findBestHourOfDay(scorer, stand, today, nowMs) ??
        findBestHourOfDay(scorer, stand, addDays(today, 1), nowMs)
    );
}

/** Pairs each stand with its best hour, best first. Ties are ordered by name. */
export function rankStands<StandRecord extends Stand>(
    scorer: StandScorer,
    stands: readonly StandRecord[],
    nowMs: number
): RankedStand<StandRecord>[] {
    return sortByName(stands)
        .map((stand) => ({ stand, bestHour: findBestHour(scorer, stand, nowMs) }))
        .sort((first, second) => compareHours(first.bestHour, second.bestHour));
}
