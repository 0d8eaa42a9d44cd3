import lookUpTimeZone from '@photostructure/tz-lookup';
import type { LatLon } from '../model';

/**
 * Estimates the IANA time zone from a small table that can be wrong near zone borders. It serves a
 * property created offline until the server stores the exact zone.
 */
export function estimateTimeZone({ lat, lon }: LatLon): string {
    return lookUpTimeZone(lat, lon);
}
