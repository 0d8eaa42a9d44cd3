import { getNearestCompassPoint } from '../geo';
import type { UnitSystem } from '../model';
import { formatWind, type HourScore } from '../score';
import { countDaysBetween, formatClockTime, formatDate, formatHour, getLocalDate } from '../time';
import { formatCount, formatDistance } from '../units';
import { MIN_SIT_SCORE } from './assessment';
import { getPrimeHour, type SitScorer } from './sit-scorer';
import type { AssessedSit, ScoredSit, SitWarning } from './types';

/** "This morning", "Tomorrow evening" or "Saturday morning". */
export function formatSitName({ date, period, timeZone }: ScoredSit, nowMs: number): string {
    const dayOffset = countDaysBetween(getLocalDate(nowMs, timeZone), date);
    if (dayOffset === 0) return `This ${period}`;
    return `${dayOffset === 1 ? 'Tomorrow' : formatDate(date, 'longWeekday')} ${period}`;
}

/** "Be settled by 6:05 AM." */
export function describeTiming(sit: ScoredSit, nowMs: number): string {
    return nowMs <= sit.settleByMs
        ? `Be settled by ${formatClockTime(sit.settleByMs, sit.timeZone)}.`
        : `Sit now, until ${formatClockTime(sit.interval.endMs, sit.timeZone)}.`;
}

/** "NW 8 mph carries your scent over the pasture." Null when the wind is unknown. */
export function describeScent(scorer: SitScorer, sit: ScoredSit, units: UnitSystem): string | null {
    const hour = getPrimeHour(sit);
    const plume = scorer.tracePlume(sit, hour);
    if (plume?.isPooling) return 'The air is still, so your scent pools around the stand.';
    const windFromDeg = hour.weatherHour?.windFromDeg ?? null;
    if (windFromDeg === null) return null;

    const destination = plume
        ? `over ${plume.groundName}`
        : `to the ${getNearestCompassPoint(windFromDeg + 180)}`;
    return `${formatWind(hour.weatherHour, units)} carries your scent ${destination}.`;
}

/** "Rested 9 days." */
export function describeRest(scorer: SitScorer, sit: ScoredSit): string {
    const dayCount = scorer.countRestDays(sit);
    if (dayCount === null) return 'No sits logged here yet.';
    return dayCount === 0 ? 'Already sat today.' : `Rested ${formatCount(dayCount, 'day')}.`;
}

function describeWindProblem(problem: string, hour: HourScore, sit: ScoredSit, units: UnitSystem) {
    const wind = formatWind(hour.weatherHour, units);
    const formatStart = ({ hourStartMs }: HourScore) => formatHour(hourStartMs, sit.timeZone);
    if (hour !== sit.hours[0])
        return `The wind turns ${problem} at ${formatStart(hour)} (${wind}).`;
    const betterHour = sit.hours.find((laterHour) => laterHour.wind > hour.wind);
    return betterHour
        ? `The wind is ${problem} until ${formatStart(betterHour)} (${wind}).`
        : `${wind} is ${problem} for this stand.`;
}

/** Returns " from 8 AM", or nothing for the first hour of the sit. */
function formatOnset(hour: HourScore, { hours, timeZone }: ScoredSit): string {
    return hour === hours[0] ? '' : ` from ${formatHour(hour.hourStartMs, timeZone)}`;
}

export function describeWarning(warning: SitWarning, sit: ScoredSit, units: UnitSystem): string {
    switch (warning.kind) {
        case 'claimed':
            return `${warning.claim.hunterName} has claimed it.`;
        case 'partnerDownwind': {
            const { hunterName, stand } = warning.claim;
            return `Your scent would blow onto ${hunterName} at ${stand.name}.`;
        }
        case 'wrongWind':
            return describeWindProblem('wrong', warning.hour, sit, units);
        case 'marginalWind':
            return describeWindProblem('marginal', warning.hour, sit, units);
        case 'unknownWind':
            return `The forecast gives no wind direction${formatOnset(warning.hour, sit)}.`;
        case 'swirl':
            return `The air swirls here${formatOnset(warning.hour, sit)}.`;
        case 'bedding': {
            const { name, distanceM } = warning.contact;
            if (distanceM === 0) return `The stand is inside ${name}.`;
            const onset = formatOnset(warning.hour, sit);
            return `Scent drifts into ${name}${onset}, ${formatDistance(distanceM, units)} away.`;
        }
        case 'lowScore':
            return `It scores under ${MIN_SIT_SCORE}, so save it for a better day.`;
    }
}

/** Explains a stay-out verdict by its top-ranked sit. */
export function describeStayOut(closestSit: AssessedSit, units: UnitSystem): string {
    const reason = describeWarning(closestSit.warnings[0], closestSit, units);
    return `No stand works. ${closestSit.stand.name} comes closest. ${reason}`;
}
