import { randomUUID } from 'node:crypto';
import { createSquare, getCentroid } from '@leeside/core/geo';
import type { LatLon, Property, PropertyFields, Stand, StandFields } from '@leeside/core/model';
import { findStateAt } from '@leeside/core/region';
import { type Account, ApiClient } from '../../dev/src/api-client';
import { getServerUrls } from './urls';

const PROPERTY_ACRES = 160;

export function registerUser(displayName = 'Test Hunter'): Promise<Account> {
    return new ApiClient(getServerUrls().api).registerAccount({
        email: `${randomUUID().slice(0, 13)}@example.com`,
        password: randomUUID(),
        displayName,
    });
}

/** Creates a square property of 160 acres, about 800 m on a side. */
export function createProperty(
    owner: Account,
    center: LatLon,
    fields: Partial<PropertyFields> = {}
): Promise<Property> {
    return owner.api.post('/properties', {
        name: 'Test Farm',
        state: findStateAt(center)?.code,
        boundary: createSquare(center, PROPERTY_ACRES),
        ...fields,
    });
}

/** Creates a stand at the center of `property`, with a good wind of NW. */
export function createStand(
    owner: Account,
    property: Property,
    fields: Partial<StandFields> = {}
): Promise<Stand> {
    return owner.api.post('/stands', {
        propertyId: property.id,
        name: 'Test Stand',
        type: 'ladder',
        goodWinds: ['NW'],
        ...getCentroid(property.boundary),
        ...fields,
    });
}
