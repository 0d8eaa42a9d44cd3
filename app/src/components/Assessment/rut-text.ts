import { findStateByCode } from '@leeside/core/region';
import {
    createRutSeason,
    findRutPhase,
    type RutDerivation,
    type RutPhase,
    type RutSeason,
    type RutTiming,
} from '@leeside/core/rut';
import { countDaysBetween, formatDate, type LocalDate } from '@leeside/core/time';
import { formatCount } from '@leeside/core/units';

export const PHASE_LABELS: Record<RutPhase | 'offSeason', string> = {
    offSeason: 'Off-season',
    early: 'Early season',
    seeking: 'Seeking',
    peak: 'Peak rut',
    postRut: 'Post-rut',
    late: 'Late season',
};

export const PHASE_ADVICE: Record<RutPhase | 'offSeason', string> = {
    offSeason: 'Walk the corridors, and hang stands for the winds you lack.',
    early: 'Bucks keep to bed and food. Hunt evenings, and rest your best stands.',
    seeking: 'Bucks are cruising for does. Sit funnels and the downwind side of bedding.',
    peak: 'Bucks are with does and can move at any hour. Sit all day near doe bedding.',
    postRut: 'Worn bucks look for the last does. Hunt thick cover close to food.',
    late: 'The rut is over and deer are on food. Hunt evenings after a cold front.',
};

const DERIVATION_NOTES: Record<RutDerivation, string> = {
    range: '',
    date: ' The peak is a week either side of its date.',
    wording: ' It gives the time of month, not exact days.',
};

function describeEvent(event: string, date: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return `${event} today`;
    if (dayCount === 1) return `${event} tomorrow`;
    return `${event} ${formatDate(date, 'monthDay')}, in ${formatCount(dayCount, 'day')}`;
}

/** "Peak rut starts Nov 8, in 6 days" */
export function describeNextRutEvent(
    timing: RutTiming,
    season: RutSeason,
    today: LocalDate
): string {
    const { seeking, peak, postRut } = season.phases;
    switch (findRutPhase(season, today)) {
        case null:
        case 'early':
            return describeEvent('Seeking starts', seeking.start, today);
        case 'seeking':
            return describeEvent('Peak rut starts', peak.start, today);
        case 'peak':
            return describeEvent('Peak rut ends', peak.end, today);
        case 'postRut':
            return describeEvent('The rut ends', postRut.end, today);
        case 'late': {
            const nextSeason = createRutSeason(timing, season.year + 1);
            return describeEvent('Next rut starts', nextSeason.phases.seeking.start, today);
        }
    }
}

export function getStateName(stateCode: string): string {
    return findStateByCode(stateCode)?.name ?? stateCode;
}

export function describeRutBasis(timing: RutTiming): string {
    if (timing.origin === 'owner') return 'Based on the peak date set for this property.';
    if (timing.origin === 'calendar' && timing.basis) {
        return `Based on ${timing.basis.credit}.${DERIVATION_NOTES[timing.basis.derivation]}`;
    }
    return 'These dates are approximate.';
}
