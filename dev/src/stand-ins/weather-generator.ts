import { normalizeBearing } from '@leeside/core/geo';
import type { LatLon, WeatherHour } from '@leeside/core/model';
import { DAY_MS, HOUR_MS, toTimestamp } from '@leeside/core/time';
import { interpolate, wrapIndex } from '../ground/field';
import { createNoise } from '../ground/noise';

/** Not a whole number of days, so that successive fronts pass at different times of day. */
const FRONT_PERIOD_HOURS = 103;
const FRONT_HOURS_PER_DEGREE_EAST = 2;
const DAYS_PER_YEAR = 365.2425;
const COLDEST_DAY_OF_YEAR = 18;
const WARMEST_SOLAR_HOUR = 15.5;
const PRECIPITATION_BLOCK_HOURS = 6;

/** From one cold front to the next. The wind veers once around the compass. */
const FRONT_CYCLE = [
    { hour: 0, windFromDeg: 280, windMph: 15, anomalyF: 3, precipitationPct: 65 },
    { hour: 9, windFromDeg: 310, windMph: 17, anomalyF: -6, precipitationPct: 10 },
    { hour: 28, windFromDeg: 335, windMph: 8, anomalyF: -9, precipitationPct: 0 },
    { hour: 42, windFromDeg: 405, windMph: 4, anomalyF: -5, precipitationPct: 0 },
    { hour: 58, windFromDeg: 505, windMph: 6, anomalyF: 0, precipitationPct: 3 },
    { hour: 80, windFromDeg: 550, windMph: 10, anomalyF: 7, precipitationPct: 15 },
    { hour: 96, windFromDeg: 590, windMph: 12, anomalyF: 9, precipitationPct: 80 },
    { hour: 103, windFromDeg: 640, windMph: 15, anomalyF: 3, precipitationPct: 65 },
];

type CycleElement = keyof (typeof FRONT_CYCLE)[number];

const sampleNoise = createNoise(40, 22);

function sampleFrontCycle(element: CycleElement, epochHour: number, lon: number): number {
    const hour = wrapIndex(epochHour - lon * FRONT_HOURS_PER_DEGREE_EAST, FRONT_PERIOD_HOURS);
    const nextIndex = FRONT_CYCLE.findIndex((keyframe) => keyframe.hour > hour);
    const [previous, next] = FRONT_CYCLE.slice(nextIndex - 1);
    const fraction = (hour - previous.hour) / (next.hour - previous.hour);
    return interpolate(previous[element], next[element], fraction);
}

function getSeasonalMeanF(lat: number, timeMs: number): number {
    const yearFraction = (timeMs / DAY_MS - COLDEST_DAY_OF_YEAR) / DAYS_PER_YEAR;
    const annualMeanF = 68 - 1.45 * (lat - 30);
    const amplitudeF = 16 + 0.7 * (lat - 30);
    return annualMeanF - amplitudeF * Math.cos(2 * Math.PI * yearFraction);
}

/** Returns the weather as a function of place and time alone, so observations match forecasts. */
export function generateWeatherHour({ lat, lon }: LatLon, hourStartMs: number): WeatherHour {
    const epochHour = hourStartMs / HOUR_MS;
    const solarHour = epochHour + lon / 15;
    const daytimeHeating = Math.cos((2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24);
    const blockHour = epochHour - (epochHour % PRECIPITATION_BLOCK_HOURS);

    const anomalyF =
        sampleFrontCycle('anomalyF', epochHour, lon) + 1.5 * sampleNoise(epochHour, lat);
    const windFromDeg =
        sampleFrontCycle('windFromDeg', epochHour, lon) + 12 * sampleNoise(epochHour, lat + 100);
    const windScale = 0.9 + 0.22 * daytimeHeating + 0.12 * sampleNoise(epochHour, lat + 200);
    return {
        hourStart: toTimestamp(hourStartMs),
        temperatureF: Math.round(
            getSeasonalMeanF(lat, hourStartMs) + anomalyF + 8 * daytimeHeating
        ),
        windFromDeg: normalizeBearing(Math.round(windFromDeg / 10) * 10),
        windMph: Math.round(sampleFrontCycle('windMph', epochHour, lon) * windScale),
        precipitationPct: Math.round(sampleFrontCycle('precipitationPct', blockHour, lon)),
    };
}
