import { isProActive } from '@leeside/core/limits';
import type { User } from '@leeside/core/model';
import { useEffect } from 'react';
import type { BillingService, StoreEntitlement } from '../services/billing.service';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';
import { useUserData } from './useUserData';

function matchesPlan({ expiresAt }: StoreEntitlement, user: User, nowMs: number): boolean {
    const expiresAtMs = Date.parse(expiresAt);
    if (expiresAtMs <= nowMs) return !isProActive(user, nowMs);
    return user.proExpiresAt !== null && Date.parse(user.proExpiresAt) === expiresAtMs;
}

/**
 * Sends the store's receipt whenever the server's plan differs from it: after a renewal, a refund,
 * or a purchase whose receipt never arrived. Checks at launch, on reconnect and on each `useNow` tick.
 */
export function useEntitlementSync(billing: BillingService): void {
    const userData = useUserData();
    const isOnline = useAppSelector((state) => state.sync.connection === 'online');
    const nowMs = useNow();

    useEffect(() => {
        async function syncEntitlement(): Promise<void> {
            const entitlement = await billing.currentEntitlement();
            if (!entitlement || matchesPlan(entitlement, userData.getUser(), nowMs)) return;
            await userData.serverActions.submitReceipt(entitlement.receipt);
        }
        // The store keeps the receipt, so the next check retries a failure.
        if (isOnline) syncEntitlement().catch(() => undefined);
    }, [billing, userData, isOnline, nowMs]);
}
