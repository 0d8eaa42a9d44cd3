import { RecoveryService } from '../src/recovery/recovery.service';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpServer } from './support/fixtures';
import { startTestApi, TEST_PASSWORD, type TestUser } from './support/test-api';

const NEW_PASSWORD = 'a brand new password';
const WRONG_CODE = '00000000';

const api = setUpServer(startTestApi);
let user: TestUser;

beforeEach(async () => {
    user = await api.registerUser();
});

const postRecovery = (email: string) => api.http.post('/auth/recovery').send({ email });
const waitForDeliveries = () => api.app.get(RecoveryService).onModuleDestroy();
const logIn = (password: string) =>
    api.http.post('/auth/login').send({ email: user.email, password });

async function requestCode(): Promise<string> {
    await postRecovery(user.email).expect(204);
    await waitForDeliveries();
    const message = api.standIns.mailServer.listMessages(user.email).at(-1)!;
    return /[A-Z\d]{4}-[A-Z\d]{4}/.exec(message.text)![0];
}

function redeemCode(code: string, password = NEW_PASSWORD) {
    return api.http.post('/auth/recovery/confirm').send({ email: user.email, code, password });
}

test('a code received over SMTP signs the user in, however it is typed', async () => {
    const code = await requestCode();

    const { body } = await redeemCode(` ${code.toLowerCase()}`).expect(200);

    expect((await api.createClient(body.token).get('/account')).body.id).toBe(user.id);
});

test('replaces the password', async () => {
    await redeemCode(await requestCode()).expect(200);

    expect((await logIn(TEST_PASSWORD)).status).toBe(401);
    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
});

test('signs other devices out', async () => {
    await redeemCode(await requestCode()).expect(200);

    expect((await user.http.get('/account')).status).toBe(401);
});

test('lifts a sign-in lockout', async () => {
    await sendInParallel(10, () => logIn('wrong guess'));
    await logIn(TEST_PASSWORD).expect(429);

    await redeemCode(await requestCode()).expect(200);

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
});

test('a code works once, even when redeemed concurrently', async () => {
    const code = await requestCode();

    const responses = await sendInParallel(4, () => redeemCode(code));

    expect(countByStatus(responses)).toEqual({ 200: 1, 400: 3 });
});

test.each([
    [4, 200],
    [5, 400],
])('after %i wrong codes the right one gets %i', async (guessCount, expectedStatus) => {
    const code = await requestCode();
    await sendInParallel(guessCount, () => redeemCode(WRONG_CODE));

    expect((await redeemCode(code)).status).toBe(expectedStatus);
});

test('a code expires after 15 minutes', async () => {
    const code = await requestCode();
    await api.dataSource.query(
        `UPDATE recovery_codes SET "expiresAt" = "expiresAt" - interval '15 minutes'`
    );

    expect((await redeemCode(code)).status).toBe(400);
});

test('a new code invalidates the previous one', async () => {
    const previousCode = await requestCode();
    await requestCode();

    expect((await redeemCode(previousCode)).status).toBe(400);
});

test('a refused password does not use up the code', async () => {
    const code = await requestCode();
    await redeemCode(code, 'short').expect(400);

    expect((await redeemCode(code)).status).toBe(200);
});

test('an unregistered address gets the same reply and no mail', async () => {
    await postRecovery('nobody@example.com').expect(204);
    await waitForDeliveries();

    expect(api.standIns.mailServer.listMessages('nobody@example.com')).toEqual([]);
});

test('sends at most five messages an hour to one address', async () => {
    await sendInParallel(8, () => postRecovery(user.email));
    await waitForDeliveries();

    expect(api.standIns.mailServer.listMessages(user.email)).toHaveLength(5);
});

test('an API without SMTP_URL says that it cannot send mail', async () => {
    const secondApi = await startTestApi({
        environment: { DATABASE_URL: api.databaseUrl, SMTP_URL: '' },
    });

    const response = await secondApi.http.post('/auth/recovery').send({ email: user.email });
    await secondApi.stop();

    expect(response.body).toEqual({
        statusCode: 503,
        message: 'This server is not set up to send e-mail.',
    });
});
