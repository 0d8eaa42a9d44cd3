import type { AuthResponse, ErrorBody, Photo, ScoutingRun } from '@leeside/core/model';
import axios, { type Method } from 'axios';
import { waitUntil } from './wait-until';

const REQUEST_TIMEOUT_MS = 60_000;

export interface Credentials {
    email: string;
    password: string;
}

export interface Account extends Credentials, AuthResponse {
    /** A client that is signed in to this account. */
    api: ApiClient;
}

export class ApiError extends Error {
    constructor(
        readonly status: number,
        message: string
    ) {
        super(message);
    }
}

/** Calls the Leeside API for sample data and tests. A refusal rejects with `ApiError`. */
export class ApiClient {
    constructor(
        private readonly apiUrl: string,
        private readonly token?: string
    ) {}

    async sendRequest<T>(method: Method, path: string, body?: object): Promise<T> {
        const { status, data } = await axios.request<unknown>({
            method,
            url: this.apiUrl + path,
            data: body,
            headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
            timeout: REQUEST_TIMEOUT_MS,
            proxy: false,
            validateStatus: null,
        });
        if (status < 400) return data as T;
        throw new ApiError(status, `${method} ${path}: ${status} ${(data as ErrorBody).message}`);
    }

    get<T>(path: string): Promise<T> {
        return this.sendRequest('GET', path);
    }

    post<T>(path: string, body: object = {}): Promise<T> {
        return this.sendRequest('POST', path, body);
    }

    uploadPhoto(buckYearId: string, jpeg: Uint8Array): Promise<Photo> {
        const form = new FormData();
        form.append('buckYearId', buckYearId);
        form.append('file', new Blob([new Uint8Array(jpeg)]), 'photo.jpg');
        return this.post('/photos', form);
    }

    registerAccount(registration: Credentials & { displayName: string }): Promise<Account> {
        return this.openSession('/auth/register', registration);
    }

    signIn({ email, password }: Credentials): Promise<Account> {
        return this.openSession('/auth/login', { email, password });
    }

    /** Starts a run and waits until it is done. Rejects with the reason if it fails. */
    async completeRun(propertyId: string, signal?: AbortSignal): Promise<ScoutingRun> {
        let run = await this.post<ScoutingRun>(`/properties/${propertyId}/runs`);
        const isDone = async () => {
            run = await this.get<ScoutingRun>(`/runs/${run.id}`);
            if (run.status === 'failed') throw new Error(`Run failed: ${run.failureReason}`);
            return run.status === 'done';
        };
        await waitUntil(`run ${run.id} is done`, isDone, signal);
        return run;
    }

    private async openSession(path: string, body: Credentials): Promise<Account> {
        const { token, user } = await this.post<AuthResponse>(path, body);
        const api = new ApiClient(this.apiUrl, token);
        return { email: body.email, password: body.password, token, user, api };
    }
}
