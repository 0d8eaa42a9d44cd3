import type { Property, Snapshot } from '@leeside/core/model';
import { type Account, ApiClient, ApiError } from '../api-client';
import { createSampleBucks } from './sample-bucks';
import { SAMPLE_LOGIN, SAMPLE_PROPERTY, SAMPLE_STANDS } from './sample-farm';

async function openSampleAccount(apiUrl: string): Promise<Account> {
    const api = new ApiClient(apiUrl);
    try {
        return await api.signIn(SAMPLE_LOGIN);
    } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) throw error;
        return api.registerAccount(SAMPLE_LOGIN);
    }
}

async function createSampleFarm(api: ApiClient): Promise<Property> {
    const property = await api.post<Property>('/properties', SAMPLE_PROPERTY);
    for (const stand of SAMPLE_STANDS) {
        await api.post('/stands', { ...stand, propertyId: property.id });
    }
    return property;
}

/** Creates the test login, its farm, a finished run and its bucks where missing. Edits are kept. */
export async function seedSampleData(apiUrl: string, signal?: AbortSignal): Promise<void> {
    const { api } = await openSampleAccount(apiUrl);
    const { properties, runs, bucks } = await api.get<Snapshot>('/sync');
    const farm = properties.find(({ role }) => role === 'owner') ?? (await createSampleFarm(api));
    const hasRun = runs.some((run) => run.propertyId === farm.id && run.status === 'done');
    if (!hasRun) await api.completeRun(farm.id, signal);
    if (bucks.length === 0) await createSampleBucks(api);
}
