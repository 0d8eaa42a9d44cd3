import type { Claim } from '@leeside/core/model';
import { DAY_MS, floorToHour, HOUR_MS, toTimestamp } from '@leeside/core/time';
import type { CollectionCase } from './collections';
import { createProperty, createStand } from './records';
import type { TestUser } from './test-api';

const TOMORROW_MS = floorToHour(Date.now() + DAY_MS);

/** Builds `start` and `end` from hour offsets to a fixed instant tomorrow. */
export function buildClaimTimes(startHour = 0, endHour = startHour + 3) {
    return {
        start: toTimestamp(TOMORROW_MS + startHour * HOUR_MS),
        end: toTimestamp(TOMORROW_MS + endHour * HOUR_MS),
    };
}

export function postClaim(user: TestUser, standId: string, overrides: object = {}) {
    return user.http.post('/claims').send({ standId, ...buildClaimTimes(), ...overrides });
}

export async function createClaim(user: TestUser, standId: string, overrides: object = {}) {
    const response = await postClaim(user, standId, overrides).expect(201);
    return response.body as Claim;
}

/** A claim has no text field, so it cannot be listed in `COLLECTIONS`. */
export const CLAIM_COLLECTION: Omit<CollectionCase, 'textField'> = {
    path: '/claims',
    async createFields(user) {
        const property = await createProperty(user);
        const stand = await createStand(user, property.id);
        return { standId: stand.id, ...buildClaimTimes() };
    },
};
