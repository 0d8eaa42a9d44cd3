import { normalizeBearing } from '../../geo';

const DIRECTION_NAMES = [
    'north',
    'northeast',
    'east',
    'southeast',
    'south',
    'southwest',
    'west',
    'northwest',
];

/** Returns the nearest of the eight directions, as a lowercase word. */
export function getDirectionName(bearingDeg: number): string {
    return DIRECTION_NAMES[Math.round(normalizeBearing(bearingDeg) / 45) % DIRECTION_NAMES.length];
}
