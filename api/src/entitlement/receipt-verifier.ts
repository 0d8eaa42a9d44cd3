import type { Entitlement } from '@leeside/core/model';

export const RECEIPT_VERIFIER = Symbol('ReceiptVerifier');

/** The server side of store billing. */
export interface ReceiptVerifier {
    /**
     * Resolves to the subscription that the store reports for `receipt`, or to null if the store
     * did not issue it. `userId` is the account named at purchase. Rejects if the store is
     * unreachable.
     */
    verifyReceipt(receipt: string): Promise<Entitlement | null>;
}
