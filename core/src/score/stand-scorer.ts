import { findCellIndex } from '../geo';
import type { Forecast, HuntLog, Property, Stand, WeatherHour } from '../model';
import { type Daylight, getDaylight, getMeanSolarNoon, type LightOffsets } from '../sun';
import { getHourConditions, scoreCell, type TerrainAnalysis } from '../terrain';
import {
    HOUR_MS,
    intersectIntervals,
    listDayHours,
    type LocalDate,
    resolveLocalTime,
    type TimeInterval,
} from '../time';
import { findWeatherHour } from './forecast';
import {
    computePressureFactor,
    computeScore,
    matchWind,
    PRESSURE_WINDOW_MS,
    type ScoreFactors,
    WIND_FACTORS,
    type WindMatch,
} from './formula';
import { assessWeather, UNKNOWN_WEATHER_FACTOR, type WeatherAssessment } from './weather-factor';

export const UNKNOWN_TERRAIN_FACTOR = 50;

export type ScorableStand = Pick<Stand, 'id' | 'lat' | 'lon' | 'goodWinds'>;

export interface ScoreInputs {
    property: LightOffsets & Pick<Property, 'timeZone'>;
    forecast: Forecast | undefined;
    /** Undefined before the property's first scouting run. */
    analysis: TerrainAnalysis | undefined;
    /** Every member's sits. Those at other properties' stands are ignored. */
    hunts: readonly Pick<HuntLog, 'id' | 'standId' | 'start'>[];
}

export interface HourScore extends ScoreFactors {
    hourStartMs: number;
    score: number;
    /** True when any part of the hour is in legal light. */
    inLight: boolean;
    /** The part of the hour that is in legal light. */
    legalInterval: TimeInterval | null;
    /** False when T is `UNKNOWN_TERRAIN_FACTOR` because there is no run or no cell score. */
    isTerrainScored: boolean;
    windMatch: WindMatch;
    recentSitCount: number;
    weatherHour: WeatherHour | undefined;
    /** Null when W is `UNKNOWN_WEATHER_FACTOR`. */
    weatherAssessment: WeatherAssessment | null;
}

function getOrCompute<Key, Value>(cache: Map<Key, Value>, key: Key, compute: () => Value): Value {
    if (!cache.has(key)) cache.set(key, compute());
    return cache.get(key) as Value;
}

/**
 * Scores the stands of one property, and caches what its stands and hours share. Create a new
 * instance when an input changes.
 */
export class StandScorer {
    private readonly sitStartsByStandId = new Map<string, number[]>();
    private readonly weatherByHour = new Map<number, WeatherAssessment | null>();
    private readonly noonByDate = new Map<LocalDate, number>();
    private readonly daylightByStand = new Map<ScorableStand, Map<number, Daylight>>();

    constructor(readonly inputs: ScoreInputs) {
        for (const { standId, start } of inputs.hunts) {
            getOrCompute(this.sitStartsByStandId, standId, () => []).push(Date.parse(start));
        }
    }

    scoreHour(stand: ScorableStand, hourStartMs: number): HourScore {
        const weatherHour = findWeatherHour(this.inputs.forecast, hourStartMs);
        const weatherAssessment = this.assessWeather(hourStartMs);
        const terrainScore = this.scoreTerrain(stand, hourStartMs, weatherHour);
        const windMatch = matchWind(weatherHour?.windFromDeg ?? null, stand.goodWinds);
        const recentSitCount = this.countRecentSits(stand, hourStartMs);
        const legalInterval = this.clipToLegalLight(stand, hourStartMs);
        const inLight = legalInterval !== null;
        const factors: ScoreFactors = {
            terrain: terrainScore ?? UNKNOWN_TERRAIN_FACTOR,
            weather: weatherAssessment?.factor ?? UNKNOWN_WEATHER_FACTOR,
            wind: WIND_FACTORS[windMatch],
            pressure: computePressureFactor(recentSitCount),
        };
        return {
            hourStartMs,
            score: computeScore(factors, inLight),
            inLight,
            legalInterval,
            isTerrainScored: terrainScore !== null,
            windMatch,
            recentSitCount,
            weatherHour,
            weatherAssessment,
            ...factors,
        };
    }

    /** Scores each of the 23, 24 or 25 hours of `date` in the property's time zone. */
    scoreDay(stand: ScorableStand, date: LocalDate): HourScore[] {
        const hourStarts = listDayHours(date, this.inputs.property.timeZone);
        return hourStarts.map((hourStartMs) => this.scoreHour(stand, hourStartMs));
    }

    getDaylight(stand: ScorableStand, date: LocalDate): Daylight {
        const noonMs = getOrCompute(this.noonByDate, date, () =>
            resolveLocalTime(date, '12:00', this.inputs.property.timeZone)
        );
        return this.getSolarDaylight(stand, noonMs);
    }

    /** Counts the sits at `stand` that began in the 168 hours before `hourStartMs`. */
    countRecentSits(stand: ScorableStand, hourStartMs: number): number {
        const sitStarts = this.sitStartsByStandId.get(stand.id) ?? [];
        const windowStartMs = hourStartMs - PRESSURE_WINDOW_MS;
        return sitStarts.filter((startMs) => startMs >= windowStartMs && startMs < hourStartMs)
            .length;
    }

    private getSolarDaylight(stand: ScorableStand, timeMs: number): Daylight {
        const daylightByNoon = getOrCompute(
            this.daylightByStand,
            stand,
            () => new Map<number, Daylight>()
        );
        const solarNoonMs = getMeanSolarNoon(stand, timeMs);
        return getOrCompute(daylightByNoon, solarNoonMs, () =>
            getDaylight(stand, solarNoonMs, this.inputs.property)
        );
    }

    private clipToLegalLight(stand: ScorableStand, hourStartMs: number): TimeInterval | null {
        const { legalLight } = this.getSolarDaylight(stand, hourStartMs + HOUR_MS / 2);
        const hour = { startMs: hourStartMs, endMs: hourStartMs + HOUR_MS };
        return legalLight && intersectIntervals(hour, legalLight);
    }

    private assessWeather(hourStartMs: number): WeatherAssessment | null {
        const { forecast } = this.inputs;
        if (!forecast) return null;
        return getOrCompute(this.weatherByHour, hourStartMs, () =>
            assessWeather(forecast, hourStartMs)
        );
    }

    private scoreTerrain(
        stand: ScorableStand,
        hourStartMs: number,
        weatherHour: WeatherHour | undefined
    ): number | null {
        const { analysis } = this.inputs;
        if (!analysis) return null;
        const cellIndex = findCellIndex(analysis.spec, stand);
        if (cellIndex === null) return null;
        const conditions = getHourConditions(hourStartMs, weatherHour);
        return scoreCell(analysis, 'standPlacement', conditions, cellIndex);
    }
}
