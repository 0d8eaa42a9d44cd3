import { createTemporaryDatabase, dropDatabase } from '../../dev/src/database';
import { MIGRATIONS } from '../migrations';
import { waitForValue } from './support/polling';
import { startTestApi, type TestApi } from './support/test-api';

const WEB_ORIGIN = 'https://app.example.com';

describe('settings', () => {
    test.each([
        [{ JWT_SECRET: '' }, '"JWT_SECRET" must be set to a random value'],
        [{ JWT_SECRET: 'changeme' }, '"JWT_SECRET" must be set to a random value'],
        [{ JWT_SECRET: 'secret'.repeat(10) }, '"JWT_SECRET" must be set to a random value'],
        [{ DATABASE_URL: '' }, '"DATABASE_URL" is required'],
        [{ DATABASE_URL: 'leeside' }, '"DATABASE_URL" must start with postgres://'],
        [{ PHOTO_DIR: __filename }, 'Cannot write to "PHOTO_DIR"'],
        [{ PORT: 'http' }, '"PORT" must be a number'],
        [{ MAIL_FROM: '' }, '"SMTP_URL" missing required peer "MAIL_FROM"'],
    ])('start-up fails with %j', async (overrides, expectedMessage) => {
        const environment = { LOG_LEVEL: 'silent', ...overrides };

        await expect(startTestApi({ environment })).rejects.toThrow(expectedMessage);
    });
});

describe('three APIs started together on an empty database', () => {
    let databaseUrl: string;
    let apis: TestApi[];

    beforeAll(async () => {
        databaseUrl = await createTemporaryDatabase();
        const environment = {
            DATABASE_URL: databaseUrl,
            CORS_ORIGINS: WEB_ORIGIN,
            LOG_LEVEL: 'silent',
        };
        apis = await Promise.all([
            startTestApi({ environment }),
            startTestApi({ environment: { ...environment, CORS_ORIGINS: '' } }),
            startTestApi({
                environment: {
                    ...environment,
                    JWT_SECRET: 'a different secret of sufficient length',
                },
            }),
        ]);
    });
    afterAll(async () => {
        await Promise.all(apis.map((api) => api.stop()));
        await dropDatabase(databaseUrl);
    });

    test('run each migration once', async () => {
        expect(await apis[0].dataSource.query('SELECT FROM migrations')).toHaveLength(
            MIGRATIONS.length
        );
    });

    test('each verify tokens with their own secret', async () => {
        const { token } = await apis[0].registerUser();

        const responses = await Promise.all(
            apis.map((api) => api.createClient(token).get('/account'))
        );

        expect(responses.map(({ status }) => status)).toEqual([200, 200, 401]);
    });

    test('each allow only their configured web origins', async () => {
        const responses = await Promise.all(
            apis.map((api) => api.http.options('/sync').set('Origin', WEB_ORIGIN))
        );

        expect(responses.map(({ headers }) => headers['access-control-allow-origin'])).toEqual([
            WEB_ORIGIN,
            undefined,
            WEB_ORIGIN,
        ]);
    });

    test('reconnect after their database connections are cut', async () => {
        const { http } = await apis[0].registerUser();
        await apis[1].dataSource.query(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND pid <> pg_backend_pid()`
        );

        const response = await waitForValue(
            async () => http.get('/sync'),
            ({ status }) => status !== 503
        );

        expect(response.status).toBe(200);
    });

    test('describe required and optional fields in OpenAPI', async () => {
        const { body } = await apis[0].http.get('/openapi.json');

        expect(body.components.schemas).toMatchObject({
            CreatePropertyInput: { required: ['name', 'state', 'boundary'] },
            UpdateStandInput: { required: ['version'], properties: { lat: { type: 'number' } } },
        });
    });
});
