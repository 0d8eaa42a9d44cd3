import { buildTimelines, type TimelineYear } from '@leeside/core/vault';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../hooks/useAppSelector';
import { isDeepEqual } from '../../services/sync/json';
import type { LocalRecord } from '../../services/sync/overlay';
import { selectRecords } from '../../store/selectors';
import type { RootState } from '../../store/store';

export type LocalYear = TimelineYear<LocalRecord<'buckYears'>, LocalRecord<'photos'>>;

const selectTimelines = createSelector(
    (state: RootState) => selectRecords(state, 'buckYears'),
    (state: RootState) => selectRecords(state, 'photos'),
    (buckYears, photos) => buildTimelines(buckYears, photos)
);

/** Returns a buck's years, newest first. A change to another buck causes no render. */
export function useTimeline(buckId: string): LocalYear[] {
    return useAppSelector((state) => selectTimelines(state).get(buckId) ?? [], isDeepEqual);
}

/** Finds a record of the buck that the server lacks. A refused one comes before a pending one. */
export function findUnsentRecord(buck: LocalRecord<'bucks'>, timeline: LocalYear[]) {
    const records = [buck, ...timeline.flatMap((year) => [...year.records, ...year.photos])];
    return (
        records.find(({ syncState }) => syncState === 'refused') ??
        records.find(({ syncState }) => syncState === 'pending')
    );
}
