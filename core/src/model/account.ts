import type { Timestamp } from './common';

export interface User {
    id: string;
    email: string;
    displayName: string;
    createdAt: Timestamp;
    isPro: boolean;
    proExpiresAt: Timestamp | null;
}

export interface AuthResponse {
    token: string;
    user: User;
}

export interface Entitlement {
    userId: string;
    productId: string;
    originalTransactionId: string;
    expiresAt: Timestamp;
    status: 'active' | 'expired' | 'revoked';
}

export interface RunUsage {
    /** The UTC calendar month, as `YYYY-MM`. */
    month: string;
    /** Runs that the user started in `month`, excluding failed runs. */
    runCount: number;
}
