import { randomUUID } from 'node:crypto';
import { generateCode } from '@leeside/api/auth/code';
import type { AuthResponse, User } from '@leeside/core/model';
import { DAY_MS, toTimestamp } from '@leeside/core/time';
import {
    normalizeCode,
    normalizeEmail,
    validateEmail,
    validateName,
    validatePassword,
} from '@leeside/core/validation';
import { assertValid, getOrRefuse, RefusalError, type RequestBody } from './refusal';

const PRO_PERIOD_MS = 365 * DAY_MS;

interface Account {
    user: User;
    password: unknown;
    tokens: Set<string>;
    recoveryCode?: string;
    receipt?: string;
}

/** The accounts stand-in: users in memory, with random tokens that sign nothing. */
export class InMemoryAccounts {
    private readonly accounts = new Map<string, Account>();

    constructor(private readonly getTimeMs: () => number) {}

    register({ email, password, displayName }: RequestBody): AuthResponse {
        assertValid(validateEmail(email), validatePassword(password), validateName(displayName));
        if (this.findAccount(email))
            throw new RefusalError(409, 'That e-mail already has an account.');
        const user: User = {
            id: randomUUID(),
            email: normalizeEmail(String(email)),
            displayName: String(displayName).trim(),
            createdAt: toTimestamp(this.getTimeMs()),
            isPro: false,
            proExpiresAt: null,
        };
        const account = { user, password, tokens: new Set<string>() };
        this.accounts.set(user.id, account);
        return this.startSession(account);
    }

    logIn({ email, password }: RequestBody): AuthResponse {
        const account = this.findAccount(email);
        if (!account || account.password !== password) {
            throw new RefusalError(401, 'That e-mail or password is not right.');
        }
        return this.startSession(account);
    }

    authenticate(token: string): User {
        const account = [...this.accounts.values()].find(({ tokens }) => tokens.has(token));
        if (!account) throw new RefusalError(401, 'You are signed out. Sign in to continue.');
        return account.user;
    }

    getUser(userId: string): User {
        return getOrRefuse(this.accounts, userId).user;
    }

    endSession(token: string): void {
        for (const { tokens } of this.accounts.values()) tokens.delete(token);
    }

    endAllSessions(userId: string): void {
        getOrRefuse(this.accounts, userId).tokens.clear();
    }

    deleteAccount(userId: string): void {
        this.accounts.delete(userId);
    }

    requestRecovery({ email }: RequestBody): void {
        assertValid(validateEmail(email));
        const account = this.findAccount(email);
        if (account) account.recoveryCode = generateCode();
    }

    /** Returns the code that the real API would have sent by e-mail. */
    getRecoveryCode(email: string): string | undefined {
        return this.findAccount(email)?.recoveryCode;
    }

    confirmRecovery({ email, code, password }: RequestBody): AuthResponse {
        assertValid(validatePassword(password));
        const account = this.findAccount(email);
        if (account?.recoveryCode !== normalizeCode(String(code))) {
            throw new RefusalError(400, 'That code is wrong or has expired.');
        }
        Object.assign(account, { password, recoveryCode: undefined, tokens: new Set() });
        return this.startSession(account);
    }

    /** Returns the only receipt that `submitReceipt` accepts from `userId`. */
    issueReceipt(userId: string): string {
        return (getOrRefuse(this.accounts, userId).receipt = randomUUID());
    }

    submitReceipt(userId: string, { receipt }: RequestBody): User {
        const account = getOrRefuse(this.accounts, userId);
        if (!receipt || receipt !== account.receipt) {
            throw new RefusalError(400, 'That purchase could not be verified.');
        }
        const proExpiresAt = toTimestamp(this.getTimeMs() + PRO_PERIOD_MS);
        return Object.assign(account.user, { isPro: true, proExpiresAt });
    }

    private findAccount(email: unknown): Account | undefined {
        const normalizedEmail = normalizeEmail(String(email));
        return [...this.accounts.values()].find(({ user }) => user.email === normalizedEmail);
    }

    private startSession({ user, tokens }: Account): AuthResponse {
        const token = randomUUID();
        tokens.add(token);
        return { token, user };
    }
}
