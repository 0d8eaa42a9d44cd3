import type { Snapshot } from '@leeside/core/model';
import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { applyQueue, type LocalSnapshot } from '../services/sync/overlay';
import type { Queue } from '../services/sync/queued-write';
import { shareStructure } from '../services/sync/json';

interface RecordsState {
    /** The read-only server copy. Null while nobody is signed in. */
    snapshot: Snapshot | null;
    queue: Queue;
    /** `queue` applied to `snapshot`. It is state so that each one can reuse the last one's parts. */
    view: LocalSnapshot | null;
}

const initialState: RecordsState = { snapshot: null, queue: [], view: null };

function applyChanges(draft: Draft<RecordsState>, changes: Partial<RecordsState>): RecordsState {
    const state: RecordsState = original(draft);
    const nextState = shareStructure(state, { ...state, ...changes });
    if (nextState === state || !nextState.snapshot) return nextState;
    const view = shareStructure(state.view, applyQueue(nextState.snapshot, nextState.queue));
    return { ...nextState, view };
}

export const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {
        snapshotChanged: (state, { payload: snapshot }: PayloadAction<Snapshot>) =>
            applyChanges(state, { snapshot }),
        queueChanged: (state, { payload: queue }: PayloadAction<Queue>) =>
            applyChanges(state, { queue }),
    },
});

export const { snapshotChanged, queueChanged } = recordsSlice.actions;
