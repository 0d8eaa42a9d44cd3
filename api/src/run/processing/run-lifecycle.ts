import type { RunStatus } from '@leeside/core/model';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Raw } from 'typeorm';
import { RunChargeEntity } from '../interfaces/run-charge.entity';
import { RunTerrainEntity } from '../interfaces/run-terrain.entity';
import { RunEntity } from '../interfaces/run.entity';
import { MAX_ATTEMPT_COUNT, RunQueue } from '../run-queue';

/** The previous binary stays for a phone that synced just before the newest run finished. */
const KEPT_TERRAIN_COUNT = 2;
const INTERRUPTED_REASON = 'Scouting could not be finished on our server. Try again.';
const QUEUE_TIMEOUT_REASON = 'Our server was too busy to start scouting. Try again later.';

/** A worker's claim on a run. It lapses when the run is requeued, finished or deleted. */
export type RunClaim = Pick<RunEntity, 'id' | 'propertyId' | 'attempt'>;

export type RunProgress = Partial<Pick<RunEntity, 'stage' | 'inputsDigest' | 'weatherSnapshot'>>;

export interface RunResult extends Pick<RunEntity, 'notices' | 'sources'> {
    bytes: Buffer;
}

type RunChanges = Partial<Omit<RunEntity, 'lastActiveAt' | 'finishedAt'>>;

/** The state transitions of a run. Each is one transaction, and none applies to a lapsed claim. */
@Injectable()
export class RunLifecycle {
    constructor(
        private readonly dataSource: DataSource,
        private readonly queue: RunQueue
    ) {}

    claimNextRun(): Promise<RunClaim | null> {
        return this.dataSource.transaction(async (manager) => {
            for (;;) {
                const id = await this.queue.fetchJob(manager);
                if (!id) return null;
                const [claims] = await manager.query<[RunClaim[], number]>(
                    `UPDATE runs
                     SET "status" = 'running', "stage" = 'weather', "attempt" = "attempt" + 1,
                         "lastActiveAt" = now()
                     WHERE "id" = $1 AND "status" IN ('queued', 'running')
                     RETURNING "id", "propertyId", "attempt"`,
                    [id]
                );
                if (claims.length > 0) return claims[0];
                // The run was deleted with its property.
                await this.queue.deleteJob(manager, id);
            }
        });
    }

    /** Records a heartbeat and any `progress`. Returns false if `claim` has lapsed. */
    reportProgress(claim: RunClaim, progress: RunProgress = {}): Promise<boolean> {
        return updateRun(this.dataSource.manager, claim, 'running', progress);
    }

    async completeRun(claim: RunClaim, { bytes, ...result }: RunResult): Promise<void> {
        await this.dataSource.transaction(async (manager) => {
            const changes: RunChanges = { ...result, status: 'done', stage: null };
            if (!(await updateRun(manager, claim, 'running', changes))) return;
            await manager.insert(RunTerrainEntity, { runId: claim.id, bytes });
            await manager.query(
                `DELETE FROM run_terrains WHERE "runId" IN (
                     SELECT "id" FROM runs WHERE "propertyId" = $1 AND "status" = 'done'
                     ORDER BY "startedAt" DESC OFFSET $2
                 )`,
                [claim.propertyId, KEPT_TERRAIN_COUNT]
            );
            await this.queue.deleteJob(manager, claim.id);
        });
    }

    /** Fails the run and refunds it. `failureReason` is display text. */
    async failRun(
        claim: RunClaim,
        failureReason: string,
        expectedStatus: RunStatus = 'running'
    ): Promise<void> {
        await this.dataSource.transaction(async (manager) => {
            const changes: RunChanges = { status: 'failed', stage: null, failureReason };
            if (!(await updateRun(manager, claim, expectedStatus, changes))) return;
            await manager.delete(RunChargeEntity, { runId: claim.id });
            await this.queue.deleteJob(manager, claim.id);
        });
    }

    /** Requeues an interrupted run, or fails it after its last attempt. */
    async releaseRun(claim: RunClaim): Promise<void> {
        if (claim.attempt >= MAX_ATTEMPT_COUNT) return this.failRun(claim, INTERRUPTED_REASON);
        await this.dataSource.transaction(async (manager) => {
            if (await updateRun(manager, claim, 'running', { status: 'queued', stage: null })) {
                await this.queue.retryJob(manager, claim.id);
            }
        });
    }

    /** Releases the runs whose worker has sent no heartbeat for `timeoutMs`. */
    async releaseAbandonedRuns(timeoutMs: number): Promise<void> {
        for (const claim of await this.listInactiveRuns('running', timeoutMs)) {
            await this.releaseRun(claim);
        }
    }

    /** Fails the runs that no worker has claimed within `timeoutMs`. */
    async failUnclaimedRuns(timeoutMs: number): Promise<void> {
        for (const claim of await this.listInactiveRuns('queued', timeoutMs)) {
            await this.failRun(claim, QUEUE_TIMEOUT_REASON, 'queued');
        }
    }

    private listInactiveRuns(status: RunStatus, timeoutMs: number): Promise<RunClaim[]> {
        const lastActiveAt = Raw(
            (column) => `${column} < now() - :timeoutMs * interval '1 millisecond'`,
            { timeoutMs }
        );
        return this.dataSource.manager.find(RunEntity, {
            select: { id: true, propertyId: true, attempt: true },
            where: { status, lastActiveAt },
        });
    }
}

/** Returns false, and changes nothing, unless the run has `status` and the claim's attempt. */
async function updateRun(
    manager: EntityManager,
    { id, attempt }: RunClaim,
    status: RunStatus,
    changes: RunChanges
): Promise<boolean> {
    const isFinished = changes.status === 'done' || changes.status === 'failed';
    const { affected } = await manager.update(
        RunEntity,
        { id, attempt, status },
        { ...changes, lastActiveAt: () => 'now()', finishedAt: isFinished ? () => 'now()' : null }
    );
    return affected === 1;
}
