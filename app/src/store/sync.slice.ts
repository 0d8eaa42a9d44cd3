import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outcome of the last sync. `connecting` means that none has finished since launch. */
export type Connection =
    | 'connecting'
    | 'online'
    | 'offline'
    | 'serverError'
    | 'sessionExpired'
    | 'storageFull'
    | 'storageUnreadable';

interface SyncStatusState {
    connection: Connection;
    /** False until the first snapshot arrives, when an empty list does not yet mean "none". */
    hasSnapshot: boolean;
}

const initialState: SyncStatusState = { connection: 'connecting', hasSnapshot: false };

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        connectionChanged(state, { payload }: PayloadAction<Connection>) {
            state.connection = payload;
        },
        snapshotLoaded(state) {
            state.hasSnapshot = true;
        },
    },
});

export const { connectionChanged, snapshotLoaded } = syncSlice.actions;
