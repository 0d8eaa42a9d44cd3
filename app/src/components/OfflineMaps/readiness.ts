import type { Forecast } from '@leeside/core/model';
import { formatDate, getLocalDate, HOUR_MS } from '@leeside/core/time';
import { formatNumber } from '@leeside/core/units';
import type { TilePack } from '../../services/tiles/tile-pack';
import type { TerrainFile } from '../../store/downloads.slice';

/** How far one download of a property is from being usable without a connection. */
export interface Readiness {
    status: 'ready' | 'saving' | 'missing';
    description: string;
    byteCount: number;
}

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

export function formatByteCount(byteCount: number): string {
    return byteCount < BYTES_PER_MB
        ? `${Math.floor(byteCount / BYTES_PER_KB)} KB`
        : `${formatNumber(byteCount / BYTES_PER_MB, 1)} MB`;
}

function getUnstartedReadiness(isOnline: boolean): Readiness {
    return isOnline
        ? { status: 'saving', description: 'Starting…', byteCount: 0 }
        : { status: 'missing', description: 'Waiting for signal', byteCount: 0 };
}

export function getMapReadiness(pack: TilePack | undefined, isOnline: boolean): Readiness {
    if (!pack) return getUnstartedReadiness(isOnline);
    const { state, byteCount } = pack;
    if (state === 'complete') return { status: 'ready', description: 'Saved', byteCount };
    const progress = `${Math.floor(pack.progressPct)}% saved`;
    if (state === 'active' && isOnline)
        return { status: 'saving', description: progress, byteCount };
    const nextStep = isOnline ? 'Retrying soon.' : 'Needs signal.';
    return { status: 'missing', description: `${progress}. ${nextStep}`, byteCount };
}

export function getScoutingReadiness(
    file: TerrainFile | undefined,
    hasDoneRun: boolean,
    isOnline: boolean
): Readiness {
    if (file) return { status: 'ready', description: 'All five layers', byteCount: file.byteCount };
    if (hasDoneRun) return getUnstartedReadiness(isOnline);
    return { status: 'missing', description: 'Run scouting on the map first', byteCount: 0 };
}

export function getWeatherReadiness(
    forecast: Forecast | undefined,
    timeZone: string,
    nowMs: number
): Readiness {
    const lastHour = forecast?.hours.at(-1);
    if (!lastHour) return { status: 'missing', description: 'No forecast yet', byteCount: 0 };
    const byteCount = JSON.stringify(forecast).length;
    const lastHourMs = Date.parse(lastHour.hourStart);
    const lastDate = formatDate(getLocalDate(lastHourMs, timeZone));
    return lastHourMs + HOUR_MS > nowMs
        ? { status: 'ready', description: `Through ${lastDate}`, byteCount }
        : { status: 'missing', description: `Ran out on ${lastDate}`, byteCount };
}

export function formatTotalSize(items: readonly Readiness[]): string {
    return formatByteCount(items.reduce((sum, item) => sum + item.byteCount, 0));
}
