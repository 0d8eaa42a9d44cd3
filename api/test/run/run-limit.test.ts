import { randomUUID } from 'node:crypto';
import { FREE_LIMITS } from '@leeside/core/limits';
import type { Property } from '@leeside/core/model';
import { RunQueue } from '../../src/run/run-queue';
import { setUpServer } from '../support/fixtures';
import { createMember, createProperty, getSnapshot, grantPro } from '../support/records';
import { createFarm, getRunCount, postRun, startRun, startScoutingApi } from '../support/scouting';
import type { TestUser } from '../support/test-api';

const api = setUpServer(() => startScoutingApi({ RUN_CONCURRENCY: '0', LOG_LEVEL: 'silent' }));
let owner: TestUser;
let property: Property;

beforeEach(async () => {
    ({ owner, property } = await createFarm(api));
});

async function startRuns(count: number): Promise<void> {
    await Promise.all(Array.from({ length: count }, () => startRun(owner, property.id)));
}

describe('the monthly run limit', () => {
    it('counts a run as soon as it is queued', async () => {
        await expect(startRun(owner, property.id)).resolves.toMatchObject({ status: 'queued' });
        await expect(getRunCount(owner)).resolves.toBe(1);
    });

    it('refuses a free user the sixth run', async () => {
        await startRuns(FREE_LIMITS.runs);
        const { body } = await postRun(owner, property.id).expect(402);
        expect(body.limit).toBe('runs');
    });

    it('starts one of ten parallel requests when four runs are used', async () => {
        await startRuns(4);
        const responses = await Promise.all(
            Array.from({ length: 10 }, () => postRun(owner, property.id))
        );
        expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(402)]);
    });

    it('does not apply to a Pro user', async () => {
        await grantPro(api, owner);
        await startRuns(FREE_LIMITS.runs);
        await postRun(owner, property.id).expect(201);
    });

    it('does not count an earlier month', async () => {
        await startRuns(FREE_LIMITS.runs);
        await api.dataSource.query(`UPDATE run_charges SET "month" = '2020-01'`);
        await postRun(owner, property.id).expect(201);
    });

    it('is not refunded by deleting the property', async () => {
        await startRuns(FREE_LIMITS.runs);
        await owner.http.delete(`/properties/${property.id}`).expect(204);
        await postRun(owner, (await createProperty(owner)).id).expect(402);
    });

    it('charges the member who starts a run, not the owner', async () => {
        const member = await createMember(api, property);
        await startRun(member, property.id);
        expect([await getRunCount(member), await getRunCount(owner)]).toEqual([1, 0]);
    });
});

describe('starting a run', () => {
    it('charges once for parallel requests with one id', async () => {
        const id = randomUUID();
        await Promise.all(
            [1, 2, 3].map(() => postRun(owner, property.id).send({ id }).expect(201))
        );
        await expect(getRunCount(owner)).resolves.toBe(1);
    });

    it('charges once for a repeated Idempotency-Key', async () => {
        await postRun(owner, property.id).set('Idempotency-Key', 'key').expect(201);
        await postRun(owner, property.id).set('Idempotency-Key', 'key').expect(201);
        await expect(getRunCount(owner)).resolves.toBe(1);
    });

    it('returns the last free run when its request is repeated', async () => {
        await startRuns(FREE_LIMITS.runs - 1);
        const run = await startRun(owner, property.id);
        await postRun(owner, property.id).send({ id: run.id }).expect(201, run);
    });

    it("does not return a stranger's run for its id", async () => {
        const { id } = await startRun(owner, property.id);
        const other = await createFarm(api);
        await postRun(other.owner, other.property.id).send({ id }).expect(403);
    });

    it('does not reuse the id of a deleted run', async () => {
        const { id } = await startRun(owner, property.id);
        await owner.http.delete(`/properties/${property.id}`).expect(204);
        await postRun(owner, (await createProperty(owner)).id)
            .send({ id })
            .expect(404);
    });

    it('rejects a malformed id', async () => {
        await postRun(owner, property.id).send({ id: 7 }).expect(400);
    });

    it('stores neither the run nor its charge when enqueuing fails', async () => {
        jest.spyOn(api.app.get(RunQueue), 'addJob').mockRejectedValueOnce(new Error('Injected.'));
        await postRun(owner, property.id).expect(500);
        await expect(getSnapshot(owner)).resolves.toMatchObject({
            runs: [],
            runUsage: { runCount: 0 },
        });
    });
});
