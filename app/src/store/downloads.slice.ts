import type { Forecast } from '@leeside/core/model';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../storage/device-storage';

export interface TerrainFile extends StoredFile {
    propertyId: string;
    runId: string;
}

/** What has been downloaded for offline use, by property id. */
interface DownloadsState {
    forecasts: Partial<Record<string, Forecast>>;
    terrainFiles: Partial<Record<string, TerrainFile>>;
}

const initialState: DownloadsState = { forecasts: {}, terrainFiles: {} };

export const downloadsSlice = createSlice({
    name: 'downloads',
    initialState,
    reducers: {
        forecastChanged(state, action: PayloadAction<{ propertyId: string; forecast?: Forecast }>) {
            const { propertyId, forecast } = action.payload;
            if (forecast) state.forecasts[propertyId] = forecast;
            else delete state.forecasts[propertyId];
        },
        terrainFilesChanged(state, { payload }: PayloadAction<DownloadsState['terrainFiles']>) {
            state.terrainFiles = payload;
        },
    },
});

export const { forecastChanged, terrainFilesChanged } = downloadsSlice.actions;
