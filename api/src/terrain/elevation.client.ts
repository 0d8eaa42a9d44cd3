import type { GridSpec } from '@leeside/core/geo';
import { RASTER_VALUE_RANGES } from '@leeside/core/terrain';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { UpstreamClient } from '../upstream/upstream-client';
import { type ProviderSettings, readUpstreamSettings } from '../upstream/upstream.settings';
import { createExportImageRequest } from './export-image-request';
import { RasterFetcher, type SourcedRaster } from './raster-fetcher';

const DEFAULT_SETTINGS: ProviderSettings = {
    url: 'https://elevation.nationalmap.gov/arcgis/rest/services/3DEPElevation/ImageServer',
    name: 'USGS 3DEP elevation',
    timeoutMs: 45_000,
};

/** Reads bare-earth elevation in meters from the USGS 3DEP image service. */
@Injectable()
export class ElevationClient {
    private readonly client: UpstreamClient;

    constructor(
        configService: ConfigService,
        private readonly fetcher: RasterFetcher
    ) {
        const settings = readUpstreamSettings(configService, 'ELEVATION', DEFAULT_SETTINGS);
        this.client = new UpstreamClient('elevation', settings);
    }

    async fetchElevation(grid: GridSpec): Promise<SourcedRaster> {
        const request = createExportImageRequest(grid, {
            pixelType: 'F32',
            noData: '-9999',
            interpolation: 'RSP_BilinearInterpolation',
        });
        const raster = await this.fetcher.fetchRaster(
            this.client,
            request,
            grid,
            RASTER_VALUE_RANGES.elevation
        );
        return { raster, source: this.client.settings.name };
    }
}
