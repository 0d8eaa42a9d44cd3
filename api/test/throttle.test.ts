import { ThrottleService } from '../src/throttle/throttle.service';
import { countByStatus, sendInParallel } from './support/concurrency';
import { createOwner } from './support/records';
import { startTestApi, TEST_PASSWORD, type TestApi } from './support/test-api';
import { endThrottleWindow, setRemainingAttempts } from './support/throttles';

const WRONG_PASSWORD = 'wrong guess';
const FORWARDED_HEADER = { 'X-Forwarded-For': '203.0.113.7' };

let api: TestApi;
/** A second API on the same database, configured for one reverse proxy. */
let proxiedApi: TestApi;

beforeAll(async () => {
    api = await startTestApi();
    proxiedApi = await startTestApi({
        environment: { DATABASE_URL: api.databaseUrl, TRUSTED_PROXY_COUNT: '1' },
    });
});
afterAll(async () => {
    await proxiedApi.stop();
    await api.stop();
});

function logIn(email: string, password: string, { http } = api) {
    return http.post('/auth/login').send({ email, password });
}

async function createLockedOutEmail(): Promise<string> {
    const { email } = await api.registerUser();
    await sendInParallel(10, () => logIn(email, WRONG_PASSWORD));
    return email;
}

test('parallel guesses across two APIs get ten attempts in total', async () => {
    const { email } = await api.registerUser();

    const responses = await sendInParallel(30, (index) =>
        logIn(email, WRONG_PASSWORD, index % 2 === 0 ? api : proxiedApi)
    );

    expect(countByStatus(responses)).toEqual({ 401: 10, 429: 20 });
});

test('a lockout refuses the right password, and says how long to wait', async () => {
    const response = await logIn(await createLockedOutEmail(), TEST_PASSWORD);

    expect(response.body.message).toBe('Too many tries. Wait 15 minutes and try again.');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a lockout ends with its window', async () => {
    const email = await createLockedOutEmail();
    await endThrottleWindow(api.dataSource, 'loginByEmailAndAddress');

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
});

test('a lockout does not apply to another network address', async () => {
    const email = await createLockedOutEmail();

    expect((await logIn(email, TEST_PASSWORD, proxiedApi).set(FORWARDED_HEADER)).status).toBe(200);
});

test('X-Forwarded-For is ignored by default', async () => {
    const email = await createLockedOutEmail();

    expect((await logIn(email, TEST_PASSWORD).set(FORWARDED_HEADER)).status).toBe(429);
});

test('successful sign-ins are not counted', async () => {
    const { email } = await api.registerUser();
    await sendInParallel(10, () => logIn(email, TEST_PASSWORD));

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
});

test('an address can sign in after each of 200 people there has failed twice', async () => {
    const { email } = await api.registerUser();
    const throttleService = api.app.get(ThrottleService);
    await sendInParallel(400, () => throttleService.countAttempt({ loginByAddress: '127.0.0.1' }));

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
});

test('joining is refused after ten wrong codes', async () => {
    const { property } = await createOwner(api);
    const { http } = await api.registerUser();
    await sendInParallel(10, () =>
        http.post('/properties/join').send({ code: '00000000' }).expect(404)
    );

    const response = await http.post('/properties/join').send({ code: property.inviteCode });

    expect(response.status).toBe(429);
});

test('successful registrations count toward the limit of their network address', async () => {
    const registerUser = (email: string) =>
        proxiedApi.http
            .post('/auth/register')
            .set(FORWARDED_HEADER)
            .send({ email, password: TEST_PASSWORD, displayName: 'Pat' });
    await api.dataSource.query('DELETE FROM throttles');
    await registerUser('first@example.com').expect(201);
    await setRemainingAttempts(api.dataSource, 'registrationByAddress', 0);

    expect((await registerUser('second@example.com')).status).toBe(429);
});
