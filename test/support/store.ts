import { type Account, ApiClient } from '../../dev/src/api-client';
import { PRODUCTS, type Subscription } from '../../dev/src/billing/store-stand-in';
import { getServerUrls } from './urls';

function createStoreClient({ user }: Account): ApiClient {
    return new ApiClient(`${getServerUrls().api}/store-stand-in/users/${user.id}`);
}

/** Buys Pro and submits the receipt, as the Paywall does. */
export async function subscribe(account: Account): Promise<void> {
    const { receipt } = await createStoreClient(account).post<Subscription>(
        `/purchases/${PRODUCTS[0].id}`
    );
    await account.api.post('/entitlements', { receipt });
}

/** The API learns of an expiry or a renewal from the app, at its next launch. */
export async function controlStore(
    account: Account,
    control: 'refuse' | 'accept' | 'expire' | 'renew'
): Promise<void> {
    await createStoreClient(account).post(`/${control}`);
}
