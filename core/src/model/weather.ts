import type { Timestamp } from './common';

/** One hour's weather. A value that the provider did not report is null, never zero. */
export interface WeatherHour {
    hourStart: Timestamp;
    temperatureF: number | null;
    /** The bearing that the wind blows from, in degrees clockwise from north. */
    windFromDeg: number | null;
    windMph: number | null;
    precipitationPct: number | null;
}

export interface Forecast {
    /** When the server fetched it from the provider. */
    fetchedAt: Timestamp;
    /** The provider's display name. */
    source: string;
    /** False when past observations were unavailable, so temperature drops may be missed. */
    hasObservations: boolean;
    /** Ascending: up to 72 past hours, then the whole forecast. */
    hours: WeatherHour[];
}

export const FORECAST_MAX_AGE_MS = 60 * 60 * 1000;
