import type { ChildProcess } from 'node:child_process';
import { RunEntity } from '../../src/run/interfaces/run.entity';
import { setUpServer } from '../support/fixtures';
import { waitForValue } from '../support/polling';
import { lockTable, startProcess, stopProcess } from '../support/processes';
import {
    createFarm,
    type Farm,
    getRun,
    getRunCount,
    startRun,
    startScoutingApi,
    waitForRun,
} from '../support/scouting';

const HEARTBEAT_TIMEOUT_MS = 2000;

const api = setUpServer(() => startScoutingApi({ RUN_CONCURRENCY: '0', LOG_LEVEL: 'silent' }));
let farm: Farm;
let runId: string;
const workers: ChildProcess[] = [];

afterEach(async () => {
    await Promise.all(workers.splice(0).map((worker) => stopProcess(worker, 'SIGKILL')));
    await api.dataSource.query('DELETE FROM runs');
});

function startWorker(settings: Record<string, string> = {}): ChildProcess {
    const worker = startProcess('worker', {
        ...api.standIns.environment,
        DATABASE_URL: api.databaseUrl,
        RUN_HEARTBEAT_TIMEOUT_MS: String(HEARTBEAT_TIMEOUT_MS),
        ...settings,
    });
    workers.push(worker);
    return worker;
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
        const row = await waitForValue(
            readRow,
            ({ lastActiveAt }) => lastActiveAt.getTime() > startMs + 1.5 * HEARTBEAT_TIMEOUT_MS
        );
        expect(row).toMatchObject({ status: 'running', attempt: 1 });
    });

    it('finishes the run of a worker that was killed', async () => {
        await stopProcess(await startStalledWorker(), 'SIGKILL');
        resumeElevation();
        startWorker();
        await expectDoneAndChargedOnce();
    });

    it('finishes a run whose connection is cut while it stores the result', async () => {
        await startStalledWorker();
        const lock = await lockTable(api.databaseUrl, 'run_terrains');
        resumeElevation();
        await lock.waitForWriter();
        await lock.cutOtherConnections();
        await lock.release();
        await expectDoneAndChargedOnce();
    });

    it('finishes its run before it exits on SIGTERM', async () => {
        const worker = await startStalledWorker({ RUN_SHUTDOWN_TIMEOUT_MS: '40000' });
        const exit = stopProcess(worker, 'SIGTERM');
        resumeElevation();
        await exit;
        await expect(getRun(farm.owner, runId)).resolves.toMatchObject({ status: 'done' });
    });

    it('requeues a run that outlasts the shutdown timeout', async () => {
        await stopProcess(await startStalledWorker({ RUN_SHUTDOWN_TIMEOUT_MS: '0' }), 'SIGTERM');
        await expect(getRun(farm.owner, runId)).resolves.toMatchObject({ status: 'queued' });
    });
});
