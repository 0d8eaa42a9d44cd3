import type { GridSpec } from '@leeside/core/geo';
import type { TerrainRasters } from '@leeside/core/terrain';
import { Injectable, Logger } from '@nestjs/common';
import { catchUpstreamError, UpstreamError } from '../upstream/upstream-error';
import { CanopyClient } from './canopy.client';
import { ElevationClient } from './elevation.client';
import { LandCoverClient } from './land-cover.client';
import type { SourcedRaster } from './raster-fetcher';

const CANOPY_FALLBACK_NOTICE =
    'The newest tree cover was unavailable, so this run used the 2021 map.';
const NO_LAND_CLASSES_NOTICE =
    'Land cover was unavailable, so crops, brush and water all count as open ground.';

export interface TerrainData {
    rasters: TerrainRasters;
    sources: string[];
    notices: string[];
}

@Injectable()
export class TerrainService {
    private readonly logger = new Logger(TerrainService.name);

    constructor(
        private readonly elevationClient: ElevationClient,
        private readonly canopyClient: CanopyClient,
        private readonly landCoverClient: LandCoverClient
    ) {}

    /** Rejects with an UpstreamError if elevation or canopy is unavailable. */
    async fetchTerrain(grid: GridSpec): Promise<TerrainData> {
        const [elevation, canopy, landClass] = await Promise.all([
            this.elevationClient.fetchElevation(grid),
            this.fetchCanopy(grid),
            this.fetchOptional(this.landCoverClient.fetchLandClasses(grid)),
        ]);
        const layers = landClass ? [elevation, canopy, landClass] : [elevation, canopy];
        const notices: string[] = [];
        if (canopy.isFallback) notices.push(CANOPY_FALLBACK_NOTICE);
        if (!landClass) notices.push(NO_LAND_CLASSES_NOTICE);
        return {
            rasters: {
                elevation: elevation.raster,
                canopy: canopy.raster,
                landClass: landClass?.raster ?? null,
            },
            sources: [...new Set(layers.map(({ source }) => source))],
            notices,
        };
    }

    private async fetchCanopy(grid: GridSpec): Promise<SourcedRaster & { isFallback: boolean }> {
        const newest = await catchUpstreamError(this.canopyClient.fetchCanopy(grid));
        if (!(newest instanceof UpstreamError)) return { ...newest, isFallback: false };
        this.logger.warn(newest.message);
        const fallback = await this.fetchOptional(this.landCoverClient.fetchCanopy(grid));
        if (!fallback) throw newest;
        return { ...fallback, isFallback: true };
    }

    private async fetchOptional(request: Promise<SourcedRaster>): Promise<SourcedRaster | null> {
        const result = await catchUpstreamError(request);
        if (!(result instanceof UpstreamError)) return result;
        this.logger.warn(result.message);
        return null;
    }
}
