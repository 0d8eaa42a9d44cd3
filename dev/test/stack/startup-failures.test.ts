import { probePort } from '../../src/network';
import { explainDatabaseError } from '../../src/stack/preflight';
import {
    createDevEnvironment,
    occupyPort,
    PORT_NAMES,
    startDevCommand,
} from '../support/dev-command';

async function runDevCommand(overrides: Record<string, string>) {
    return startDevCommand({ ...(await createDevEnvironment()), ...overrides }).finished;
}

test.each(PORT_NAMES)('names %s when its port is taken', async (name) => {
    const server = await occupyPort();
    const result = await runDevCommand({ [name]: `${server.port}` }).finally(() => server.close());
    expect(result).toEqual({
        exitCode: 1,
        output: `Port ${server.port} is in use. Stop the program using it, or set ${name} to a free port.\n`,
    });
});

test('says what to do when PostgreSQL is unreachable, without printing the password', async () => {
    const address = `127.0.0.1:${await probePort()}`;
    const { exitCode, output } = await runDevCommand({
        DATABASE_URL: `postgres://hunter:secret-word@${address}/leeside`,
    });
    expect(exitCode).toBe(1);
    expect(output).toContain(`Cannot reach PostgreSQL at ${address}`);
    expect(output).toContain('Start PostgreSQL, or name another server: DATABASE_URL=');
    expect(output).not.toContain('secret-word');
});

test('asks for another role when PostgreSQL refuses the current one', () => {
    const refusal = Object.assign(new Error('role "sam" does not exist'), { code: '28000' });
    const { message } = explainDatabaseError(refusal, 'postgres://sam@127.0.0.1:5432/leeside');
    expect(message).toContain('role "sam" does not exist\nName a role that may create databases');
});

test.each([
    [{ PORT: 'eighty' }, 'PORT must be from 1 to 65535, but is "eighty".'],
    [{ PORT: '4000', APP_PORT: '4000' }, 'to different ports.'],
    [{ DATABASE_URL: 'localhost/leeside' }, 'DATABASE_URL must have the form'],
    [{ SITES_DIR: `${__dirname}/missing` }, 'Cannot read SITES_DIR'],
    [{ SITES_DIR: __dirname }, 'has no subdirectory with a cover.tif.'],
])('refuses the settings %j', async (overrides, expectedMessage) => {
    expect(await runDevCommand(overrides)).toEqual({
        exitCode: 1,
        output: expect.stringContaining(expectedMessage),
    });
});
