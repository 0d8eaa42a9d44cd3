import type { Express } from 'express';
import { ACCESS_TABLE, type AccessFixture, ROLES } from './support/access-table';
import { createClaim } from './support/claims';
import { setUpServer } from './support/fixtures';
import {
    createFeature,
    createHunt,
    createMember,
    createOwner,
    createStand,
    grantPro,
    removeMember,
} from './support/records';
import { startTestApi } from './support/test-api';
import { createVaultRecords } from './support/vault';

type Method = 'get' | 'post' | 'put' | 'delete';

const api = setUpServer(() => startTestApi({ environment: { RUN_CONCURRENCY: '0' } }));
let readOnlyFixture: Awaited<ReturnType<typeof createFixture>>;

beforeAll(async () => {
    readOnlyFixture = await createFixture();
});

/** Omits Swagger UI's pages, and the wildcard route on which Nest mounts middleware. */
function listRegisteredRoutes(): string[] {
    const { router } = api.app.getHttpAdapter().getInstance() as Express;
    return router.stack
        .flatMap(({ route }) => route ?? [])
        .filter(({ path }) => !path.startsWith('/docs') && path !== '/{*path}')
        .map(({ path, stack }) => `${stack[0].method.toUpperCase()} ${path}`);
}

async function createFixture() {
    const { owner, property } = await createOwner(api);
    const [author, member, removedMember, stranger] = await Promise.all([
        createMember(api, property),
        createMember(api, property),
        createMember(api, property),
        api.registerUser(),
    ]);
    await removeMember(owner, property.id, removedMember).expect(204);
    await grantPro(api, owner);
    const stand = await createStand(owner, property.id);
    const fixture: AccessFixture = {
        property: (await owner.http.get(`/properties/${property.id}`)).body,
        author,
        ids: {
            properties: property.id,
            stands: stand.id,
            hunts: (await createHunt(author, stand.id)).id,
            claims: (await createClaim(author, stand.id)).id,
            features: (await createFeature(author, property.id)).id,
            runs: (await owner.http.post(`/properties/${property.id}/runs`)).body.id,
            ...(await createVaultRecords(owner)),
        },
    };
    return { fixture, callers: { owner, member, removedMember, stranger, signedOut: api } };
}

test('the access table lists exactly the routes that the API serves', () => {
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(listRegisteredRoutes().sort());
});

test.each(Object.entries(ACCESS_TABLE))('%s', async (route, { statuses, createInput }) => {
    const [method, pattern] = route.split(' ');
    const { fixture, callers } = method === 'GET' ? readOnlyFixture : await createFixture();
    const collection = pattern.split('/')[1];
    const path = pattern
        .replace(':id', fixture.ids[collection])
        .replace(':state', fixture.property.state)
        .replace(':userId', fixture.author.id);
    const actualStatuses: Record<string, number> = {};

    // The owner is last, because that request may delete what the others need.
    for (const role of [...ROLES].reverse()) {
        const request = callers[role].http[method.toLowerCase() as Method](path);
        const input = createInput?.(fixture, ROLES.indexOf(role));
        const response = await (method === 'GET'
            ? request.query(input ?? {})
            : request.send(input));
        actualStatuses[role] = response.status;
    }

    expect(actualStatuses).toEqual(
        Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]]))
    );
});

describe.each(['hunts', 'claims', 'features'] as const)(
    'the author of one of the %s',
    (collection) => {
        async function createAuthoredRecord() {
            const { owner, property } = await createOwner(api);
            const author = await createMember(api, property);
            const stand = await createStand(owner, property.id);
            const createRecord = {
                hunts: () => createHunt(author, stand.id),
                claims: () => createClaim(author, stand.id),
                features: () => createFeature(author, property.id),
            }[collection];
            const { id } = await createRecord();
            return {
                http: author.http,
                path: `/${collection}/${id}`,
                removeAuthor: () => removeMember(owner, property.id, author).expect(204),
            };
        }
        // Removal deletes the member's claims, and keeps their other records.
        const refusal = {
            statusCode: collection === 'claims' ? 404 : 403,
            message: expect.any(String),
        };

        test('can edit it', async () => {
            const { http, path } = await createAuthoredRecord();

            expect((await http.put(path).send({ version: 1 })).status).toBe(200);
        });

        test('can delete it', async () => {
            const { http, path } = await createAuthoredRecord();

            expect((await http.delete(path)).status).toBe(204);
        });

        test('is not shown it by a version conflict after removal', async () => {
            const { http, path, removeAuthor } = await createAuthoredRecord();
            await removeAuthor();

            expect((await http.put(path).send({ version: 9 })).body).toEqual(refusal);
        });

        test('is not shown it by a replayed edit after removal', async () => {
            const { http, path, removeAuthor } = await createAuthoredRecord();
            const sendEdit = () =>
                http.put(path).set('Idempotency-Key', 'edit').send({ version: 1 });
            await sendEdit().expect(200);
            await removeAuthor();

            expect((await sendEdit()).body).toEqual(refusal);
        });
    }
);
