import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { downloadsSlice } from './downloads.slice';
import { recordsSlice } from './records.slice';
import { syncSlice } from './sync.slice';
import { valuesSlice } from './values.slice';

const rootReducer = combineSlices(downloadsSlice, recordsSlice, syncSlice, valuesSlice);

/** Each sign-in gets its own store, so a late response can never reach another user's screens. */
export function createAppStore() {
    return configureStore({
        reducer: rootReducer,
        // The development checks walk every vertex and forecast hour on each action.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<typeof rootReducer>;
