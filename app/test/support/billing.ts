import { DAY_MS, toTimestamp } from '@leeside/core/time';
import type { InMemoryApi } from '../../../dev/src/in-memory';
import type { BillingService, StoreEntitlement } from '../../src/services/billing.service';
import { NOW_MS } from './builders';

/** Billing whose receipts `api` accepts from `userId`. */
export function createTestBilling(api: InMemoryApi, userId: string): jest.Mocked<BillingService> {
    let entitlement: StoreEntitlement | null = null;
    return {
        getProducts: jest.fn(async () => [
            { id: 'yearly', displayPrice: '$30', period: 'year' as const },
            { id: 'monthly', displayPrice: '$6', period: 'month' as const },
        ]),
        purchase: jest.fn(async (productId: string): Promise<StoreEntitlement | null> => {
            const expiresAt = toTimestamp(NOW_MS + 365 * DAY_MS);
            entitlement = { productId, expiresAt, receipt: api.accounts.issueReceipt(userId) };
            return entitlement;
        }),
        restore: jest.fn(async () => entitlement),
        currentEntitlement: jest.fn(async () => entitlement),
    };
}
