import { createContext, useMemo, type ReactNode } from 'react';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useSession } from '../hooks/useSession';
import type { BillingService, BillingServiceFactory } from '../services/billing.service';

export const BillingContext = createContext<BillingService | null>(null);

function EntitlementSync({ billing }: { billing: BillingService }) {
    useEntitlementSync(billing);
    return null;
}

interface BillingProviderProps {
    createBilling?: BillingServiceFactory;
    children: ReactNode;
}

/** Provides the signed-in user's billing, and keeps the server informed of their subscription. */
export function BillingProvider({ createBilling, children }: BillingProviderProps) {
    const userId = useSession().user?.id;
    const billing = useMemo(
        () => (createBilling && userId ? createBilling(userId) : null),
        [createBilling, userId]
    );
    return (
        <BillingContext value={billing}>
            {billing && <EntitlementSync billing={billing} />}
            {children}
        </BillingContext>
    );
}
