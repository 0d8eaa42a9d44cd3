import { randomUUID } from 'node:crypto';
import { InMemoryApi } from '../../../dev/src/in-memory';
import type { Transport } from '../../src/services/http.service';
import { NOW_MS, PROPERTY_FIELDS, STAND_FIELDS, TRAIL_FIELDS } from './builders';
import { TestDevice } from './test-device';

export const TEST_PASSWORD = 'correct horse battery';

export function createInMemoryApi(): InMemoryApi {
    return new InMemoryApi(() => NOW_MS);
}

/** Registers a new user on a new device, and syncs it. */
export async function registerDevice(
    transport: Transport,
    displayName = 'Dale'
): Promise<TestDevice> {
    const device = new TestDevice(transport);
    const email = `${randomUUID()}@example.com`;
    await device.auth.register({ email, password: TEST_PASSWORD, displayName });
    await device.syncNow();
    return device;
}

/** Sets up two synced devices on one property, with the owner's stand and the member's trail. */
export async function createSharedProperty(transport: Transport) {
    const owner = await registerDevice(transport, 'Olive');
    const member = await registerDevice(transport, 'Mel');
    const propertyId = await owner.writes.createRecord('properties', PROPERTY_FIELDS);
    const standId = await owner.writes.createRecord('stands', { ...STAND_FIELDS, propertyId });
    await owner.syncNow();
    const [{ inviteCode = '' }] = owner.getRecords('properties');
    await member.userData.serverActions.joinProperty(inviteCode);
    const trailId = await member.writes.createRecord('features', { ...TRAIL_FIELDS, propertyId });
    await member.syncNow();
    await owner.syncNow();
    return { owner, member, propertyId, standId, trailId, inviteCode };
}

export type SharedProperty = Awaited<ReturnType<typeof createSharedProperty>>;
