import { createGridSpec, getBounds, getCellCount } from '@leeside/core/geo';
import type { Snapshot } from '@leeside/core/model';
import { computeInputsDigest } from '@leeside/core/run';
import { analyzeTerrain, decodeAnalysis, encodeAnalysis } from '@leeside/core/terrain';
import type { MapViewport } from '../../src/components/Map';
import { MapTab } from '../../src/components/MapTab/MapTab';
import * as locationService from '../../src/services/location.service';
import { buildForecast, buildProperty, buildRun, buildStand, PROPERTY_ID } from './builders';
import { type RenderOptions, renderWithProviders } from './render';

jest.mock('../../src/services/location.service');

export const mockedLocationService = jest.mocked(locationService);

beforeEach(() => {
    mockedLocationService.getLocationPermission.mockResolvedValue('undetermined');
});

const { boundary } = buildProperty();

/** Steep north-south ridges, with timber on the northern two thirds and a field to the south. */
function analyzeRidges() {
    const spec = createGridSpec(boundary);
    const length = getCellCount(spec);
    const grid = {
        spec,
        elevationM: Float32Array.from(
            { length },
            (_, index) => 300 + 50 * Math.sin((index % spec.columnCount) / 3)
        ),
        canopyPct: new Uint8Array(length).fill(85, 0, Math.floor((length * 2) / 3)),
        landClass: null,
    };
    // Round-tripped, so that it equals what the app reads from disk.
    return decodeAnalysis(encodeAnalysis(analyzeTerrain({ grid, boundary, features: [] })));
}

export const RIDGE_ANALYSIS = analyzeRidges();
export const DONE_RUN = buildRun({ inputsDigest: computeInputsDigest(boundary, []) });
export const PROPERTY_VIEWPORT: MapViewport = {
    bounds: getBounds(boundary.coordinates[0]),
    zoom: 14.5,
};

/** Renders the Map tab of a property with one stand, a forecast and no scouting run. */
export function renderMapTab(snapshot: Partial<Snapshot> = {}, options: RenderOptions = {}) {
    const { properties = [buildProperty()] } = snapshot;
    return renderWithProviders(<MapTab property={properties[0]} />, {
        snapshot: { properties, stands: [buildStand()], ...snapshot },
        forecasts: { [PROPERTY_ID]: buildForecast() },
        ...options,
    });
}

export function renderScoutedMapTab(snapshot: Partial<Snapshot> = {}, options: RenderOptions = {}) {
    return renderMapTab(
        { runs: [DONE_RUN], ...snapshot },
        { analyses: { [PROPERTY_ID]: RIDGE_ANALYSIS }, ...options }
    );
}
