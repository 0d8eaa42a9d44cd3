import type {
    BillingService,
    Product,
    StoreEntitlement,
} from '@leeside/app/src/services/billing.service';
import { createAxiosTransport } from '@leeside/app/src/services/http-transport.service';
import { sendRequest } from '@leeside/app/src/services/http.service';

/** Billing on the store stand-in that the development API serves. */
export function createStandInBilling(apiUrl: string, userId: string): BillingService {
    const transport = createAxiosTransport(`${apiUrl}/store-stand-in`);

    async function callStore<Body>(method: 'GET' | 'POST', path: string): Promise<Body> {
        return (await sendRequest<Body>(transport, { method, path })).body;
    }

    async function findSubscription(): Promise<StoreEntitlement | null> {
        const account = await callStore<{ subscription: StoreEntitlement | null }>(
            'GET',
            `/users/${userId}`
        );
        return account.subscription;
    }

    return {
        getProducts: () => callStore<Product[]>('GET', '/products'),
        purchase: (productId) => callStore('POST', `/users/${userId}/purchases/${productId}`),
        restore: findSubscription,
        currentEntitlement: findSubscription,
    };
}
