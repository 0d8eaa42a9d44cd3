import { type PeakRow, REGION_PEAKS, STATE_PEAKS } from './peak-table';
import { RUT_SOURCES } from './sources';
import type { RutCalendar } from './types';

/** The regions of these states rut months apart, so their default calendar is a poor guide. */
const REGION_REQUIRED_STATES = ['AL', 'FL', 'LA', 'TX'];

function createCalendar(state: string, region: string | null, row: PeakRow): RutCalendar {
    const [peakStart, peakEnd, sourceId, derivation] = row;
    const basis = sourceId && derivation ? { ...RUT_SOURCES[sourceId], derivation } : null;
    return { state, region, peakStart, peakEnd, basis };
}

/** Each state's default calendar, followed by those of its regions. */
export const RUT_CALENDARS: readonly RutCalendar[] = Object.entries(STATE_PEAKS).flatMap(
    ([state, stateRow]) => [
        createCalendar(state, null, stateRow),
        ...Object.entries(REGION_PEAKS[state] ?? {}).map(([region, row]) =>
            createCalendar(state, region, row)
        ),
    ]
);

export function findRutCalendar(state: string, region: string | null): RutCalendar | undefined {
    return RUT_CALENDARS.find((calendar) => calendar.state === state && calendar.region === region);
}

/** Lists the state's default calendar first. Empty for a state without a calendar. */
export function listRutCalendars(state: string): RutCalendar[] {
    return RUT_CALENDARS.filter((calendar) => calendar.state === state);
}

export function hasRutRegions(state: string): boolean {
    return listRutCalendars(state).length > 1;
}

export function isRutRegionRequired(state: string): boolean {
    return REGION_REQUIRED_STATES.includes(state);
}

export function validateRutRegion(state: string, region: string | null): string | undefined {
    return normalizeRutRegion(state, region) === region
        ? undefined
        : 'Choose a rut region of this property’s state.';
}

/** Returns `region` if `state` has it, and otherwise null. */
export function normalizeRutRegion(state: string, region: string | null): string | null {
    return findRutCalendar(state, region)?.region ?? null;
}
