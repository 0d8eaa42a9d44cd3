import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Client } from 'pg';
import { RunEntity } from '../../src/run/interfaces/run.entity';
import {
    createFarm,
    type Farm,
    getRun,
    getRunCount,
    startRun,
    startScoutingApi,
    waitForRun,
    waitUntil,
} from '../support/scouting';
import type { TestApi } from '../support/test-api';

const WORKER_PATH = join(__dirname, '../../dist/src/worker.js');
const HEARTBEAT_TIMEOUT_MS = 2000;

let api: TestApi;
let farm: Farm;
let runId: string;
const workers: ChildProcess[] = [];

beforeAll(async () => {
    api = await startScoutingApi({ RUN_CONCURRENCY: '0', LOG_LEVEL: 'silent' });
});
afterEach(async () => {
    await Promise.all(workers.splice(0).map((worker) => stopWorker(worker, 'SIGKILL')));
    await api.dataSource.query('DELETE FROM runs');
});
afterAll(() => api.stop());

function startWorker(settings: Record<string, string> = {}): ChildProcess {
    const env = {
        ...api.standIns.environment,
        DATABASE_URL: api.databaseUrl,
        PGPASSWORD: process.env.PGPASSWORD,
        LOG_LEVEL: 'silent',
        RUN_HEARTBEAT_TIMEOUT_MS: String(HEARTBEAT_TIMEOUT_MS),
        ...settings,
    };
    const worker = spawn(process.execPath, [WORKER_PATH], { env, stdio: 'inherit' });
    workers.push(worker);
    return worker;
}

async function stopWorker(worker: ChildProcess, signal: NodeJS.Signals): Promise<void> {
    if (worker.kill(signal)) await once(worker, 'exit');
}

/** Starts a worker, and holds it in the middle of a run until `resumeElevation` is called. */
async function startStalledWorker(settings?: Record<string, string>): Promise<ChildProcess> {
    farm = await createFarm(api);
    api.standIns.scenario.setFault('elevation', 'slow', farm.location);
    runId = (await startRun(farm.owner, farm.property.id)).id;
    const worker = startWorker(settings);
    await waitForRun(farm.owner, runId, (run) => run.stage === 'terrain');
    return worker;
}

function resumeElevation(): void {
    api.standIns.scenario.setFault('elevation', null, farm.location);
}

async function expectDoneAndChargedOnce(): Promise<void> {
    await expect(waitForRun(farm.owner, runId)).resolves.toMatchObject({ status: 'done' });
    await expect(getRunCount(farm.owner)).resolves.toBe(1);
}

describe('a worker process', () => {
    it('keeps a run that takes longer than the heartbeat timeout', async () => {
        await startStalledWorker();
        const readRow = () => api.dataSource.manager.findOneByOrFail(RunEntity, { id: runId });
        const startMs = (await readRow()).lastActiveAt.getTime();
        const row = await waitUntil(
            readRow,
            ({ lastActiveAt }) => lastActiveAt.getTime() > startMs + 1.5 * HEARTBEAT_TIMEOUT_MS
        );
        expect(row).toMatchObject({ status: 'running', attempt: 1 });
    });

    it('finishes the run of a worker that was killed', async () => {
        await stopWorker(await startStalledWorker(), 'SIGKILL');
        resumeElevation();
        startWorker();
        await expectDoneAndChargedOnce();
    });

    it('finishes a run whose connection is cut while it stores the result', async () => {
        await startStalledWorker();
        const client = new Client({ connectionString: api.databaseUrl });
        await client.connect();
        await client.query('BEGIN; LOCK TABLE run_terrains');
        resumeElevation();
        await waitUntil(
            () =>
                client.query(
                    `SELECT FROM pg_locks WHERE relation = 'run_terrains'::regclass AND NOT granted`
                ),
            ({ rowCount }) => rowCount === 1
        );
        await client.query(
            `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
             WHERE datname = current_database() AND usename = current_user
               AND pid <> pg_backend_pid()`
        );
        await client.end();
        await expectDoneAndChargedOnce();
    });

    it('finishes its run before it exits on SIGTERM', async () => {
        const worker = await startStalledWorker({ RUN_SHUTDOWN_TIMEOUT_MS: '40000' });
        const exit = stopWorker(worker, 'SIGTERM');
        resumeElevation();
        await exit;
        await expect(getRun(farm.owner, runId)).resolves.toMatchObject({ status: 'done' });
    });

    it('requeues a run that outlasts the shutdown timeout', async () => {
        await stopWorker(await startStalledWorker({ RUN_SHUTDOWN_TIMEOUT_MS: '0' }), 'SIGTERM');
        await expect(getRun(farm.owner, runId)).resolves.toMatchObject({ status: 'queued' });
    });
});
