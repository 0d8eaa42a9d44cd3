import { createSquare } from '@leeside/core/geo';
import type { LatLon, Property, ScoutingRun } from '@leeside/core/model';
import { waitForValue } from './polling';
import { createProperty, getSnapshot } from './records';
import { startTestApi, type TestApi, type TestUser } from './test-api';

export interface Farm {
    owner: TestUser;
    property: Property;
    location: LatLon;
}

/** Starts an API that retries its stand-ins without delay. */
export function startScoutingApi(settings: Record<string, string> = {}): Promise<TestApi> {
    return startTestApi({ environment: { UPSTREAM_RETRY_DELAY_MS: '0', ...settings } });
}

let farmCount = 0;

/** Registers the owner of a property too far from any other to share its faults or its forecast. */
export async function createFarm(api: TestApi): Promise<Farm> {
    const location = { lat: (380 + farmCount++) / 10, lon: -92 };
    const owner = await api.registerUser();
    const property = await createProperty(owner, { boundary: createSquare(location, 40) });
    return { owner, property, location };
}

export function postRun(user: TestUser, propertyId: string) {
    return user.http.post(`/properties/${propertyId}/runs`);
}

export async function startRun(user: TestUser, propertyId: string): Promise<ScoutingRun> {
    const response = await postRun(user, propertyId).expect(201);
    return response.body as ScoutingRun;
}

export async function getRun(user: TestUser, id: string): Promise<ScoutingRun> {
    const response = await user.http.get(`/runs/${id}`).expect(200);
    return response.body as ScoutingRun;
}

export function waitForRun(
    user: TestUser,
    id: string,
    isExpected = (run: ScoutingRun) => run.finishedAt !== null
): Promise<ScoutingRun> {
    return waitForValue(() => getRun(user, id), isExpected);
}

/** Starts a run, and returns it once it is done or has failed. */
export async function scoutFarm({ owner, property }: Farm): Promise<ScoutingRun> {
    const { id } = await startRun(owner, property.id);
    return waitForRun(owner, id);
}

export async function getRunCount(user: TestUser): Promise<number> {
    const snapshot = await getSnapshot(user);
    return snapshot.runUsage.runCount;
}
