import type { Snapshot } from '@leeside/core/model';
import { ApiClient } from '../../src/api-client';
import { dropDatabase } from '../../src/database';
import { probePort } from '../../src/network';
import { SAMPLE_LOGIN, SAMPLE_PROPERTY, SAMPLE_STANDS } from '../../src/sample/sample-farm';
import { SAMPLE_FEATURES } from '../../src/sample/sample-features';
import { MEMBER_SITS, OWNER_SITS } from '../../src/sample/sample-sits';
import { seedSampleData } from '../../src/sample/seed';
import { createDevEnvironment, PORT_NAMES, startDevCommand } from '../support/dev-command';

jest.setTimeout(240_000);

let environment: Record<string, string>;
let command: ReturnType<typeof startDevCommand>;
let apiUrl: string;
let output: string;

beforeAll(async () => {
    environment = await createDevEnvironment();
    apiUrl = `http://127.0.0.1:${environment.PORT}`;
});

afterAll(() => dropDatabase(environment.DATABASE_URL));

async function startCommand() {
    command = startDevCommand(environment);
    output = await command.waitUntilReady();
}

function stopCommand(signal: NodeJS.Signals) {
    command.sendSignal(signal);
    return command.finished;
}

async function expectCleanStop(signal: NodeJS.Signals, expectedExitCode: number | null) {
    const { exitCode } = await stopCommand(signal);

    const ports = PORT_NAMES.map((name) => Number(environment[name]));
    expect(exitCode).toBe(expectedExitCode);
    expect(await Promise.all(ports.map((port) => probePort(port)))).toEqual(ports);
}

async function getSampleSnapshot() {
    const { api } = await new ApiClient(apiUrl).signIn(SAMPLE_LOGIN);
    return api.get<Snapshot>('/sync');
}

describe('on its first start', () => {
    beforeAll(startCommand);
    afterAll(() => stopCommand('SIGTERM'));

    test('prints the address and the test login', () => {
        expect(output).toContain(`http://localhost:${environment.APP_PORT}`);
        expect(output).toContain(SAMPLE_LOGIN.email);
        expect(output).toContain(SAMPLE_LOGIN.password);
    });

    test('seeds a farm with stands and a finished run', async () => {
        const { properties, stands, runs } = await getSampleSnapshot();
        expect(properties).toMatchObject([{ name: SAMPLE_PROPERTY.name }]);
        expect(stands).toHaveLength(SAMPLE_STANDS.length);
        expect(runs).toMatchObject([{ status: 'done', notices: [] }]);
    });

    test('seeds zones, sits and a member with a claim', async () => {
        const { features, hunts, memberships, claims } = await getSampleSnapshot();
        const member = memberships.find(({ role }) => role === 'member');
        expect(features).toHaveLength(SAMPLE_FEATURES.length);
        expect(hunts).toHaveLength(OWNER_SITS.length + MEMBER_SITS.length);
        expect(claims).toMatchObject([{ userId: member?.userId }]);
    });

    test('names every source of the run as generated', async () => {
        const [{ sources }] = (await getSampleSnapshot()).runs;
        expect(sources).toEqual(Array(4).fill(expect.stringMatching(/^Generated sample /)));
    });

    test('changes nothing when it seeds again', async () => {
        const expectedSnapshot = await getSampleSnapshot();
        await seedSampleData(apiUrl);
        expect(await getSampleSnapshot()).toEqual(expectedSnapshot);
    });

    // This test comes last, because it stops the command that the others use.
    test('SIGINT leaves no process on its ports', () => expectCleanStop('SIGINT', 0));
});

describe('on a later start', () => {
    beforeEach(startCommand);
    afterEach(() => stopCommand('SIGTERM'));

    test.each([
        ['SIGTERM', 0],
        ['SIGKILL', null],
    ] as const)('%s leaves no process on its ports', expectCleanStop);
});
