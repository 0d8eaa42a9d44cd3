import { type Bounds, CELL_SIZE_M, expandBounds } from '@leeside/core/geo';
import { RASTER_VALUE_RANGES, type ValueRange } from '@leeside/core/terrain';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { UpstreamClient } from '../upstream/upstream-client';
import { type ProviderSettings, readUpstreamSettings } from '../upstream/upstream.settings';
import { RasterFetcher, type SourcedRaster } from './raster-fetcher';

const DEFAULT_SETTINGS: ProviderSettings = {
    url: 'https://www.mrlc.gov/geoserver/ows',
    name: 'MRLC land cover (2021)',
    timeoutMs: 30_000,
};

const LAND_CLASS_COVERAGE_ID = 'mrlc_download__NLCD_2021_Land_Cover_L48';
const CANOPY_COVERAGE_ID = 'mrlc_download__nlcd_tcc_conus_2021_v2021-4';
const EPSG_4326 = 'http://www.opengis.net/def/crs/EPSG/0/4326';
/** The server reprojects from Albers and snaps to its own pixels, which can trim the edges. */
const MARGIN_M = 3 * CELL_SIZE_M;

/** Reads National Land Cover Database layers from MRLC's Web Coverage Service 2.0.1. */
@Injectable()
export class LandCoverClient {
    private readonly client: UpstreamClient;

    constructor(
        configService: ConfigService,
        private readonly fetcher: RasterFetcher
    ) {
        const settings = readUpstreamSettings(configService, 'LAND_COVER', DEFAULT_SETTINGS);
        this.client = new UpstreamClient('land cover', settings);
    }

    fetchLandClasses(bounds: Bounds): Promise<SourcedRaster> {
        return this.fetchCoverage(LAND_CLASS_COVERAGE_ID, bounds, RASTER_VALUE_RANGES.landClass);
    }

    fetchCanopy(bounds: Bounds): Promise<SourcedRaster> {
        return this.fetchCoverage(CANOPY_COVERAGE_ID, bounds, RASTER_VALUE_RANGES.canopy);
    }

    private async fetchCoverage(
        coverageId: string,
        bounds: Bounds,
        range: ValueRange
    ): Promise<SourcedRaster> {
        const { west, south, east, north } = expandBounds(bounds, MARGIN_M);
        const params = new URLSearchParams([
            ['service', 'WCS'],
            ['version', '2.0.1'],
            ['request', 'GetCoverage'],
            ['coverageid', coverageId],
            ['format', 'image/geotiff'],
            ['subset', `Long(${west.toFixed(6)},${east.toFixed(6)})`],
            ['subset', `Lat(${south.toFixed(6)},${north.toFixed(6)})`],
            ['subsettingCrs', EPSG_4326],
            ['outputCrs', EPSG_4326],
        ]);
        const raster = await this.fetcher.fetchRaster(
            this.client,
            { path: '', params },
            bounds,
            range
        );
        return { raster, source: this.client.settings.name };
    }
}
