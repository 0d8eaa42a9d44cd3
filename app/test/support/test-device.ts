import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Forecast, Snapshot } from '@leeside/core/model';
import { encodeAnalysis, type TerrainAnalysis } from '@leeside/core/terrain';
import { AuthService, getSessionKey } from '../../src/services/auth.service';
import type { Transport } from '../../src/services/http.service';
import type { Clock } from '../../src/services/platform';
import type { CollectionName } from '../../src/services/sync/collections';
import type { Writes } from '../../src/services/sync/writes';
import type { UserData } from '../../src/services/user-data.service';
import { scopeStorage } from '../../src/storage/device-storage';
import { DocumentStore } from '../../src/storage/document-store';
import { selectRecords } from '../../src/store/selectors';
import type { RootState } from '../../src/store/store';
import { NOW_MS } from './builders';
import { MemoryStorage } from './memory-storage';

export const API_URL = 'http://api.test';

export const unreachableTransport: Transport = () => Promise.reject(new Error('Network Error'));

/** Lets all pending in-memory I/O finish, since it runs on microtasks alone. */
export function flushPromises(): Promise<void> {
    return setImmediate();
}

/** A clock whose time and timers move only in `advanceBy`. */
export class ManualClock implements Clock {
    private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();

    constructor(private timeMs = NOW_MS) {}

    readonly getTimeMs = () => this.timeMs;

    readonly setTimer = (callback: () => void, delayMs: number) => {
        const timer = { dueAtMs: this.timeMs + delayMs, callback };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    };

    listDelaysMs(): number[] {
        return [...this.timers].map((timer) => timer.dueAtMs - this.timeMs);
    }

    advanceBy(durationMs: number): void {
        this.timeMs += durationMs;
        for (const timer of [...this.timers]) {
            if (timer.dueAtMs <= this.timeMs && this.timers.delete(timer)) timer.callback();
        }
    }
}

export interface CachedDownloads {
    /** By property id. */
    forecasts?: Record<string, Forecast>;
    /** By property id. */
    analyses?: Record<string, TerrainAnalysis>;
}

/** One phone: the real data layer over in-memory storage, which persists across `launchApp`. */
export class TestDevice {
    readonly storage = new MemoryStorage();
    readonly secretStorage = new MemoryStorage();
    auth: AuthService;

    /** `transport` can be replaced at any time. */
    constructor(
        public transport = unreachableTransport,
        readonly clock = new ManualClock()
    ) {
        this.auth = this.createAuthService();
    }

    get userData(): UserData {
        const { status, userData } = this.auth.getState();
        if (!userData) throw new Error(`Expected session status signedIn, got ${status}`);
        return userData;
    }

    get writes(): Writes {
        return this.userData.writes;
    }

    get state(): RootState {
        return this.userData.store.getState();
    }

    readonly getRecords = <Name extends CollectionName>(collection: Name) =>
        selectRecords(this.state, collection);

    syncNow(): Promise<void> {
        return this.userData.engine.syncNow();
    }

    /** Starts the app, or restarts it, from what is on disk. */
    async launchApp(): Promise<void> {
        this.auth.getState().userData?.close();
        this.auth = this.createAuthService();
        await this.auth.restoreSession();
    }

    /** Stores a session and its cache, as an earlier online launch would have left them. */
    async seedSession(token: string, snapshot: Snapshot, downloads: CachedDownloads = {}) {
        const { user } = snapshot;
        this.secretStorage.entries.set(getSessionKey(API_URL), JSON.stringify({ token, user }));
        const cache = scopeStorage(this.storage, `leeside.${user.id}.cache`);
        const documents = new DocumentStore(cache, randomUUID);
        await documents.writeDocument('records.snapshot', snapshot);
        for (const [propertyId, forecast] of Object.entries(downloads.forecasts ?? {})) {
            await documents.writeDocument(`forecasts.${propertyId}`, forecast);
        }
        for (const [propertyId, analysis] of Object.entries(downloads.analyses ?? {})) {
            const doneRun = snapshot.runs.find(
                (run) => run.propertyId === propertyId && run.status === 'done'
            );
            const fileName = `terrain.${propertyId}.${doneRun?.id ?? randomUUID()}.bin`;
            await cache.files.writeFile(fileName, encodeAnalysis(analysis));
        }
    }

    private createAuthService(): AuthService {
        return new AuthService({
            apiUrl: API_URL,
            transport: (request) => this.transport(request),
            storage: this.storage,
            photoFiles: this.storage.files,
            secrets: this.secretStorage.keyValues,
            clock: this.clock,
            createId: randomUUID,
        });
    }
}
