import type { Stand } from '@leeside/core/model';
import { floorToHour, type LocalDate } from '@leeside/core/time';
import { useMemo } from 'react';
import type { PlanProperty } from '../../../store/score-selectors';
import type { Plan } from '../usePlan';

/** With more stands than fit on a screen, a column's best cell is hard to find by eye. */
const MIN_STAND_COUNT_FOR_SUMMARY = 5;

export interface WeekSection extends PlanProperty {
    key: string;
    dates: LocalDate[];
    /** A row without a stand summarizes all of them. */
    data: { key: string; stand?: Stand }[];
}

/** Returns the SectionList sections of the week grid: one for each property that has a stand. */
export function useWeekSections({ properties, nowMs }: Plan): WeekSection[] {
    const hourStartMs = floorToHour(nowMs);
    return useMemo(
        () =>
            properties
                .filter(({ scorer }) => scorer.stands.length > 0)
                .map(({ property, scorer }) => {
                    const rows = scorer.stands.map((stand) => ({ key: stand.id, stand }));
                    const hasSummary = rows.length >= MIN_STAND_COUNT_FOR_SUMMARY;
                    const data = hasSummary ? [{ key: 'summary' }, ...rows] : rows;
                    const dates = scorer.listDates(hourStartMs);
                    return { key: property.id, property, scorer, dates, data };
                }),
        [properties, hourStartMs]
    );
}
