import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@leeside/core/time';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { RunCellDto } from './interfaces/run-cell.dto';
import type * as Engine from './engine.worker';

type EngineFunctions = typeof Engine;

/** A task that exceeds this has its thread terminated. */
const TASK_TIMEOUT_MS = 3 * MINUTE_MS;

/** Runs the terrain engine on worker threads, so that requests and heartbeats are not blocked. */
@Injectable()
export class EnginePool implements OnApplicationShutdown {
    private readonly logger = new Logger(EnginePool.name);
    private readonly pool = new Piscina<unknown, unknown>({
        minThreads: 0,
        maxThreads: Math.max(1, availableParallelism() - 1),
        idleTimeout: 10 * MINUTE_MS,
    }).on('error', (error) => this.logger.error(error));

    async createRunBinary(task: Engine.AnalysisTask): Promise<Buffer> {
        const bytes = await this.executeTask('createRunBinary', task);
        return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    }

    listCells(task: Engine.CellPageTask): Promise<RunCellDto[]> {
        return this.executeTask('listCells', task);
    }

    async onApplicationShutdown(): Promise<void> {
        await this.pool.destroy();
    }

    private executeTask<Name extends keyof EngineFunctions>(
        name: Name,
        task: Parameters<EngineFunctions[Name]>[0]
    ): Promise<ReturnType<EngineFunctions[Name]>> {
        const filename = require.resolve('./engine.worker');
        const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
        const result = this.pool.run(task, { filename, name, signal });
        return result as Promise<ReturnType<EngineFunctions[Name]>>;
    }
}
