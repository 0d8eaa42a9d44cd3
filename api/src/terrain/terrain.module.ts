import { Module } from '@nestjs/common';
import { CanopyClient } from './canopy.client';
import { ElevationClient } from './elevation.client';
import { LandCoverClient } from './land-cover.client';
import { TerrainService } from './terrain.service';

@Module({
    providers: [TerrainService, ElevationClient, CanopyClient, LandCoverClient],
    exports: [TerrainService],
})
export class TerrainModule {}
