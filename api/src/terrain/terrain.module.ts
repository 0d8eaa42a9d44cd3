import { Module } from '@nestjs/common';
import { EngineModule } from '../run/engine.module';
import { CanopyClient } from './canopy.client';
import { ElevationClient } from './elevation.client';
import { LandCoverClient } from './land-cover.client';
import { RasterFetcher } from './raster-fetcher';
import { TerrainService } from './terrain.service';

@Module({
    imports: [EngineModule],
    providers: [TerrainService, RasterFetcher, ElevationClient, CanopyClient, LandCoverClient],
    exports: [TerrainService],
})
export class TerrainModule {}
