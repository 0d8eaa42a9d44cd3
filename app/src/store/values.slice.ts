import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The user's device-only values, such as preferences and drafts, by key. */
const initialState: Record<string, unknown> = {};

export const valuesSlice = createSlice({
    name: 'values',
    initialState,
    reducers: {
        valueChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
            state[payload.key] = payload.value;
        },
    },
});

export const { valueChanged } = valuesSlice.actions;
