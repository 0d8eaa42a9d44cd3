import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';
import { runWithSchemaLock } from '../database/schema-lock';

const QUEUE_NAME = 'scouting-run';
export const MAX_ATTEMPT_COUNT = 3;

/** Makes pg-boss execute a call in the transaction of `manager`. */
function useTransaction({ queryRunner }: EntityManager): PgBoss.ConnectionOptions {
    if (!queryRunner) throw new Error('RunQueue requires the EntityManager of a transaction.');
    return {
        db: {
            executeSql: async (text, values) => {
                const { records } = await queryRunner.query(text, values, true);
                return { rows: records };
            },
        },
    };
}

/**
 * The pg-boss queue, with one job per run. Every method joins the caller's transaction, so a job
 * and its run change state together. `PgBoss.work` is not used because it settles jobs outside
 * that transaction, and leaves the rejection unhandled if the database is unreachable.
 */
@Injectable()
export class RunQueue implements OnModuleInit, OnApplicationShutdown {
    private readonly boss: PgBoss;
    private readonly logger = new Logger(RunQueue.name);

    constructor(
        configService: ConfigService,
        private readonly dataSource: DataSource
    ) {
        this.boss = new PgBoss({
            connectionString: configService.getOrThrow<string>('DATABASE_URL'),
            // pg-boss uses its own pool only for its schema and its maintenance.
            max: 1,
            schedule: false,
        });
        this.boss.on('error', (error) => this.logger.error(`pg-boss: ${error.message}`));
    }

    async onModuleInit(): Promise<void> {
        // `createQueue` deadlocks when processes that start together create the same queue.
        await runWithSchemaLock(this.dataSource, async () => {
            await this.boss.start();
            await this.boss.createQueue(QUEUE_NAME);
        });
    }

    async onApplicationShutdown(): Promise<void> {
        await this.boss.stop({ graceful: false });
    }

    /** Jobs are fetched by descending `priority`, then by age. */
    async addJob(manager: EntityManager, runId: string, priority: number): Promise<void> {
        const options = { id: runId, priority, retryLimit: MAX_ATTEMPT_COUNT - 1 };
        await this.boss.send(QUEUE_NAME, {}, { ...options, ...useTransaction(manager) });
    }

    /** Marks the next job as active, and returns its run's id. */
    async fetchJob(manager: EntityManager): Promise<string | null> {
        const jobs = await this.boss.fetch(QUEUE_NAME, useTransaction(manager));
        return jobs.at(0)?.id ?? null;
    }

    /** Fails the active job, which pg-boss then offers again. */
    async retryJob(manager: EntityManager, runId: string): Promise<void> {
        await this.boss.fail(QUEUE_NAME, runId, {}, useTransaction(manager));
    }

    /** The run's row records the outcome, so a finished job is not kept. */
    async deleteJob(manager: EntityManager, runId: string): Promise<void> {
        await this.boss.deleteJob(QUEUE_NAME, runId, useTransaction(manager));
    }
}
