import { createGridSpec } from '@leeside/core/geo';
import { computeInputsDigest } from '@leeside/core/run';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { FeatureEntity } from '../../feature/interfaces/feature.entity';
import { PropertyEntity } from '../../property/interfaces/property.entity';
import { TerrainService } from '../../terrain/terrain.service';
import { WeatherService } from '../../weather/weather.service';
import { EnginePool } from '../engine-pool';
import { type RunClaim, RunLifecycle } from './run-lifecycle';

const NO_OBSERVATIONS_NOTICE =
    'Recent temperatures were unavailable, so scores may miss a cold front that just passed.';

@Injectable()
export class RunExecutor {
    constructor(
        private readonly dataSource: DataSource,
        private readonly lifecycle: RunLifecycle,
        private readonly weatherService: WeatherService,
        private readonly terrainService: TerrainService,
        private readonly enginePool: EnginePool
    ) {}

    /** Takes a claimed run through its stages to `done`. Returns early if `claim` lapses. */
    async executeRun(claim: RunClaim): Promise<void> {
        const { manager } = this.dataSource;
        const property = await manager.findOneBy(PropertyEntity, { id: claim.propertyId });
        if (!property) return;
        const { boundary } = property;
        const featureRows = await manager.find(FeatureEntity, {
            where: { propertyId: property.id },
            order: { id: 'ASC' },
        });
        const features = featureRows.map(({ kind, name, geometry }) => ({ kind, name, geometry }));
        const inputsDigest = computeInputsDigest(boundary, features);

        const weatherSnapshot = await this.weatherService.getFreshForecast(boundary);
        const progress = { stage: 'terrain', inputsDigest, weatherSnapshot } as const;
        if (!(await this.lifecycle.reportProgress(claim, progress))) return;

        const spec = createGridSpec(boundary);
        const { rasters, sources, notices } = await this.terrainService.fetchTerrain(spec);
        if (!(await this.lifecycle.reportProgress(claim, { stage: 'models' }))) return;

        const bytes = await this.enginePool.createRunBinary({ spec, rasters, boundary, features });
        await this.lifecycle.completeRun(claim, {
            bytes,
            sources: [...new Set([...sources, weatherSnapshot.source])],
            notices: weatherSnapshot.hasObservations
                ? notices
                : [...notices, NO_OBSERVATIONS_NOTICE],
        });
    }
}
