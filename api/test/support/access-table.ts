import { randomUUID } from 'node:crypto';
import type { Property } from '@leeside/core/model';
import { buildClaimTimes } from './claims';
import { HUNT_FIELDS, PROPERTY_FIELDS, STAND_FIELDS, TRAIL_FIELDS } from './records';
import { TEST_PASSWORD, type TestUser } from './test-api';
import { BUCK_FIELDS } from './vault';

export const ROLES = ['owner', 'member', 'removedMember', 'stranger', 'signedOut'] as const;

/** One property. Its hunt log, claim and feature were added by `author`, a further member. */
export interface AccessFixture {
    property: Property;
    author: TestUser;
    /** By collection, the id that replaces `:id` in a path. */
    ids: Record<string, string>;
}

interface AccessCase {
    /** The expected status for each of `ROLES`, in order. */
    statuses: [number, number, number, number, number];
    /** Builds the query of a GET, or the body of any other request. */
    createInput?(fixture: AccessFixture, roleIndex: number): object;
}

const forAnyone = (status: number): AccessCase['statuses'] => [
    status,
    status,
    status,
    status,
    status,
];
const forSignedIn = (status: number): AccessCase['statuses'] => [
    status,
    status,
    status,
    status,
    401,
];
const forMembers = (status: number): AccessCase['statuses'] => [status, status, 403, 403, 401];
const forOwner = (status: number): AccessCase['statuses'] => [status, 403, 403, 403, 401];

const createEdit = () => ({ version: 1 });
const createPropertyFilter = ({ property }: AccessFixture) => ({ propertyId: property.id });
const createEmail = () => `${randomUUID()}@example.com`;

/** Every route of the API. The access test fails for a route that is not listed. */
export const ACCESS_TABLE: Record<string, AccessCase> = {
    'GET /health': { statuses: forAnyone(200) },
    'GET /health/ready': { statuses: forAnyone(200) },
    'GET /openapi.json': { statuses: forAnyone(200) },
    'GET /map/styles/topo': { statuses: forAnyone(200) },
    'GET /map/styles/satellite': { statuses: [200, 402, 402, 402, 401] },

    'POST /auth/register': {
        statuses: forAnyone(201),
        createInput: () => ({ email: createEmail(), password: TEST_PASSWORD, displayName: 'Pat' }),
    },
    'POST /auth/login': {
        statuses: forAnyone(200),
        createInput: ({ author }) => ({ email: author.email, password: TEST_PASSWORD }),
    },
    'POST /auth/recovery': {
        statuses: forAnyone(204),
        createInput: () => ({ email: createEmail() }),
    },
    'POST /auth/recovery/confirm': { statuses: forAnyone(400) },
    'POST /auth/logout': { statuses: forSignedIn(204) },
    'GET /account': { statuses: forSignedIn(200) },
    'DELETE /account': { statuses: forSignedIn(204) },
    'POST /entitlements': {
        statuses: forSignedIn(400),
        createInput: () => ({ receipt: 'forged' }),
    },
    'GET /rut-calendars': { statuses: forSignedIn(200) },
    'GET /rut-calendars/:state': { statuses: forSignedIn(200) },
    'GET /sync': { statuses: forSignedIn(200) },

    'GET /properties': { statuses: forSignedIn(200) },
    'POST /properties': { statuses: forSignedIn(201), createInput: () => PROPERTY_FIELDS },
    'GET /properties/:id': { statuses: forMembers(200) },
    'PUT /properties/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /properties/:id': { statuses: forOwner(204) },
    'POST /properties/join': {
        statuses: forSignedIn(200),
        createInput: ({ property }) => ({ code: property.inviteCode }),
    },
    'POST /properties/:id/invite/reset': { statuses: forOwner(200) },
    'GET /properties/:id/members': { statuses: forMembers(200) },
    'DELETE /properties/:id/members/:userId': { statuses: forOwner(204) },
    'GET /properties/:id/weather': { statuses: forMembers(200) },

    'POST /properties/:id/runs': { statuses: forMembers(201) },
    'GET /runs/:id': { statuses: forMembers(200) },
    // The fixture's run is queued, so it has no results yet.
    'GET /runs/:id/terrain': { statuses: forMembers(404) },
    'GET /runs/:id/cells': { statuses: forMembers(404), createInput: () => ({ model: 'bedding' }) },

    'GET /stands': { statuses: forMembers(200), createInput: createPropertyFilter },
    'POST /stands': {
        statuses: forOwner(201),
        createInput: ({ property }) => ({ ...STAND_FIELDS, propertyId: property.id }),
    },
    'GET /stands/:id': { statuses: forMembers(200) },
    'PUT /stands/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /stands/:id': { statuses: forOwner(204) },

    'GET /hunts': {
        statuses: forMembers(200),
        createInput: ({ ids }) => ({ standId: ids.stands }),
    },
    'POST /hunts': {
        statuses: forMembers(201),
        createInput: ({ ids }) => ({ ...HUNT_FIELDS, standId: ids.stands }),
    },
    'GET /hunts/:id': { statuses: forMembers(200) },
    'PUT /hunts/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /hunts/:id': { statuses: forOwner(204) },

    'GET /claims': { statuses: forMembers(200), createInput: createPropertyFilter },
    'POST /claims': {
        statuses: forMembers(201),
        createInput: ({ ids }, roleIndex) => ({
            standId: ids.stands,
            ...buildClaimTimes(3 * (roleIndex + 1)),
        }),
    },
    'GET /claims/:id': { statuses: forMembers(200) },
    'PUT /claims/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /claims/:id': { statuses: forOwner(204) },

    'GET /features': { statuses: forMembers(200), createInput: createPropertyFilter },
    'POST /features': {
        statuses: forMembers(201),
        createInput: ({ property }) => ({ ...TRAIL_FIELDS, propertyId: property.id }),
    },
    'GET /features/:id': { statuses: forMembers(200) },
    'PUT /features/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /features/:id': { statuses: forOwner(204) },

    'GET /bucks': { statuses: forSignedIn(200) },
    'POST /bucks': { statuses: forSignedIn(201), createInput: () => BUCK_FIELDS },
    'GET /bucks/:id': { statuses: forOwner(200) },
    'PUT /bucks/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /bucks/:id': { statuses: forOwner(204) },

    'GET /buck-years': {
        statuses: forOwner(200),
        createInput: ({ ids }) => ({ buckId: ids.bucks }),
    },
    'POST /buck-years': {
        statuses: forOwner(201),
        createInput: ({ ids }) => ({ buckId: ids.bucks, year: 2024 }),
    },
    'GET /buck-years/:id': { statuses: forOwner(200) },
    'PUT /buck-years/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /buck-years/:id': { statuses: forOwner(204) },

    'GET /photos': { statuses: forSignedIn(200) },
    // These requests carry no file. The photo tests cover an upload to another user's year.
    'POST /photos': { statuses: forSignedIn(400) },
    'GET /photos/:id': { statuses: forOwner(200) },
    'GET /photos/:id/full': { statuses: forOwner(200) },
    'GET /photos/:id/thumbnail': { statuses: forOwner(200) },
    'PUT /photos/:id': { statuses: forOwner(200), createInput: createEdit },
    'DELETE /photos/:id': { statuses: forOwner(204) },
};
