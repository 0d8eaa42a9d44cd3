import type { Raster } from '@leeside/core/terrain';
import { MINUTE_MS } from '@leeside/core/time';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Piscina } from 'piscina';
import { readSettings } from '../settings/read-settings';
import type { RunCellDto } from './interfaces/run-cell.dto';
import type * as Engine from './engine.worker';
import { PROCESSING_SETTINGS_SCHEMA } from './processing/processing.settings';

type EngineFunctions = typeof Engine;
type TaskResult<Name extends keyof EngineFunctions> = Awaited<ReturnType<EngineFunctions[Name]>>;

/** A task that exceeds this has its thread terminated. */
const TASK_TIMEOUT_MS = 3 * MINUTE_MS;

/** Runs CPU-bound terrain work on threads, so that requests and heartbeats are not blocked. */
@Injectable()
export class EnginePool implements OnApplicationShutdown {
    private readonly logger = new Logger(EnginePool.name);
    private readonly pool: Piscina<unknown, unknown>;

    constructor(config: ConfigService) {
        const { RUN_THREAD_COUNT } = readSettings(config, PROCESSING_SETTINGS_SCHEMA);
        this.pool = new Piscina({
            minThreads: 0,
            maxThreads: RUN_THREAD_COUNT,
            // A new thread would have to load and compile the engine again.
            idleTimeout: Infinity,
            // Requests go first when cores are scarce. Only Linux lowers a single thread this way.
            niceIncrement: process.platform === 'linux' ? 10 : 0,
            // geotiff imports `web-worker`, which throws on a thread that has no `workerData`.
            workerData: {},
        });
        this.pool.on('error', (error) => this.logger.error(error));
    }

    decodeRaster(task: Engine.RasterTask): Promise<Raster> {
        return this.executeTask('decodeRaster', task);
    }

    async createRunBinary(task: Engine.AnalysisTask): Promise<Buffer> {
        const bytes = await this.executeTask('createRunBinary', task);
        return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    }

    listCells(task: Engine.CellPageTask): Promise<RunCellDto[] | null> {
        return this.executeTask('listCells', task);
    }

    async onApplicationShutdown(): Promise<void> {
        await this.pool.destroy();
    }

    private executeTask<Name extends keyof EngineFunctions>(
        name: Name,
        task: Parameters<EngineFunctions[Name]>[0]
    ): Promise<TaskResult<Name>> {
        const filename = require.resolve('./engine.worker');
        const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
        const result = this.pool.run(task, { filename, name, signal });
        return result as Promise<TaskResult<Name>>;
    }
}
