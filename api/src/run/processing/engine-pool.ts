import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@leeside/core/time';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { EngineTask } from './engine.worker';

/** Runs the terrain engine on worker threads, so that requests and heartbeats are not blocked. */
@Injectable()
export class EnginePool implements OnApplicationShutdown {
    private readonly logger = new Logger(EnginePool.name);
    private readonly pool = new Piscina<EngineTask, Uint8Array>({
        minThreads: 0,
        maxThreads: Math.max(1, availableParallelism() - 1),
        idleTimeout: 10 * MINUTE_MS,
    }).on('error', (error) => this.logger.error(error));

    /** Resolves to the run binary. Aborting `signal` terminates the task's thread. */
    async executeTask(task: EngineTask, signal: AbortSignal): Promise<Buffer> {
        const filename = require.resolve('./engine.worker');
        const bytes = await this.pool.run(task, { filename, name: 'executeEngineTask', signal });
        return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    }

    async onApplicationShutdown(): Promise<void> {
        await this.pool.destroy();
    }
}
