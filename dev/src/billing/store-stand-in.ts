import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { ReceiptVerifier } from '@leeside/api/entitlement/receipt-verifier';
import type { Entitlement } from '@leeside/core/model';
import { DAY_MS, toTimestamp } from '@leeside/core/time';

export const PRODUCTS = [
    { id: 'pro.yearly', displayPrice: '$29.99', period: 'year' },
    { id: 'pro.monthly', displayPrice: '$5.99', period: 'month' },
] as const;

/** The length of a purchase or a renewal of any product. */
export const TEST_PERIOD_MS = 30 * DAY_MS;

export interface Subscription extends Entitlement {
    receipt: string;
}

export class StoreRefusalError extends Error {}

/** An app store that takes no money. A receipt is a random key to its record of a subscription. */
export class StoreStandIn implements ReceiptVerifier {
    private subscriptions: Subscription[] = [];
    /** Whether purchases are refused, by user id. The key `undefined` applies to all other users. */
    private readonly refusals = new Map<string | undefined, boolean>();

    /** With `filePath`, subscriptions survive a restart. */
    constructor(
        private readonly filePath?: string,
        private readonly getTimeMs: () => number = Date.now
    ) {
        if (filePath && existsSync(filePath)) {
            this.subscriptions = JSON.parse(readFileSync(filePath, 'utf8')) as Subscription[];
        }
    }

    findSubscription(userId: string): Subscription | null {
        return this.subscriptions.find((item) => item.userId === userId) ?? null;
    }

    verifyReceipt(receipt: string): Promise<Entitlement | null> {
        return Promise.resolve(this.subscriptions.find((item) => item.receipt === receipt) ?? null);
    }

    buyProduct(userId: string, productId: string): Subscription {
        if (!PRODUCTS.some(({ id }) => id === productId)) {
            throw new StoreRefusalError('That subscription is not on sale.');
        }
        if (this.refusals.get(userId) ?? this.refusals.get(undefined)) {
            throw new StoreRefusalError('The store declined the payment. You were not charged.');
        }
        return this.saveSubscription({
            originalTransactionId: randomUUID(),
            receipt: randomUUID(),
            ...this.findSubscription(userId),
            userId,
            productId,
            status: 'active',
            expiresAt: toTimestamp(this.getTimeMs() + TEST_PERIOD_MS),
        });
    }

    /** Without `userId`, this and the methods below apply to every user. */
    setRefusal(isRefusing: boolean, userId?: string): void {
        if (userId === undefined) this.refusals.clear();
        this.refusals.set(userId, isRefusing);
    }

    expireSubscriptions(userId?: string): void {
        const expiresAt = toTimestamp(this.getTimeMs());
        for (const subscription of this.listSubscriptions(userId)) {
            this.saveSubscription({ ...subscription, status: 'expired', expiresAt });
        }
    }

    renewSubscriptions(userId?: string): void {
        for (const subscription of this.listSubscriptions(userId)) {
            const startMs = Math.max(this.getTimeMs(), Date.parse(subscription.expiresAt));
            const expiresAt = toTimestamp(startMs + TEST_PERIOD_MS);
            this.saveSubscription({ ...subscription, status: 'active', expiresAt });
        }
    }

    private listSubscriptions(userId?: string): Subscription[] {
        return this.subscriptions.filter((item) => userId === undefined || item.userId === userId);
    }

    private saveSubscription(subscription: Subscription): Subscription {
        const others = this.subscriptions.filter(({ userId }) => userId !== subscription.userId);
        this.subscriptions = [...others, subscription];
        if (this.filePath) writeFileSync(this.filePath, JSON.stringify(this.subscriptions));
        return subscription;
    }
}
