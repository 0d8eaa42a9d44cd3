import type { Property, Snapshot, Stand } from '@leeside/core/model';
import { type Account, ApiClient, ApiError } from '../api-client';
import { createSampleBucks } from './sample-bucks';
import { SAMPLE_LOGIN, SAMPLE_MEMBER_LOGIN, SAMPLE_PROPERTY, SAMPLE_STANDS } from './sample-farm';
import { SAMPLE_FEATURES } from './sample-features';
import { claimTomorrowEvening, logSampleSits, MEMBER_SITS, OWNER_SITS } from './sample-sits';

async function openSampleAccount(apiUrl: string, login: typeof SAMPLE_LOGIN): Promise<Account> {
    const api = new ApiClient(apiUrl);
    try {
        return await api.signIn(login);
    } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) throw error;
        return api.registerAccount(login);
    }
}

async function createSampleFarm(apiUrl: string, ownerApi: ApiClient): Promise<Property> {
    const { api: memberApi } = await openSampleAccount(apiUrl, SAMPLE_MEMBER_LOGIN);
    const farm = await ownerApi.post<Property>('/properties', SAMPLE_PROPERTY);
    await memberApi.post('/properties/join', { code: farm.inviteCode });
    for (const fields of SAMPLE_FEATURES) {
        await ownerApi.post('/features', { ...fields, propertyId: farm.id });
    }
    const stands: Stand[] = [];
    for (const fields of SAMPLE_STANDS) {
        const stand = await ownerApi.post<Stand>('/stands', { ...fields, propertyId: farm.id });
        await logSampleSits(ownerApi, farm, stand, OWNER_SITS);
        await logSampleSits(memberApi, farm, stand, MEMBER_SITS);
        stands.push(stand);
    }
    await claimTomorrowEvening(memberApi, farm, stands);
    return farm;
}

/** Creates the test login, its farm, a finished run and its bucks where missing. Edits are kept. */
export async function seedSampleData(apiUrl: string, signal?: AbortSignal): Promise<void> {
    const { api } = await openSampleAccount(apiUrl, SAMPLE_LOGIN);
    const { properties, runs, bucks } = await api.get<Snapshot>('/sync');
    const farm =
        properties.find(({ role }) => role === 'owner') ?? (await createSampleFarm(apiUrl, api));
    const hasRun = runs.some((run) => run.propertyId === farm.id && run.status === 'done');
    if (!hasRun) await api.completeRun(farm.id, signal);
    if (bucks.length === 0) await createSampleBucks(api);
}
