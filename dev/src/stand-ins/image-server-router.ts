import { getBoundsCenter, type GridSpec } from '@leeside/core/geo';
import { type RequestHandler, type Response, Router } from 'express';
import type { Ground } from '../ground';
import {
    createInterceptor,
    type FaultReplies,
    type Interceptor,
    sendUnavailablePage,
} from './faults';
import { getQuery, parseNumbers } from './query';
import { exportCover, exportElevation, isExportableGrid } from './raster-export';
import type { Scenario } from './scenario';

const DEFAULT_ELEVATION_NO_DATA = -999_999;
/** Out of order, since the real catalog promises none. */
const CANOPY_YEARS = [2023, 2025, 2024];
/** The stand-in implements only these values, and rejects the others rather than ignoring them. */
const REQUIRED_PARAMETERS = {
    bboxSR: '4326',
    imageSR: '4326',
    adjustAspectRatio: 'false',
    format: 'tiff',
    f: 'image',
};

/** ArcGIS reports errors as JSON under HTTP status 200. */
function sendArcGisError(response: Response, code: number, message: string): void {
    response.json({ error: { code, message, details: [] } });
}

const FAULT_REPLIES: FaultReplies = {
    down: sendUnavailablePage,
    nonsense: (response) => sendArcGisError(response, 500, 'Error exporting image'),
};

function createExportHandler(
    intercept: Interceptor,
    pixelType: 'F32' | 'U8',
    exportImage: (grid: GridSpec, query: URLSearchParams) => Buffer
): RequestHandler {
    return async (request, response) => {
        const query = getQuery(request);
        for (const [name, expected] of Object.entries({ ...REQUIRED_PARAMETERS, pixelType })) {
            if (query.get(name) !== expected) {
                return sendArcGisError(response, 400, `Expected ${name}=${expected}.`);
            }
        }
        const [west, south, east, north] = parseNumbers(query.get('bbox'));
        const [columnCount, rowCount] = parseNumbers(query.get('size'));
        const grid = { west, south, east, north, columnCount, rowCount };
        if (!isExportableGrid(grid)) return sendArcGisError(response, 400, 'Invalid bbox or size.');

        if (await intercept(response, getBoundsCenter(grid))) return;
        response.type('image/tiff').send(exportImage(grid, query));
    };
}

/** The USGS 3DEP image service. */
export function createElevationRouter(scenario: Scenario, getGround: () => Ground): Router {
    const intercept = createInterceptor(scenario, 'elevation', FAULT_REPLIES);
    const handleExport = createExportHandler(intercept, 'F32', (grid, query) =>
        exportElevation(getGround(), grid, Number(query.get('noData') ?? DEFAULT_ELEVATION_NO_DATA))
    );
    return Router().get('/exportImage', handleExport);
}

/** The USFS tree canopy image service. Every year in its catalog has the same pixels. */
export function createCanopyRouter(scenario: Scenario, getGround: () => Ground): Router {
    const intercept = createInterceptor(scenario, 'canopy', FAULT_REPLIES);
    const handleExport = createExportHandler(intercept, 'U8', (grid) =>
        exportCover(getGround(), grid, 'canopyPct')
    );
    return Router()
        .get('/exportImage', handleExport)
        .get('/query', async (_, response) => {
            if (await intercept(response)) return;
            const features = CANOPY_YEARS.map((year, index) => ({
                attributes: { objectid: index + 1, name: `nlcd_tcc_conus_${year}0101_${year}1231` },
            }));
            response.json({ features });
        });
}
