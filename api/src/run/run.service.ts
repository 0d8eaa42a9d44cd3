import { randomUUID } from 'node:crypto';
import type { RunUsage } from '@leeside/core/model';
import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { AccessService } from '../access/access.service';
import { EntitlementService } from '../entitlement/entitlement.service';
import { RecordNotFoundException } from '../record/record.exceptions';
import { TombstoneEntity } from '../write/interfaces/tombstone.entity';
import type { WriteContext } from '../write/write-context';
import { WriteService } from '../write/write.service';
import { RunChargeEntity } from './interfaces/run-charge.entity';
import { RunTerrainEntity } from './interfaces/run-terrain.entity';
import { RunDto, RunSummaryDto } from './interfaces/run.dto';
import { RunEntity } from './interfaces/run.entity';
import { RunWorker } from './processing/run-worker';
import { RunQueue } from './run-queue';

@Injectable()
export class RunService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly accessService: AccessService,
        private readonly entitlementService: EntitlementService,
        private readonly writeService: WriteService,
        private readonly queue: RunQueue,
        private readonly worker: RunWorker
    ) {}

    /** Stores, charges and enqueues a run in one transaction. A repeated `id` returns its run. */
    async startRun(
        context: WriteContext,
        propertyId: string,
        id: string = randomUUID()
    ): Promise<RunDto> {
        const { userId } = context;
        const run = await this.writeService.execute(context, {
            apply: async (manager) => {
                await this.accessService.authorizeWrite(manager, userId, propertyId, 'contribute');
                const isRepeat =
                    (await manager.existsBy(RunEntity, { id })) ||
                    (await manager.existsBy(TombstoneEntity, { tableName: 'runs', id }));
                if (!isRepeat) await this.insertRun(manager, { id, propertyId, userId });
                return this.getRun(userId, id, manager);
            },
            replay: (manager, runId) => this.getRun(userId, runId, manager),
        });
        this.worker.checkQueue();
        return run;
    }

    async getRun(userId: string, id: string, manager = this.dataSource.manager): Promise<RunDto> {
        const run = await manager.findOneBy(RunEntity, { id });
        if (!run) throw new RecordNotFoundException('scouting run');
        await this.accessService.authorize(manager, userId, run.propertyId, 'read');
        return new RunDto(run);
    }

    /** Returns the binary of a run that `getRun` has authorized. */
    async getTerrainBytes(run: RunDto): Promise<Buffer> {
        const terrain = await this.dataSource.manager.findOneBy(RunTerrainEntity, {
            runId: run.id,
        });
        if (terrain) return terrain.bytes;
        throw new NotFoundException(
            run.status === 'done'
                ? 'A newer scouting run has replaced these results.'
                : 'That scouting run has no results.'
        );
    }

    /** Lists the newest run and the newest `done` run of each property, in one query. */
    async listLatestRuns(manager: EntityManager, propertyIds: string[]): Promise<RunSummaryDto[]> {
        const runs = await manager.query<RunEntity[]>(
            `SELECT "id", "propertyId", "userId", "status", "stage", "startedAt", "finishedAt",
                    "failureReason", "notices", "sources", "inputsDigest"
             FROM unnest($1::uuid[]) AS property_id
             CROSS JOIN LATERAL (
                 (SELECT "id" FROM runs WHERE "propertyId" = property_id
                  ORDER BY "startedAt" DESC LIMIT 1)
                 UNION
                 (SELECT "id" FROM runs WHERE "propertyId" = property_id AND "status" = 'done'
                  ORDER BY "startedAt" DESC LIMIT 1)
             ) AS latest
             JOIN runs USING ("id")
             ORDER BY "startedAt" DESC, "id"`,
            [propertyIds]
        );
        return runs.map((run) => new RunSummaryDto(run));
    }

    async getRunUsage(manager: EntityManager, userId: string): Promise<RunUsage> {
        const month = new Date().toISOString().slice(0, 'YYYY-MM'.length);
        return { month, runCount: await manager.countBy(RunChargeEntity, { userId, month }) };
    }

    /** The caller has locked the user's row, so the count cannot grow before the insert. */
    private async insertRun(
        manager: EntityManager,
        run: { id: string; propertyId: string; userId: string }
    ): Promise<void> {
        const { id, userId } = run;
        const { month, runCount } = await this.getRunUsage(manager, userId);
        await this.entitlementService.assertWithinLimit(manager, userId, 'runs', runCount);
        const status = In(['queued', 'running']);
        const unfinishedCount = await manager.countBy(RunEntity, { userId, status });
        await manager.insert(RunEntity, run);
        await manager.insert(RunChargeEntity, { runId: id, userId, month });
        // One user's backlog must not delay another user's first run.
        await this.queue.addJob(manager, id, -unfinishedCount);
    }
}
