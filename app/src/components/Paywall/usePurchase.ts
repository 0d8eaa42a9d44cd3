import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionContext } from '../../hooks/useSessionContext';
import { useUserData } from '../../hooks/useUserData';
import type { BillingService } from '../../services/billing.service';
import { ApiError, DisplayableError } from '../../services/errors';

/** The statuses with which the server refuses a receipt for good. */
const RECEIPT_REFUSAL_STATUSES = [400, 403];

export function usePurchase(billing: BillingService) {
    const { callApi, serverActions } = useUserData();
    const { clock } = useSessionContext().auth.platform;
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    /** Set from payment until the plan changes, so that the user is not asked to pay twice. */
    const [pendingReceipt, setPendingReceipt] = useState<string>();

    async function submitReceipt(receipt: string): Promise<void> {
        try {
            await serverActions.submitReceipt(receipt);
        } catch (error) {
            if (
                error instanceof ApiError &&
                RECEIPT_REFUSAL_STATUSES.includes(error.body.statusCode)
            ) {
                setPendingReceipt(undefined);
                throw error;
            }
        }
        setPendingReceipt(receipt);
    }

    async function buyProduct(productId: string): Promise<void> {
        // Takes no payment while the server cannot grant Pro.
        await callApi({ method: 'GET', path: '/account' });
        const entitlement = await billing.purchase(productId);
        if (entitlement) await submitReceipt(entitlement.receipt);
    }

    async function restorePurchase(): Promise<void> {
        const entitlement = await billing.restore();
        if (!entitlement || Date.parse(entitlement.expiresAt) <= clock.getTimeMs()) {
            throw new DisplayableError('The store has no active subscription for this account.');
        }
        await submitReceipt(entitlement.receipt);
    }

    return {
        isRunning,
        errorMessage,
        pendingReceipt,
        buyProduct: (productId: string) => runAction(() => buyProduct(productId)),
        restorePurchase: () => runAction(restorePurchase),
        resubmitReceipt: (receipt: string) => runAction(() => submitReceipt(receipt)),
    };
}
