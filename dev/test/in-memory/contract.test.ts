import { randomUUID } from 'node:crypto';
import { FREE_LIMITS } from '@leeside/core/limits';
import type { AuthResponse, Property, Snapshot, Stand } from '@leeside/core/model';
import type { HttpRequest, HttpResponse } from '../../../app/src/services/http.service';
import {
    HUNT_FIELDS,
    PROPERTY_FIELDS,
    STAND_FIELDS,
    TRAIL_FIELDS,
} from '../../../api/test/support/records';
import { InMemoryApi } from '../../src/in-memory';
import { startRealApi, type RealApi } from '../support/real-api';

type Backend = Pick<RealApi, 'transport' | 'issueReceipt' | 'stop'>;

const PASSWORD = 'correct horse battery';

async function startInMemoryApi(): Promise<Backend> {
    const api = new InMemoryApi();
    return {
        transport: api.handleRequest,
        issueReceipt: (userId) => api.accounts.issueReceipt(userId),
        stop: async () => undefined,
    };
}

describe.each([
    ['the in-memory API', startInMemoryApi],
    ['the real API', startRealApi],
])('%s', (_name, startBackend) => {
    let backend: Backend;

    beforeAll(async () => {
        backend = await startBackend();
    });
    afterAll(() => backend.stop());

    function createClient(token?: string) {
        return <Body>(route: string, body?: object, headers = {}) => {
            const [method, path] = route.split(' ') as [HttpRequest['method'], string];
            const request = {
                method,
                path,
                body,
                headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
            };
            return backend.transport(request) as Promise<HttpResponse<Body>>;
        };
    }

    const sendAnonymously = createClient();

    async function registerUser() {
        const registration = {
            email: `${randomUUID()}@example.com`,
            password: PASSWORD,
            displayName: 'Sam',
        };
        const { body } = await sendAnonymously<AuthResponse>('POST /auth/register', registration);
        const send = createClient(body.token);
        return {
            ...body.user,
            send,
            getSnapshot: async () => (await send<Snapshot>('GET /sync')).body,
        };
    }

    async function createFarm() {
        const [owner, member] = await Promise.all([registerUser(), registerUser()]);
        const { body: property } = await owner.send<Property>('POST /properties', PROPERTY_FIELDS);
        const standFields = { ...STAND_FIELDS, propertyId: property.id };
        const { body: stand } = await owner.send<Stand>('POST /stands', standFields);
        await member.send('POST /properties/join', { code: property.inviteCode });
        return { owner, member, property, stand, standFields };
    }

    describe('accounts', () => {
        test('sign-in ignores the case and spaces of the e-mail', async () => {
            const { id, email } = await registerUser();
            const credentials = { email: ` ${email.toUpperCase()} `, password: PASSWORD };
            expect(await sendAnonymously('POST /auth/login', credentials)).toMatchObject({
                status: 200,
                body: { token: expect.any(String), user: { id, email, isPro: false } },
            });
        });

        test('a wrong password gets 401', async () => {
            const { email } = await registerUser();
            const response = await sendAnonymously('POST /auth/login', {
                email,
                password: 'incorrect',
            });
            expect(response.body).toEqual({
                statusCode: 401,
                message: 'That e-mail or password is not right.',
            });
        });

        test('a registered e-mail gets 409', async () => {
            const { email, displayName } = await registerUser();
            const response = await sendAnonymously('POST /auth/register', {
                email,
                displayName,
                password: PASSWORD,
            });
            expect(response.status).toBe(409);
        });

        test('a wrong recovery code gets 400', async () => {
            const { email } = await registerUser();
            const response = await sendAnonymously('POST /auth/recovery/confirm', {
                email,
                code: 'AAAA2222',
                password: PASSWORD,
            });
            expect(response.status).toBe(400);
        });

        test.each(['POST /auth/logout', 'DELETE /account'])('%s ends the token', async (route) => {
            const { send } = await registerUser();
            expect((await send(route)).status).toBe(204);
            expect((await send('GET /sync')).status).toBe(401);
        });

        test('deleting an account removes its hunt logs and keeps its trails', async () => {
            const { owner, member, property, stand } = await createFarm();
            await member.send('POST /hunts', { ...HUNT_FIELDS, standId: stand.id });
            await member.send('POST /features', { ...TRAIL_FIELDS, propertyId: property.id });
            await member.send('DELETE /account');
            expect(await owner.getSnapshot()).toMatchObject({
                hunts: [],
                features: [{ userId: null }],
            });
        });
    });

    describe('records', () => {
        test('a created stand has exactly the wire fields', async () => {
            const { stand, standFields } = await createFarm();
            expect(stand).toEqual({
                ...standFields,
                id: expect.any(String),
                version: 1,
                archivedAt: null,
            });
        });

        test('a repeated create returns the first record', async () => {
            const { owner, stand } = await createFarm();
            expect((await owner.send('POST /stands', { ...stand, name: 'Other' })).body).toEqual(
                stand
            );
        });

        test('a create with a deleted id gets 404', async () => {
            const { owner, stand } = await createFarm();
            await owner.send(`DELETE /stands/${stand.id}`);
            expect((await owner.send('POST /stands', stand)).status).toBe(404);
        });

        test('a stand outside the boundary gets 400', async () => {
            const { owner, standFields } = await createFarm();
            const response = await owner.send('POST /stands', { ...standFields, lat: 44.6 });
            expect(response.body).toEqual({
                statusCode: 400,
                message: 'Place the stand inside the boundary.',
            });
        });

        test('an outdated version gets 409 with the current record', async () => {
            const { owner, stand } = await createFarm();
            await owner.send(`PUT /stands/${stand.id}`, { version: 1, name: 'First' });
            expect(
                await owner.send(`PUT /stands/${stand.id}`, { version: 1, name: 'Second' })
            ).toMatchObject({
                status: 409,
                body: { current: { ...stand, version: 2, name: 'First' } },
            });
        });

        test('an update repeated with its Idempotency-Key is applied once', async () => {
            const { owner, stand } = await createFarm();
            const sendUpdate = () =>
                owner.send(
                    `PUT /stands/${stand.id}`,
                    { version: 1, name: 'Bench' },
                    { 'Idempotency-Key': 'key' }
                );
            await sendUpdate();
            expect(await sendUpdate()).toMatchObject({ status: 200, body: { version: 2 } });
        });

        test('deleting a stand with hunt logs archives it', async () => {
            const { owner, property, stand } = await createFarm();
            await owner.send('POST /hunts', { ...HUNT_FIELDS, standId: stand.id });
            await owner.send(`DELETE /stands/${stand.id}`);
            expect((await owner.send(`GET /stands?propertyId=${property.id}`)).body).toEqual([]);
            expect((await owner.getSnapshot()).stands).toMatchObject([
                { archivedAt: expect.any(String) },
            ]);
        });

        test('deleting a property removes everything on it', async () => {
            const { owner, member, property, stand } = await createFarm();
            await member.send('POST /hunts', { ...HUNT_FIELDS, standId: stand.id });
            await owner.send(`DELETE /properties/${property.id}`);
            expect(await member.getSnapshot()).toMatchObject({
                properties: [],
                memberships: [],
                stands: [],
                hunts: [],
            });
        });
    });

    describe('sharing', () => {
        test('a member sees the property without its invite code', async () => {
            const { member, property } = await createFarm();
            expect((await member.getSnapshot()).properties).toEqual([
                { ...property, role: 'member', inviteCode: undefined },
            ]);
        });

        test('joining twice adds no membership', async () => {
            const { member, property } = await createFarm();
            const response = await member.send('POST /properties/join', {
                code: property.inviteCode?.toLowerCase(),
            });
            expect(response.status).toBe(200);
            expect((await member.getSnapshot()).memberships).toHaveLength(2);
        });

        test('a member who edits a stand gets 403', async () => {
            const { member, stand } = await createFarm();
            expect((await member.send(`PUT /stands/${stand.id}`, stand)).status).toBe(403);
        });

        test('removing a member ends their access and resets the code', async () => {
            const { owner, member, property } = await createFarm();
            await owner.send(`DELETE /properties/${property.id}/members/${member.id}`);
            expect((await member.send(`GET /properties/${property.id}`)).status).toBe(403);
            expect(
                (await member.send('POST /properties/join', { code: property.inviteCode })).status
            ).toBe(404);
        });
    });

    describe('limits', () => {
        test('a stand past the free limit gets 402', async () => {
            const { owner, standFields } = await createFarm();
            for (let count = 1; count < FREE_LIMITS.stands; count++)
                await owner.send('POST /stands', standFields);
            expect(await owner.send('POST /stands', standFields)).toMatchObject({
                status: 402,
                body: { limit: 'stands' },
            });
        });

        test('a joined property does not count', async () => {
            const { member } = await createFarm();
            expect((await member.send('POST /properties', PROPERTY_FIELDS)).status).toBe(201);
        });

        test('a run starts queued, under the id that the client chose', async () => {
            const { member, property } = await createFarm();
            const id = randomUUID();
            const response = await member.send(`POST /properties/${property.id}/runs`, { id });
            expect(response.body).toMatchObject({ id, status: 'queued', userId: member.id });
        });

        test('a valid receipt lifts the property limit', async () => {
            const { owner } = await createFarm();
            expect((await owner.send('POST /properties', PROPERTY_FIELDS)).status).toBe(402);
            await owner.send('POST /entitlements', { receipt: backend.issueReceipt(owner.id) });
            expect((await owner.send('POST /properties', PROPERTY_FIELDS)).status).toBe(201);
        });

        test('a forged receipt gets 400', async () => {
            const { send } = await registerUser();
            expect((await send('POST /entitlements', { receipt: 'forged' })).status).toBe(400);
        });
    });
});
