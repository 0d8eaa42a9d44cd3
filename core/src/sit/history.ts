import { normalizeBearing } from '../geo';
import { COMPASS_POINTS, type HuntLogFields } from '../model';
import { HOUR_MS, type TimeInterval } from '../time';

/** A season has too few sits to compare 16 winds, so the history uses the 8 principal ones. */
const PRINCIPAL_WINDS = COMPASS_POINTS.filter((_, index) => index % 2 === 0);

/** Descending. */
const SCORE_BANDS = [
    { label: '85–100', minScore: 85 },
    { label: '70–84', minScore: 70 },
    { label: '50–69', minScore: 50 },
    { label: '0–49', minScore: 0 },
];

export interface SitTotals {
    sitCount: number;
    hourCount: number;
    deerSeen: number;
    /** 0 when there are no sits. */
    deerPerHour: number;
}

export interface SitGroup extends SitTotals {
    label: string;
}

export interface SitHistory {
    totals: SitTotals;
    /** Clockwise from north. Omits sits that stored no wind, and winds with no sits. */
    byWind: SitGroup[];
    /** Highest band first. Omits sits that stored no score, and bands with no sits. */
    byScore: SitGroup[];
}

export function getSitInterval({ start, end }: Pick<HuntLogFields, 'start' | 'end'>): TimeInterval {
    return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

function sumSits(sits: readonly HuntLogFields[]): SitTotals {
    let hourCount = 0;
    let deerSeen = 0;
    for (const sit of sits) {
        const { startMs, endMs } = getSitInterval(sit);
        hourCount += (endMs - startMs) / HOUR_MS;
        deerSeen += sit.deerSeen;
    }
    const deerPerHour = hourCount > 0 ? deerSeen / hourCount : 0;
    return { sitCount: sits.length, hourCount, deerSeen, deerPerHour };
}

function groupSits(
    sits: readonly HuntLogFields[],
    labels: readonly string[],
    getLabel: (sit: HuntLogFields) => string | undefined
): SitGroup[] {
    return labels
        .map((label) => ({ label, ...sumSits(sits.filter((sit) => getLabel(sit) === label)) }))
        .filter((group) => group.sitCount > 0);
}

function getWindLabel({ forecast }: HuntLogFields): string | undefined {
    if (!forecast || forecast.windFromDeg === null) return undefined;
    const sectorDeg = 360 / PRINCIPAL_WINDS.length;
    const index = Math.round(normalizeBearing(forecast.windFromDeg) / sectorDeg);
    return PRINCIPAL_WINDS[index % PRINCIPAL_WINDS.length];
}

function getScoreLabel({ predictedScore }: HuntLogFields): string | undefined {
    if (predictedScore === null) return undefined;
    return SCORE_BANDS.find((band) => predictedScore >= band.minScore)?.label;
}

export function summarizeSits(sits: readonly HuntLogFields[]): SitHistory {
    const bandLabels = SCORE_BANDS.map((band) => band.label);
    return {
        totals: sumSits(sits),
        byWind: groupSits(sits, PRINCIPAL_WINDS, getWindLabel),
        byScore: groupSits(sits, bandLabels, getScoreLabel),
    };
}
