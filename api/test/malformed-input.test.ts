import { CLAIM_COLLECTION } from './support/claims';
import { COLLECTIONS } from './support/collections';
import { setUpServer } from './support/fixtures';
import { grantPro } from './support/records';
import { type HttpClient, startTestApi, TEST_PASSWORD, type TestUser } from './support/test-api';

/** JSON text, because `JSON.stringify` cannot produce all of these. */
const MALFORMED_VALUES = [
    'null',
    'true',
    '-1.5',
    '3000000000',
    '1e999',
    '""',
    '"a\\u0000b"',
    '"\\ud800"',
    '"0000-01-01T00:00:00Z"',
    JSON.stringify('x'.repeat(5000)),
    '[]',
    '[[null]]',
    '{}',
    '{"toString":1,"constructor":1,"length":1}',
    '{"type":"Polygon","coordinates":[[]]}',
    '{"type":"LineString","coordinates":[]}',
];

const api = setUpServer(startTestApi);
let user: TestUser;

beforeAll(async () => {
    user = await api.registerUser();
    await grantPro(api, user);
});

/** Sends `validBody` with each field in turn set to each malformed value, and lists the 5xx. */
async function listServerErrors(
    createRequest: () => ReturnType<HttpClient['post']>,
    validBody: Record<string, unknown>
): Promise<string[]> {
    const failures: string[] = [];
    const body = { ...validBody };
    for (const field of Object.keys(body)) {
        for (const value of MALFORMED_VALUES) {
            const text = JSON.stringify({ ...body, [field]: 'VALUE' }).replace('"VALUE"', value);
            const response = await createRequest().type('json').send(text);
            if (response.status >= 500) failures.push(`${field}: ${value.slice(0, 50)}`);
            // Some of the values are valid for some fields, and an accepted edit changes the version.
            if (response.ok && 'version' in body) body.version = response.body.version;
        }
    }
    return failures;
}

describe.each([...COLLECTIONS, CLAIM_COLLECTION])('$path', ({ path, createFields }) => {
    test('no field value makes a POST fail with a server error', async () => {
        const fields = { ...(await createFields(user)), id: undefined };

        expect(await listServerErrors(() => user.http.post(path), fields)).toEqual([]);
    });

    test('no field value makes a PUT fail with a server error', async () => {
        const fields = await createFields(user);
        const { body } = await user.http.post(path).send(fields).expect(201);
        const createRequest = () => user.http.put(`${path}/${body.id}`);

        expect(await listServerErrors(createRequest, { ...fields, version: 1 })).toEqual([]);
    });

    test('a POST without a body gets 400', async () => {
        expect((await user.http.post(path)).status).toBe(400);
    });
});

test.each([
    ['/auth/register', { email: 'a@example.com', password: TEST_PASSWORD, displayName: 'Pat' }],
    ['/auth/login', { email: 'a@example.com', password: TEST_PASSWORD }],
    ['/auth/recovery', { email: 'b@example.com' }],
    [
        '/auth/recovery/confirm',
        { email: 'b@example.com', code: 'AAAAAAAA', password: TEST_PASSWORD },
    ],
    ['/properties/join', { code: 'AAAAAAAA' }],
    ['/entitlements', { receipt: 'receipt' }],
])('no field value makes POST %s fail with a server error', async (path, body) => {
    expect(await listServerErrors(() => user.http.post(path), body)).toEqual([]);
});

test.each([
    '/stands/not-a-uuid',
    '/stands/%00',
    '/stands/%E0%A4%A',
    '/stands?propertyId=',
    '/features?propertyId=1&propertyId=2',
    '/hunts?standId=%00',
])('GET %s gets 400', async (path) => {
    expect((await user.http.get(path)).body).toEqual({
        statusCode: 400,
        message: expect.any(String),
    });
});

test.each([
    ['The request is not valid JSON.', 400, '{"name":'],
    ['The request is not valid JSON.', 400, 'null'],
    ['The request must be a JSON object.', 400, '[]'],
    [
        'The request is nested too deeply.',
        400,
        `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    ],
    ['That is too large to send.', 413, JSON.stringify({ name: 'x'.repeat(300_000) })],
])('an unusable body gets "%s"', async (message, statusCode, text) => {
    const response = await user.http.post('/properties').type('json').send(text);

    expect(response.body).toEqual({ statusCode, message });
});

test.each(['', 'garbage', 'a.b.c'])('the token "%s" gets 401', async (token) => {
    expect((await api.createClient(token).get('/sync')).status).toBe(401);
});

test.each([
    'multipart/mixed; boundary=a',
    'multipart/form-data',
    'multipart/form-data; boundary=a',
])('a photo in a malformed "%s" body gets 400', async (contentType) => {
    const response = await user.http.post('/photos').type(contentType).send('not a form');

    expect(response.status).toBe(400);
});

test('a form field with a deeply nested name gets 400', async () => {
    const response = await user.http.post('/photos').field(`a${'[a]'.repeat(4000)}`, '1');

    expect(response.status).toBe(400);
});
