import { setTimeout as sleep } from 'node:timers/promises';
import {
    Injectable,
    Logger,
    type OnApplicationBootstrap,
    type OnModuleDestroy,
} from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PollingLoop } from '../../polling/polling-loop';
import { readSettings } from '../../settings/read-settings';
import { UpstreamError } from '../../upstream/upstream-error';
import { PROCESSING_SETTINGS_SCHEMA, type ProcessingSettings } from './processing.settings';
import { RunExecutor } from './run-executor';
import { type RunClaim, RunLifecycle } from './run-lifecycle';

const CLAIM_INTERVAL_MS = 500;
const HEARTBEATS_PER_TIMEOUT = 4;

/** Executes queued runs, sends their heartbeats, and recovers the runs of workers that died. */
@Injectable()
export class RunWorker implements OnApplicationBootstrap, OnModuleDestroy {
    private readonly logger = new Logger(RunWorker.name);
    private readonly settings: ProcessingSettings;
    private readonly executionsByClaim = new Map<RunClaim, Promise<void>>();
    private readonly claimLoop: PollingLoop;
    private readonly heartbeatLoop: PollingLoop;

    constructor(
        configService: ConfigService,
        private readonly lifecycle: RunLifecycle,
        private readonly executor: RunExecutor
    ) {
        this.settings = readSettings(configService, PROCESSING_SETTINGS_SCHEMA);
        this.claimLoop = new PollingLoop(CLAIM_INTERVAL_MS, () => this.claimRuns(), this.logError);
        this.heartbeatLoop = new PollingLoop(
            this.settings.RUN_HEARTBEAT_TIMEOUT_MS / HEARTBEATS_PER_TIMEOUT,
            () => this.superviseRuns(),
            this.logError
        );
    }

    onApplicationBootstrap(): void {
        this.claimLoop.start();
        this.heartbeatLoop.start();
    }

    /** Nest calls this hook before it closes the database connections. */
    async onModuleDestroy(): Promise<void> {
        await this.claimLoop.stop();
        await Promise.race([
            Promise.all(this.executionsByClaim.values()),
            sleep(this.settings.RUN_SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
        ]);
        await this.heartbeatLoop.stop();
        for (const claim of this.executionsByClaim.keys()) {
            await this.lifecycle.releaseRun(claim).catch(this.logError);
        }
    }

    /** Starts a run that this process has just enqueued without waiting for the next poll. */
    checkQueue(): void {
        this.claimLoop.requestPoll();
    }

    private async claimRuns(): Promise<void> {
        while (this.executionsByClaim.size < this.settings.RUN_CONCURRENCY) {
            const claim = await this.lifecycle.claimNextRun();
            if (!claim) return;
            const execution = this.processRun(claim)
                .catch(this.logError)
                .finally(() => {
                    this.executionsByClaim.delete(claim);
                    this.checkQueue();
                });
            this.executionsByClaim.set(claim, execution);
        }
    }

    /** If even the failure cannot be recorded, heartbeats end and the run is recovered later. */
    private async processRun(claim: RunClaim): Promise<void> {
        try {
            await this.executor.executeRun(claim);
        } catch (error) {
            if (error instanceof UpstreamError) {
                this.logger.warn(`Run ${claim.id} failed. ${error.message}`);
                await this.lifecycle.failRun(claim, error.reason);
            } else {
                this.logger.warn(`Attempt ${claim.attempt} of run ${claim.id} was interrupted.`);
                this.logError(error);
                await this.lifecycle.releaseRun(claim);
            }
        }
    }

    private async superviseRuns(): Promise<void> {
        for (const claim of this.executionsByClaim.keys()) {
            await this.lifecycle.reportProgress(claim);
        }
        await this.lifecycle.releaseAbandonedRuns(this.settings.RUN_HEARTBEAT_TIMEOUT_MS);
        await this.lifecycle.failUnclaimedRuns(this.settings.RUN_QUEUE_TIMEOUT_MS);
    }

    private readonly logError = (error: unknown): void => this.logger.error(error);
}
