import type { GridSpec } from '@leeside/core/geo';
import { RASTER_VALUE_RANGES } from '@leeside/core/terrain';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import Joi from 'joi';
import { createJsonFormat, UpstreamClient } from '../upstream/upstream-client';
import { type ProviderSettings, readUpstreamSettings } from '../upstream/upstream.settings';
import { createExportImageRequest } from './export-image-request';
import { RasterFetcher, type SourcedRaster } from './raster-fetcher';

const DEFAULT_SETTINGS: ProviderSettings = {
    url: 'https://imagery.geoplatform.gov/iipp/rest/services/Vegetation/USFS_EDW_NLCD_TCC_CONUS/ImageServer',
    name: 'USFS tree canopy',
    timeoutMs: 30_000,
};

interface Catalog {
    features: { attributes: { objectid: number; name: string } }[];
}

const CATALOG_FORMAT = createJsonFormat(
    Joi.object<Catalog>({
        features: Joi.array().items(
            Joi.object({
                attributes: Joi.object({ objectid: Joi.number().integer(), name: Joi.string() }),
            })
        ),
    })
);

const YEAR_PATTERN = /_(\d{4})0101_/;

/** Reads percent tree canopy from the US Forest Service image service. */
@Injectable()
export class CanopyClient {
    private readonly client: UpstreamClient;

    constructor(
        configService: ConfigService,
        private readonly fetcher: RasterFetcher
    ) {
        const settings = readUpstreamSettings(configService, 'CANOPY', DEFAULT_SETTINGS);
        this.client = new UpstreamClient('tree cover', settings);
    }

    async fetchCanopy(grid: GridSpec): Promise<SourcedRaster> {
        const { year, rasterIds } = await this.fetchNewestEdition();
        const request = createExportImageRequest(grid, {
            pixelType: 'U8',
            interpolation: 'RSP_NearestNeighbor',
            mosaicRule: JSON.stringify({
                mosaicMethod: 'esriMosaicLockRaster',
                lockRasterIds: rasterIds,
            }),
        });
        const raster = await this.fetcher.fetchRaster(
            this.client,
            request,
            grid,
            RASTER_VALUE_RANGES.canopy
        );
        return { raster, source: `${this.client.settings.name} (${year})` };
    }

    /** The service holds every year, and which one it returns by default is unspecified. */
    private async fetchNewestEdition(): Promise<{ year: number; rasterIds: number[] }> {
        const params = new URLSearchParams({
            where: '1=1',
            outFields: 'objectid,name',
            returnGeometry: 'false',
            f: 'json',
        });
        const catalog = await this.client.get({ path: '/query', params }, CATALOG_FORMAT);
        const rasters = catalog.features.flatMap(({ attributes }) => {
            const match = YEAR_PATTERN.exec(attributes.name);
            return match ? [{ id: attributes.objectid, year: Number(match[1]) }] : [];
        });
        if (rasters.length === 0) {
            throw this.client.createError('invalid', 'No raster name in the catalog has a year.');
        }
        const year = Math.max(...rasters.map((raster) => raster.year));
        const rasterIds = rasters.filter((raster) => raster.year === year).map(({ id }) => id);
        return { year, rasterIds };
    }
}
