import type { RunSummary } from '@leeside/core/model';
import { createSelector } from '@reduxjs/toolkit';
import type { CollectionName } from '../services/sync/collections';
import type { LocalCollections, LocalRecord } from '../services/sync/overlay';
import type { RootState } from './store';

const NO_RECORDS: never[] = [];

export function selectRecords<Name extends CollectionName>(
    state: RootState,
    collection: Name
): LocalRecord<Name>[] {
    const collections: LocalCollections | null = state.records.view;
    return collections ? collections[collection] : NO_RECORDS;
}

export function selectRecord<Name extends CollectionName>(
    state: RootState,
    collection: Name,
    id: string | undefined
): LocalRecord<Name> | undefined {
    return selectRecords(state, collection).find((record) => record.id === id);
}

/** Lists every member's hunt logs on the property, newest first. */
export const selectPropertyHunts = createSelector(
    (state: RootState) => selectRecords(state, 'stands'),
    (state: RootState) => selectRecords(state, 'hunts'),
    (_state: RootState, propertyId: string | undefined) => propertyId,
    (stands, hunts, propertyId) => {
        const standIds = new Set(
            stands.filter((stand) => stand.propertyId === propertyId).map((stand) => stand.id)
        );
        return hunts
            .filter((hunt) => standIds.has(hunt.standId))
            .map((hunt) => ({ hunt, startMs: Date.parse(hunt.start) }))
            .sort((first, second) => second.startMs - first.startMs)
            .map(({ hunt }) => hunt);
    }
);

/** Lists a property's runs, newest first. An unsent run is the newest whatever the device clock. */
export function selectPropertyRuns(state: RootState, propertyId: string): LocalRecord<'runs'>[] {
    return selectRecords(state, 'runs')
        .filter((run) => run.propertyId === propertyId)
        .sort(
            (first, second) =>
                Number(second.syncState === 'pending') - Number(first.syncState === 'pending') ||
                Date.parse(second.startedAt) - Date.parse(first.startedAt)
        );
}

export function selectDoneRun(state: RootState, propertyId: string): RunSummary | undefined {
    return selectPropertyRuns(state, propertyId).find((run) => run.status === 'done');
}

export function isRunActive({ status, syncState }: LocalRecord<'runs'>): boolean {
    return syncState !== 'refused' && (status === 'queued' || status === 'running');
}
