import { randomUUID } from 'node:crypto';
import { createSquare } from '@leeside/core/geo';
import type { Feature, HuntLog, Property, Snapshot, Stand } from '@leeside/core/model';
import { DAY_MS } from '@leeside/core/time';
import { EntitlementEntity } from '../../src/entitlement/interfaces/entitlement.entity';
import type { TestApi, TestUser } from './test-api';

export const CENTER = { lat: 43.6, lon: -90.9 };

export const PROPERTY_FIELDS = {
    name: 'Home Farm',
    state: 'WI',
    boundary: createSquare(CENTER, 160),
};

export const STAND_FIELDS = { name: 'Oak Flat', ...CENTER, type: 'ladder', goodWinds: ['NW'] };

export const HUNT_FIELDS = {
    start: '2025-11-08T12:00:00.000Z',
    end: '2025-11-08T15:00:00.000Z',
    deerSeen: 2,
};

export const TRAIL_FIELDS = {
    kind: 'trail',
    name: 'Creek walk',
    geometry: {
        type: 'LineString',
        coordinates: [
            [CENTER.lon, CENTER.lat],
            [CENTER.lon + 0.001, CENTER.lat + 0.001],
        ],
    },
};

async function postRecord<Result>(user: TestUser, path: string, body: object): Promise<Result> {
    const response = await user.http.post(path).send(body).expect(201);
    return response.body as Result;
}

export function createProperty(user: TestUser, overrides: object = {}): Promise<Property> {
    return postRecord(user, '/properties', { ...PROPERTY_FIELDS, ...overrides });
}

export function createStand(user: TestUser, propertyId: string, overrides: object = {}) {
    return postRecord<Stand>(user, '/stands', { ...STAND_FIELDS, propertyId, ...overrides });
}

export function createHunt(user: TestUser, standId: string, overrides: object = {}) {
    return postRecord<HuntLog>(user, '/hunts', { ...HUNT_FIELDS, standId, ...overrides });
}

export function createFeature(user: TestUser, propertyId: string, overrides: object = {}) {
    return postRecord<Feature>(user, '/features', { ...TRAIL_FIELDS, propertyId, ...overrides });
}

/** Registers a user who owns one property. */
export async function createOwner(api: TestApi): Promise<{ owner: TestUser; property: Property }> {
    const owner = await api.registerUser('Olive');
    return { owner, property: await createProperty(owner) };
}

/** Registers a user who joins `property`, which must be its owner's copy. */
export async function createMember(api: TestApi, property: Property): Promise<TestUser> {
    const member = await api.registerUser('Mel');
    await member.http.post('/properties/join').send({ code: property.inviteCode }).expect(200);
    return member;
}

/** Registers the owner and one member of a property that has one stand. */
export async function createSharedStand(api: TestApi) {
    const { owner, property } = await createOwner(api);
    const member = await createMember(api, property);
    return { owner, member, property, stand: await createStand(owner, property.id) };
}

export function removeMember(caller: TestUser, propertyId: string, member: TestUser) {
    return caller.http.delete(`/properties/${propertyId}/members/${member.id}`);
}

export async function getSnapshot(user: TestUser): Promise<Snapshot> {
    const response = await user.http.get('/sync').expect(200);
    return response.body as Snapshot;
}

export async function grantPro(api: TestApi, user: TestUser): Promise<void> {
    await api.dataSource.manager.insert(EntitlementEntity, {
        originalTransactionId: randomUUID(),
        userId: user.id,
        productId: 'pro.yearly',
        expiresAt: new Date(Date.now() + DAY_MS),
        status: 'active',
    });
}
