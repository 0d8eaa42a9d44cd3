import type { Timestamp } from '@leeside/core/model';

export interface Product {
    id: string;
    /** The price of one period, formatted by the store in the buyer's currency. */
    displayPrice: string;
    period: 'month' | 'year';
}

/** A subscription as the store reports it. Only the server's check of `receipt` grants Pro. */
export interface StoreEntitlement {
    productId: string;
    /** In the past after a lapse or a refund. */
    expiresAt: Timestamp;
    receipt: string;
}

/** Store billing for one account. A method that rejects with a DisplayableError has it shown. */
export interface BillingService {
    /** The first product is the default choice. */
    getProducts(): Promise<Product[]>;
    /** Resolves to null if the user cancels, and rejects if the store refuses. */
    purchase(productId: string): Promise<StoreEntitlement | null>;
    /** Refreshes the store's records, which may prompt the user. Null if nothing was bought. */
    restore(): Promise<StoreEntitlement | null>;
    /** Like `restore`, but polled, so it must be cheap and must never prompt. */
    currentEntitlement(): Promise<StoreEntitlement | null>;
}

/** The store must record `userId` with each purchase: the server accepts it only from that user. */
export type BillingServiceFactory = (userId: string) => BillingService;
