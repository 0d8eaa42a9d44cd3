import { use } from 'react';
import { BillingContext } from '../providers/BillingProvider';
import type { BillingService } from '../services/billing.service';

/** Returns null in a build that sells no subscriptions. */
export function useBilling(): BillingService | null {
    return use(BillingContext);
}
