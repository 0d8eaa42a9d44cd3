import { decodeGeoTiff } from '@leeside/api/terrain/geotiff';
import { createGridSpec, getCellCenter, getCellCount, type GridSpec } from '@leeside/core/geo';
import { createGeneratedGround } from '../../src/ground';
import { SAMPLE_PROPERTY } from '../../src/sample/sample-farm';
import { type StandIns, startStandIns } from '../../src/stand-ins';
import { SITE_ELEVATIONS_M, SITE_GAP_INDEX, SITE_GRID } from '../support/site-files';

const GRID = createGridSpec(SAMPLE_PROPERTY.boundary);
const CELLS = Array.from({ length: getCellCount(GRID) }, (_, index) => getCellCenter(GRID, index));

const ground = createGeneratedGround();
let standIns: StandIns;

beforeAll(async () => {
    const raster = { ...SITE_GRID, bounds: SITE_GRID, values: SITE_ELEVATIONS_M, noData: null };
    standIns = await startStandIns({
        sites: [{ elevation: raster, canopy: raster, landClass: null }],
    });
});

afterAll(() => standIns.close());

function fetchImage(baseUrl: string, grid: GridSpec, parameters: Record<string, string> = {}) {
    const query = new URLSearchParams({
        bbox: [grid.west, grid.south, grid.east, grid.north].join(),
        size: [grid.columnCount, grid.rowCount].join(),
        bboxSR: '4326',
        imageSR: '4326',
        adjustAspectRatio: 'false',
        format: 'tiff',
        pixelType: 'F32',
        f: 'image',
        ...parameters,
    });
    return fetch(`${baseUrl}/exportImage?${query}`);
}

function fetchCoverage(coverageId: string) {
    return fetch(
        `${standIns.environment.LAND_COVER_URL}?service=WCS&request=GetCoverage` +
            `&coverageid=${coverageId}` +
            `&subset=Long(${GRID.west},${GRID.east})&subset=Lat(${GRID.south},${GRID.north})`
    );
}

async function readRaster(response: Response) {
    return decodeGeoTiff(new Uint8Array(await response.arrayBuffer()));
}

test('georeferences an image to the requested box', async () => {
    const { bounds } = await readRaster(await fetchImage(standIns.environment.ELEVATION_URL, GRID));
    expect(bounds).toEqual({
        west: expect.closeTo(GRID.west, 8),
        south: expect.closeTo(GRID.south, 8),
        east: expect.closeTo(GRID.east, 8),
        north: expect.closeTo(GRID.north, 8),
    });
});

test('exports the elevation at each cell center', async () => {
    const { values } = await readRaster(await fetchImage(standIns.environment.ELEVATION_URL, GRID));
    expect(Array.from(values)).toEqual(
        CELLS.map((cell) => Math.fround(ground.getElevationM(cell)))
    );
});

test('exports the canopy at each cell center', async () => {
    const response = await fetchImage(standIns.environment.CANOPY_URL, GRID, { pixelType: 'U8' });
    const { values } = await readRaster(response);
    expect(Array.from(values)).toEqual(CELLS.map((cell) => ground.getCover(cell).canopyPct));
});

test('exports land classes at 30 m', async () => {
    const response = await fetchCoverage('mrlc_download__NLCD_2021_Land_Cover_L48');
    const { values } = await readRaster(response);
    expect(Array.from(values)).toEqual(CELLS.map((cell) => ground.getCover(cell).landClass));
});

test('writes the requested noData value into a gap of a site', async () => {
    const response = await fetchImage(standIns.environment.ELEVATION_URL, SITE_GRID, {
        noData: '-9999',
    });
    expect((await readRaster(response)).values[SITE_GAP_INDEX]).toBe(-9999);
});

test.each([{ size: '9000,9000' }, { size: '0,5' }, { bbox: '1,2' }, { imageSR: '3857' }])(
    'reports %j as an ArcGIS error under status 200',
    async (parameters) => {
        const response = await fetchImage(standIns.environment.ELEVATION_URL, GRID, parameters);
        expect(response.status).toBe(200);
        expect((await response.json()).error.code).toBe(400);
    }
);

test('reports an unknown coverage as an XML exception', async () => {
    expect(await (await fetchCoverage('unknown')).text()).toContain('NoSuchCoverage');
});
