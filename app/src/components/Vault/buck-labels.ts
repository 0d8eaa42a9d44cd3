import { BUCK_SOURCES, type BuckSource } from '@leeside/core/model';
import { formatEighths, type TimelineYear, type YearScore } from '@leeside/core/vault';
import type { IconName } from '../Common';

export const SOURCE_DISPLAYS: Record<BuckSource, { label: string; icon: IconName }> = {
    camera: { label: 'On camera', icon: 'camera-outline' },
    harvested: { label: 'Harvested', icon: 'trophy-outline' },
};

export const SOURCE_OPTIONS = BUCK_SOURCES.map((value) => ({ value, ...SOURCE_DISPLAYS[value] }));

/** A score is in inches in every unit system. Only a taped one is exact enough for eighths. */
export function formatScore({ kind, inches }: YearScore): string {
    return kind === 'taped' ? formatEighths(inches) : String(Math.round(inches));
}

/** Formats the span of a timeline: "2023–2025", or undefined if it has no years. */
export function formatYearSpan(timeline: TimelineYear[]): string | undefined {
    const [newestYear, oldestYear] = [timeline.at(0)?.year, timeline.at(-1)?.year];
    return newestYear === oldestYear ? newestYear?.toString() : `${oldestYear}–${newestYear}`;
}
