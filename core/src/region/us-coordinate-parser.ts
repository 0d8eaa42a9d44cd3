import { type CoordinateParseResult, parseCoordinates } from '../geo';
import { findStateAt } from './state-lookup';

/** Parses typed coordinates, and names the likely mistake when they lie outside every state. */
export function parseUsCoordinates(text: string): CoordinateParseResult {
    const result = parseCoordinates(text);
    if ('error' in result || findStateAt(result.location)) return result;
    const { lat, lon } = result.location;
    if (findStateAt({ lat, lon: -lon })) {
        return { error: 'US longitudes are west: add a minus sign or a W to the second number.' };
    }
    if (findStateAt({ lat: lon, lon: lat })) {
        return { error: 'Put the latitude first, then the longitude.' };
    }
    return { error: 'That spot is outside the United States, where Leeside has no maps.' };
}
