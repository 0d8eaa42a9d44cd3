import { HOUR_MS } from '@leeside/core/time';
import { type RunClaim, RunLifecycle } from '../../src/run/processing/run-lifecycle';
import { MAX_ATTEMPT_COUNT } from '../../src/run/run-queue';
import { setUpServer } from '../support/fixtures';
import {
    createFarm,
    type Farm,
    getRun,
    getRunCount,
    startRun,
    startScoutingApi,
} from '../support/scouting';

const RESULT = { bytes: Buffer.from('binary'), sources: [], notices: [] };

const api = setUpServer(() => startScoutingApi({ RUN_CONCURRENCY: '0' }));
let lifecycle: RunLifecycle;
let farm: Farm;
let runId: string;

beforeAll(async () => {
    lifecycle = api.app.get(RunLifecycle);
});
beforeEach(async () => {
    await api.dataSource.query('DELETE FROM runs');
    farm = await createFarm(api);
    runId = (await startRun(farm.owner, farm.property.id)).id;
});

async function claimRun(): Promise<RunClaim> {
    const claim = await lifecycle.claimNextRun();
    if (!claim) throw new Error('The queue is empty.');
    return claim;
}

async function getOutcome() {
    const { status } = await getRun(farm.owner, runId);
    return { status, runCount: await getRunCount(farm.owner) };
}

describe('RunLifecycle', () => {
    it('gives a run to only one of several workers', async () => {
        const claims = await Promise.all([1, 2, 3, 4].map(() => lifecycle.claimNextRun()));
        expect(claims.filter(Boolean)).toMatchObject([{ id: runId }]);
    });

    it("claims a user's first run ahead of another user's backlog", async () => {
        await startRun(farm.owner, farm.property.id);
        const other = await createFarm(api);
        const otherRun = await startRun(other.owner, other.property.id);
        expect([(await claimRun()).id, (await claimRun()).id]).toEqual([runId, otherRun.id]);
    });

    it('skips the run of a deleted property', async () => {
        await farm.owner.http.delete(`/properties/${farm.property.id}`).expect(204);
        await expect(lifecycle.claimNextRun()).resolves.toBeNull();
    });

    it('discards the result for a property that was deleted during the run', async () => {
        const claim = await claimRun();
        await farm.owner.http.delete(`/properties/${farm.property.id}`).expect(204);
        await lifecycle.completeRun(claim, RESULT);
        await expect(api.dataSource.query('SELECT FROM run_terrains')).resolves.toEqual([]);
    });

    it('leaves a run with a recent heartbeat to its worker', async () => {
        const claim = await claimRun();
        await api.dataSource.query(`UPDATE runs SET "lastActiveAt" = now() - interval '2 hours'`);
        await lifecycle.reportProgress(claim);
        await lifecycle.releaseAbandonedRuns(HOUR_MS);
        await expect(getOutcome()).resolves.toEqual({ status: 'running', runCount: 1 });
    });

    it('ignores a worker whose run has been claimed again', async () => {
        const lapsedClaim = await claimRun();
        await lifecycle.releaseAbandonedRuns(0);
        await claimRun();
        await lifecycle.failRun(lapsedClaim, 'Too late.');
        await expect(getOutcome()).resolves.toEqual({ status: 'running', runCount: 1 });
    });

    it('does not refund a run that is done', async () => {
        const claim = await claimRun();
        await lifecycle.completeRun(claim, RESULT);
        await lifecycle.failRun(claim, 'Too late.');
        await expect(getOutcome()).resolves.toEqual({ status: 'done', runCount: 1 });
    });

    it('fails and refunds a run that loses its worker on every attempt', async () => {
        for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
            await claimRun();
            await lifecycle.releaseAbandonedRuns(0);
        }
        await expect(getOutcome()).resolves.toEqual({ status: 'failed', runCount: 0 });
    });

    it('fails and refunds a run that no worker claims', async () => {
        await lifecycle.failUnclaimedRuns(0);
        await expect(getOutcome()).resolves.toEqual({ status: 'failed', runCount: 0 });
    });
});
