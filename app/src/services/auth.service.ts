import type { AuthResponse } from '@leeside/core/model';
import { StorageWriteError } from './errors';
import { sendRequest } from './http.service';
import type { DataPlatform } from './platform';
import { UserData } from './user-data.service';

export interface Credentials {
    email: string;
    password: string;
}

export interface Registration extends Credentials {
    displayName: string;
}

/** `password` is the new password. */
export interface Recovery extends Credentials {
    code: string;
}

export type SessionState =
    | { status: 'loading' | 'signedOut'; userData?: undefined }
    | { status: 'signedIn'; userData: UserData };

/** A token is kept per server. Secure store keys allow only letters, digits, `.`, `-` and `_`. */
export function getSessionKey(apiUrl: string): string {
    return `leeside.session.v1.${apiUrl.replace(/[^\w.-]+/g, '_')}`;
}

/** Owns the stored token and the signed-in user's data. Only the user ever ends a session. */
export class AuthService {
    private state: SessionState = { status: 'loading' };
    private readonly listeners = new Set<() => void>();
    private readonly sessionKey: string;

    constructor(readonly platform: DataPlatform) {
        this.sessionKey = getSessionKey(platform.apiUrl);
    }

    readonly getState = (): SessionState => this.state;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    /** Opens the stored session, if any, without contacting the server. */
    async restoreSession(): Promise<void> {
        const session = await this.readStoredSession().catch(() => null);
        if (session) await this.openSession(session);
        else this.setState({ status: 'signedOut' });
    }

    /** Also renews an expired session, keeping its queue. */
    readonly signIn = (credentials: Credentials): Promise<void> =>
        this.authenticate('/auth/login', credentials);

    readonly register = (registration: Registration): Promise<void> =>
        this.authenticate('/auth/register', registration);

    /** Resolves whether or not `email` is registered. */
    readonly requestRecoveryCode = async (email: string): Promise<void> => {
        const { transport } = this.platform;
        await sendRequest(transport, { method: 'POST', path: '/auth/recovery', body: { email } });
    };

    /** Sets a new password and signs in. */
    readonly recoverAccount = (recovery: Recovery): Promise<void> =>
        this.authenticate('/auth/recovery/confirm', recovery);

    /** Works offline. Unsent writes stay on disk for this user's next sign-in. */
    readonly signOut = async (): Promise<void> => {
        const { userData } = this.state;
        if (!userData) return;
        await this.platform.secrets.removeItem(this.sessionKey);
        // Offline, the server's session is left to expire: no copy of its token remains.
        userData.callApi({ method: 'POST', path: '/auth/logout' }).catch(() => undefined);
        this.setState({ status: 'signedOut' });
        await userData.clearCache();
    };

    readonly deleteAccount = async (): Promise<void> => {
        const { userData } = this.state;
        if (!userData) return;
        await userData.callApi({ method: 'DELETE', path: '/account' });
        await this.platform.secrets.removeItem(this.sessionKey);
        this.setState({ status: 'signedOut' });
        await userData.clearAllData();
    };

    private async readStoredSession(): Promise<AuthResponse | null> {
        const entry = await this.platform.secrets.getItem(this.sessionKey);
        return entry === null ? null : (JSON.parse(entry) as AuthResponse);
    }

    private async authenticate(path: string, body: object): Promise<void> {
        const { transport, secrets } = this.platform;
        const response = await sendRequest<AuthResponse>(transport, { method: 'POST', path, body });
        try {
            await secrets.setItem(this.sessionKey, JSON.stringify(response.body));
        } catch (cause) {
            throw new StorageWriteError({ cause });
        }
        await this.openSession(response.body);
    }

    private async openSession(session: AuthResponse): Promise<void> {
        if (this.state.userData?.getUser().id === session.user.id) {
            this.state.userData.renewSession(session);
            return;
        }
        const userData = new UserData(this.platform, session);
        await userData.loadFromDisk();
        this.setState({ status: 'signedIn', userData });
    }

    private setState(state: SessionState): void {
        this.state.userData?.close();
        this.state = state;
        for (const listener of this.listeners) listener();
    }
}
