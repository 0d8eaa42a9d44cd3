import { createGridSpec, createSquare, getCellCount } from '@leeside/core/geo';
import { ConfigService } from '@nestjs/config';
import { encodeGeoTiff } from '../../../dev/src/stand-ins/raster-export';
import { EnginePool } from '../../src/run/engine-pool';
import { CanopyClient } from '../../src/terrain/canopy.client';
import { ElevationClient } from '../../src/terrain/elevation.client';
import { RasterFetcher } from '../../src/terrain/raster-fetcher';
import {
    respondWithBody,
    type ScriptedServer,
    startScriptedServer,
} from '../support/scripted-server';

const GRID = createGridSpec(createSquare({ lat: 43.6, lon: -90.9 }, 10));

const enginePool = new EnginePool(new ConfigService());
const fetcher = new RasterFetcher(enginePool);
let server: ScriptedServer;
let config: ConfigService;

beforeEach(async () => {
    server = await startScriptedServer();
    config = new ConfigService({
        ELEVATION_URL: server.url,
        CANOPY_URL: server.url,
        UPSTREAM_RETRY_DELAY_MS: '0',
    });
});
afterEach(() => server.close());
afterAll(() => enginePool.onApplicationShutdown());

function encodeUniformRaster(value: number, grid = GRID): Buffer {
    return encodeGeoTiff(grid, new Float32Array(getCellCount(grid)).fill(value));
}

describe('ElevationClient', () => {
    const fetchElevation = () => new ElevationClient(config, fetcher).fetchElevation(GRID);

    it('takes the bounds from the response, which a server may widen', async () => {
        server.respond = respondWithBody(encodeUniformRaster(300, { ...GRID, west: -91 }));
        const { raster } = await fetchElevation();
        expect(raster.bounds.west).toBe(-91);
    });

    it('rejects a raster of another area', async () => {
        const otherGrid = { ...GRID, west: 10, east: 11 };
        server.respond = respondWithBody(encodeUniformRaster(300, otherGrid));
        await expect(fetchElevation()).rejects.toMatchObject({ failure: 'invalid' });
    });

    it('reports a raster of only nodata as not covered', async () => {
        server.respond = respondWithBody(encodeUniformRaster(-9999));
        await expect(fetchElevation()).rejects.toMatchObject({
            reason: 'The elevation service has no data for this property.',
        });
    });

    it('names an invalid setting', () => {
        const invalidConfig = new ConfigService({ ELEVATION_URL: 'not a URL' });
        expect(() => new ElevationClient(invalidConfig, fetcher)).toThrow('ELEVATION_URL');
    });
});

describe('CanopyClient', () => {
    function fetchCanopy(rasterNames: string[], canopyPct = 60) {
        const features = rasterNames.map((name, objectid) => ({ attributes: { objectid, name } }));
        server.respond = (response, { pathname }) =>
            response.end(
                pathname === '/query'
                    ? JSON.stringify({ features })
                    : encodeUniformRaster(canopyPct)
            );
        return new CanopyClient(config, fetcher).fetchCanopy(GRID);
    }

    it('locks the mosaic to every raster of the newest year', async () => {
        await fetchCanopy([
            'a_20210101_x',
            'a_20250101_x',
            'Ov_L01',
            'b_20250101_x',
            'a_20240101_x',
        ]);
        const mosaicRule = server.requests[1].url.searchParams.get('mosaicRule') ?? '';
        expect(JSON.parse(mosaicRule)).toMatchObject({ lockRasterIds: [1, 3] });
    });

    it('names the year in its source', async () => {
        const { source } = await fetchCanopy(['a_20250101_x']);
        expect(source).toBe('USFS tree canopy (2025)');
    });

    it('rejects a catalog without a year', async () => {
        await expect(fetchCanopy(['Ov_L01'])).rejects.toMatchObject({ failure: 'invalid' });
    });

    it('accepts treeless ground', async () => {
        const { raster } = await fetchCanopy(['a_20250101_x'], 0);
        expect(raster.values[0]).toBe(0);
    });

    it('reports a raster of only background as not covered', async () => {
        const request = fetchCanopy(['a_20250101_x'], 255);
        await expect(request).rejects.toMatchObject({ failure: 'notCovered' });
    });
});
