import type { LatLon } from '../model';

export type CoordinateParseResult = { location: LatLon } | { error: string };

const FORMAT_ERROR = 'Enter latitude, then longitude, like 43.4125, -91.2260.';
const ALLOWED_CHARACTERS = /^[-+\d\s.,;:/()°º˚'′’‘"″”“NSEW]+$/;
const NUMBER_PATTERN = /-?\d+(\.\d+)?/g;

function normalizeCoordinateText(text: string): string {
    const normalizedText = text.toUpperCase().replace(/[-−–—]\s*/g, '-');
    const hasDecimalCommas = /^[^.,]*\d,\d[^.]*[\s;][^.]*\d,\d[^.,]*$/.test(normalizedText);
    return hasDecimalCommas ? normalizedText.replace(/(\d),(\d)/g, '$1.$2') : normalizedText;
}

/** Converts `[degrees, minutes?, seconds?]` to degrees. Returns NaN for a malformed angle. */
function parseAngle(parts: string[]): number {
    const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
    const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
    const isOutOfRange = [minutes, seconds].some((value) => value < 0 || value >= 60);
    if (hasEarlyFraction || isOutOfRange) return NaN;
    const sign = parts[0].startsWith('-') ? -1 : 1;
    return sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}

/**
 * Parses a latitude and a longitude in decimal degrees, degrees and minutes, or degrees, minutes
 * and seconds. Latitude comes first, unless hemisphere letters give the opposite order.
 */
export function parseCoordinates(text: string): CoordinateParseResult {
    const normalizedText = normalizeCoordinateText(text);
    const numbers = normalizedText.match(NUMBER_PATTERN) ?? [];
    if (!ALLOWED_CHARACTERS.test(normalizedText) || ![2, 4, 6].includes(numbers.length)) {
        return { error: FORMAT_ERROR };
    }
    const middleIndex = numbers.length / 2;
    const angles = [numbers.slice(0, middleIndex), numbers.slice(middleIndex)].map(parseAngle);
    if (angles.some(Number.isNaN)) return { error: FORMAT_ERROR };

    const hemispheres = normalizedText.replace(/[^NSEW]/g, '');
    const [lat, lon] = /^[EW][NS]$/.test(hemispheres) ? angles.reverse() : angles;
    if (Math.abs(lat) > 90) return { error: 'Latitude comes first, and is at most 90°.' };
    if (Math.abs(lon) > 180) return { error: 'Longitude is at most 180°.' };
    return {
        location: {
            lat: hemispheres.includes('S') ? -Math.abs(lat) : lat,
            lon: hemispheres.includes('W') ? -Math.abs(lon) : lon,
        },
    };
}
