import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FeatureEntity } from '../../feature/interfaces/feature.entity';
import { PropertyEntity } from '../../property/interfaces/property.entity';
import { TerrainModule } from '../../terrain/terrain.module';
import { WeatherModule } from '../../weather/weather.module';
import { RunChargeEntity } from '../interfaces/run-charge.entity';
import { RunTerrainEntity } from '../interfaces/run-terrain.entity';
import { RunEntity } from '../interfaces/run.entity';
import { RunQueue } from '../run-queue';
import { EngineModule } from '../engine.module';
import { RunExecutor } from './run-executor';
import { RunLifecycle } from './run-lifecycle';
import { RunWorker } from './run-worker';

/** Executes runs. Both the API and the worker process import it. */
@Module({
    imports: [
        TypeOrmModule.forFeature([
            RunEntity,
            RunTerrainEntity,
            RunChargeEntity,
            PropertyEntity,
            FeatureEntity,
        ]),
        EngineModule,
        TerrainModule,
        WeatherModule,
    ],
    providers: [RunQueue, RunLifecycle, RunExecutor, RunWorker],
    exports: [RunQueue, RunWorker, EngineModule],
})
export class RunProcessingModule {}
