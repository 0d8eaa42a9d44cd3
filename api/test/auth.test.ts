import { JwtService } from '@nestjs/jwt';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpServer } from './support/fixtures';
import { startTestApi, TEST_PASSWORD, type TestUser } from './support/test-api';

const api = setUpServer(startTestApi);

function register(email: string, overrides = {}) {
    return api.http
        .post('/auth/register')
        .send({ email, password: TEST_PASSWORD, displayName: 'Sam', ...overrides });
}

function logIn(email: string, password = TEST_PASSWORD) {
    return api.http.post('/auth/login').send({ email, password });
}

describe('POST /auth/register', () => {
    test('returns a token and the normalized user, on the free plan', async () => {
        const response = await register(' Pat@Example.COM ', { displayName: ' Pat ', isPro: true });

        expect(response.body).toEqual({
            token: expect.any(String),
            user: {
                id: expect.any(String),
                email: 'pat@example.com',
                displayName: 'Pat',
                createdAt: expect.any(String),
                isPro: false,
                proExpiresAt: null,
            },
        });
    });

    test('refuses a registered address in another case', async () => {
        const user = await api.registerUser();

        const response = await register(user.email.toUpperCase());

        expect(response.body).toEqual({
            statusCode: 409,
            message: 'That e-mail already has an account. Sign in instead.',
        });
    });

    test('concurrent registrations of one address create one account', async () => {
        const responses = await sendInParallel(8, () => register('race@example.com'));

        expect(countByStatus(responses)).toEqual({ 201: 1, 409: 7 });
    });

    test.each([
        [{ email: 'pat' }, 'Enter an address like name@example.com.'],
        [{ password: 'short' }, 'Use a password of at least 8 characters.'],
        [{ displayName: '' }, 'Enter a name.'],
    ])('refuses %j with its reason', async (overrides, message) => {
        const response = await register('invalid@example.com', overrides);

        expect(response.body).toEqual({ statusCode: 400, message });
    });
});

describe('POST /auth/login', () => {
    test('ignores case and spaces in the address', async () => {
        const user = await api.registerUser();

        const { body } = await logIn(` ${user.email.toUpperCase()} `).expect(200);

        const account = await api.createClient(body.token).get('/account');
        expect(account.body.id).toBe(user.id);
    });

    test('gives a wrong password and an unknown address the same refusal', async () => {
        const user = await api.registerUser();

        const wrongPassword = await logIn(user.email, 'not the password').expect(401);
        const unknownAddress = await logIn('nobody@example.com');

        expect(unknownAddress.body).toEqual(wrongPassword.body);
    });

    test('each of many overlapping sign-ins gets its own account', async () => {
        const users = await sendInParallel(6, () => api.registerUser());

        const responses = await Promise.all(users.map((user) => logIn(user.email)));

        expect(responses.map(({ body }) => body.user.id)).toEqual(users.map(({ id }) => id));
    });

    test('asks for a missing password', async () => {
        const response = await logIn('pat@example.com', '');

        expect(response.body).toEqual({ statusCode: 400, message: 'Enter your password.' });
    });
});

describe('sessions', () => {
    function ageSessions(user: TestUser, dayCount: number): Promise<unknown> {
        return api.dataSource.query(
            `UPDATE sessions SET "expiresAt" = "expiresAt" - $2::interval WHERE "userId" = $1`,
            [user.id, `${dayCount} days`]
        );
    }

    test('signing out invalidates the token', async () => {
        const user = await api.registerUser();
        await user.http.post('/auth/logout').expect(204);

        const response = await user.http.get('/account');

        expect(response.body).toEqual({
            statusCode: 401,
            message: 'You are signed out. Sign in to continue.',
        });
    });

    test('signing out leaves other devices signed in', async () => {
        const user = await api.registerUser();
        const { body } = await logIn(user.email).expect(200);
        await user.http.post('/auth/logout').expect(204);

        const response = await api.createClient(body.token).get('/account');

        expect(response.status).toBe(200);
    });

    test('each of many overlapping requests is authenticated as its own user', async () => {
        const users = await sendInParallel(10, () => api.registerUser());

        const responses = await Promise.all(users.map((user) => user.http.get('/account')));

        expect(responses.map(({ body }) => body.id)).toEqual(users.map(({ id }) => id));
    });

    test('a session expires after 200 days without use', async () => {
        const user = await api.registerUser();
        await ageSessions(user, 201);

        expect((await user.http.get('/account')).status).toBe(401);
    });

    test('use renews a session', async () => {
        const user = await api.registerUser();
        await ageSessions(user, 199);
        await user.http.get('/account').expect(200);
        await ageSessions(user, 199);

        expect((await user.http.get('/account')).status).toBe(200);
    });

    test('a token for a valid session is refused if another secret signed it', async () => {
        const user = await api.registerUser();
        const jwtService = new JwtService({ secret: 'another secret' });
        const token = jwtService.sign(jwtService.decode<object>(user.token));

        expect((await api.createClient(token).get('/account')).status).toBe(401);
    });
});
