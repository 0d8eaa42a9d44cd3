import { CELL_SIZE_M, getBoundsCenter, getOffsetM, type GridSpec } from '@leeside/core/geo';
import { type Response, Router } from 'express';
import type { Cover, Ground } from '../ground';
import { createInterceptor, sendUnavailablePage } from './faults';
import { getQuery, parseNumbers } from './query';
import { exportCover, isExportableGrid } from './raster-export';
import type { Scenario } from './scenario';

const COVERAGE_BANDS = new Map<string | null, keyof Cover>([
    ['mrlc_download__NLCD_2021_Land_Cover_L48', 'landClass'],
    ['mrlc_download__nlcd_tcc_conus_2021_v2021-4', 'canopyPct'],
]);

function sendExceptionReport(response: Response, status: number, code: string): void {
    response
        .status(status)
        .type('xml')
        .send(
            '<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/2.0" version="2.0.0">' +
                `<ows:Exception exceptionCode="${code}"/></ows:ExceptionReport>`
        );
}

/** Reads one axis from values such as `Long(-91.1,-91.0)`. */
function parseSubset(subsets: string[], axis: string): number[] {
    const subset = subsets.find((value) => value.startsWith(`${axis}(`));
    return parseNumbers(subset?.slice(axis.length + 1, -1));
}

function parseGrid(subsets: string[]): GridSpec {
    const [west, east] = parseSubset(subsets, 'Long');
    const [south, north] = parseSubset(subsets, 'Lat');
    const { eastM, northM } = getOffsetM({ lat: south, lon: west }, { lat: north, lon: east });
    const countCells = (lengthM: number) => Math.max(1, Math.round(lengthM / CELL_SIZE_M));
    return {
        west,
        south,
        east,
        north,
        columnCount: countCells(eastM),
        rowCount: countCells(northM),
    };
}

/** The MRLC Web Coverage Service, for subsets in degrees. */
export function createCoverageRouter(scenario: Scenario, getGround: () => Ground): Router {
    const intercept = createInterceptor(scenario, 'landCover', {
        down: sendUnavailablePage,
        nonsense: (response) => sendExceptionReport(response, 200, 'NoApplicableCode'),
    });
    return Router().get('/', async (request, response) => {
        const query = getQuery(request);
        if (query.get('service') !== 'WCS' || query.get('request') !== 'GetCoverage') {
            return sendExceptionReport(response, 501, 'OperationNotSupported');
        }
        const band = COVERAGE_BANDS.get(query.get('coverageid'));
        if (!band) return sendExceptionReport(response, 404, 'NoSuchCoverage');
        const grid = parseGrid(query.getAll('subset'));
        if (!isExportableGrid(grid)) return sendExceptionReport(response, 404, 'InvalidSubsetting');

        if (await intercept(response, getBoundsCenter(grid))) return;
        response.type('image/tiff').send(exportCover(getGround(), grid, band));
    });
}
