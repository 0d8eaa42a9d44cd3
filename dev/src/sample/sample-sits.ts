import { getCompassBearing, getNearestCompassPoint } from '@leeside/core/geo';
import type { CompassPoint, Forecast, HuntLogFields, Property, Stand } from '@leeside/core/model';
import { getClaimInterval, getSitWindow, type SitPeriod, type SitWindow } from '@leeside/core/plan';
import { findWeatherHour } from '@leeside/core/score';
import { getDaylight } from '@leeside/core/sun';
import {
    addDays,
    floorToHour,
    getLocalDate,
    resolveLocalTime,
    type TimeInterval,
    toTimestamp,
} from '@leeside/core/time';
import type { ApiClient } from '../api-client';

interface SampleSit extends Pick<HuntLogFields, 'deerSeen'> {
    standName: string;
    daysAgo: number;
    period: SitPeriod;
    wind: CompassPoint;
    score: number;
    notes?: string;
}

const FAIR_WEATHER = { temperatureF: 34, windMph: 8, precipitationPct: 10 };

export const OWNER_SITS: SampleSit[] = [
    { standName: 'The Saddle', daysAgo: 27, period: 'morning', wind: 'NW', score: 84, deerSeen: 4 },
    { standName: 'Oak Point', daysAgo: 24, period: 'evening', wind: 'S', score: 81, deerSeen: 5 },
    {
        standName: 'Ridge Fence',
        daysAgo: 20,
        period: 'evening',
        wind: 'NE',
        score: 72,
        deerSeen: 2,
    },
    {
        standName: 'The Saddle',
        daysAgo: 17,
        period: 'evening',
        wind: 'S',
        score: 58,
        deerSeen: 0,
        notes: 'Wind swung south. A doe blew at last light.',
    },
    { standName: 'The Saddle', daysAgo: 13, period: 'morning', wind: 'W', score: 79, deerSeen: 3 },
    {
        standName: 'The Saddle',
        daysAgo: 9,
        period: 'morning',
        wind: 'NW',
        score: 88,
        deerSeen: 6,
        notes: 'Splits crossed at 60 yards, behind two does.',
    },
    { standName: 'Oak Point', daysAgo: 5, period: 'evening', wind: 'SE', score: 77, deerSeen: 3 },
];

export const MEMBER_SITS: SampleSit[] = [
    { standName: 'The Saddle', daysAgo: 22, period: 'evening', wind: 'W', score: 66, deerSeen: 1 },
    { standName: 'Oak Point', daysAgo: 15, period: 'morning', wind: 'NW', score: 61, deerSeen: 1 },
    {
        standName: 'Ridge Fence',
        daysAgo: 3,
        period: 'evening',
        wind: 'N',
        score: 80,
        deerSeen: 4,
        notes: 'All on the clover before sunset.',
    },
];

function getSampleWindow(
    farm: Property,
    stand: Stand,
    dayOffset: number,
    period: SitPeriod
): SitWindow {
    const date = addDays(getLocalDate(Date.now(), farm.timeZone), dayOffset);
    const daylight = getDaylight(stand, resolveLocalTime(date, '12:00', farm.timeZone), farm);
    const sitWindow = getSitWindow(daylight, period);
    if (!sitWindow) throw new Error(`Stand ${stand.id} has no legal light on ${date}.`);
    return sitWindow;
}

function getMidpointMs({ startMs, endMs }: TimeInterval): number {
    return (startMs + endMs) / 2;
}

function toTimestamps({ startMs, endMs }: TimeInterval) {
    return { start: toTimestamp(startMs), end: toTimestamp(endMs) };
}

/** Logs those of `sits` that name `stand`. */
export async function logSampleSits(
    api: ApiClient,
    farm: Property,
    stand: Stand,
    sits: SampleSit[]
): Promise<void> {
    for (const { standName, daysAgo, period, wind, score, ...fields } of sits) {
        if (standName !== stand.name) continue;
        const { interval } = getSampleWindow(farm, stand, -daysAgo, period);
        await api.post('/hunts', {
            standId: stand.id,
            predictedScore: score,
            forecast: {
                ...FAIR_WEATHER,
                hourStart: toTimestamp(floorToHour(getMidpointMs(interval))),
                windFromDeg: getCompassBearing(wind),
            },
            ...toTimestamps(interval),
            ...fields,
        });
    }
}

/** Claims the stand that lists the forecast wind, or the first stand if none does. */
export async function claimTomorrowEvening(
    api: ApiClient,
    farm: Property,
    stands: Stand[]
): Promise<void> {
    const interval = getClaimInterval(getSampleWindow(farm, stands[0], 1, 'evening'));
    const forecast = await api.get<Forecast>(`/properties/${farm.id}/weather`);
    const wind = getNearestCompassPoint(
        findWeatherHour(forecast, getMidpointMs(interval))?.windFromDeg ?? 0
    );
    const stand = stands.find(({ goodWinds }) => goodWinds.includes(wind)) ?? stands[0];
    await api.post('/claims', { standId: stand.id, ...toTimestamps(interval) });
}
