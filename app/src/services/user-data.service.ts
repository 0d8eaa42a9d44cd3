import type { AuthResponse, User } from '@leeside/core/model';
import { clearStorage, scopeStorage, type DeviceStorage } from '../storage/device-storage';
import { createAppStore } from '../store/store';
import { connectionChanged } from '../store/sync.slice';
import { UnreachableError } from './errors';
import { sendRequest, type HttpRequest } from './http.service';
import { PhotoCache } from './photo/photo-cache.service';
import type { DataPlatform } from './platform';
import { AnalysisCache } from './run-analysis.service';
import { TerrainCache } from './run.service';
import { createServerActions, type ServerActions } from './server-actions.service';
import { StoredValues } from './stored-value.service';
import type { ServiceContext } from './sync/context';
import { SnapshotCache } from './sync/snapshot-cache';
import { SyncEngine } from './sync/sync-engine';
import { WriteQueue } from './sync/write-queue';
import { createWrites, type Writes } from './sync/writes';
import { ForecastCache } from './weather.service';

/** The store, storage and services of one signed-in user. */
export class UserData {
    readonly store = createAppStore();
    readonly writeQueue: WriteQueue;
    readonly writes: Writes;
    readonly engine: SyncEngine;
    readonly serverActions: ServerActions;
    readonly values: StoredValues;
    readonly analyses: AnalysisCache;
    readonly photos: PhotoCache;
    private readonly storage: DeviceStorage;
    private readonly snapshotCache: SnapshotCache;
    private readonly forecastCache: ForecastCache;
    private readonly terrainCache: TerrainCache;
    private isClosed = false;

    constructor(
        private readonly platform: DataPlatform,
        private session: AuthResponse
    ) {
        this.storage = scopeStorage(platform.storage, `leeside.${session.user.id}`);
        const queueContext = this.createContext('queue');
        this.writeQueue = new WriteQueue(queueContext);
        this.writes = createWrites(queueContext, this.writeQueue, () => void this.engine.syncNow());
        this.values = new StoredValues(this.createContext('values'));
        this.snapshotCache = new SnapshotCache(this.createContext('cache.records'));
        this.forecastCache = new ForecastCache(this.createContext('cache.forecasts'));
        this.terrainCache = new TerrainCache(this.createContext('cache.terrain'));
        this.analyses = new AnalysisCache(this.store, this.terrainCache);
        const photoStorage = { ...platform.storage, files: platform.photoFiles };
        this.photos = new PhotoCache(
            { ...queueContext, storage: scopeStorage(photoStorage, session.user.id) },
            this.writeQueue
        );
        this.engine = new SyncEngine({
            store: this.store,
            clock: platform.clock,
            writeQueue: this.writeQueue,
            snapshotCache: this.snapshotCache,
            onServerReached: () => void this.prefetchDownloads(),
        });
        this.serverActions = createServerActions(queueContext, this);
    }

    /** After `close`, no request starts and no response is delivered, so nothing is cached again. */
    readonly callApi = async <Body = void>(request: HttpRequest) => {
        if (this.isClosed) throw new UnreachableError();
        const { transport } = this.platform;
        const response = await sendRequest<Body>(transport, request, this.session.token);
        if (this.isClosed) throw new UnreachableError();
        return response;
    };

    /** For a native library that calls the API itself. */
    getAuthorizationHeader(): string {
        return `Bearer ${this.session.token}`;
    }

    getUser(): User {
        return this.store.getState().records.view?.user ?? this.session.user;
    }

    /** Fills the store from disk. Never rejects: the first sync reports an unreadable queue. */
    async loadFromDisk(): Promise<void> {
        await Promise.allSettled([
            this.snapshotCache.loadSnapshot(this.session.user),
            this.writeQueue.loadQueue(),
            this.values.loadValues(),
            this.forecastCache.loadForecasts(),
            this.terrainCache.loadFileIndex(),
        ]);
    }

    /** Resumes syncing with a new token for the same user. */
    renewSession(session: AuthResponse): void {
        this.session = session;
        this.store.dispatch(connectionChanged('connecting'));
        void this.engine.syncNow();
    }

    close(): void {
        this.isClosed = true;
        this.engine.stopPolling();
    }

    /** Deletes what the server can supply again, and keeps the queue and the stored values. */
    async clearCache(): Promise<void> {
        await clearStorage(scopeStorage(this.storage, 'cache'));
        await this.photos.images.clearImages();
    }

    async clearAllData(): Promise<void> {
        await clearStorage(this.storage);
        await this.photos.images.clearImages();
    }

    /** Runs beside the sync loop, so that a slow download never delays a write. */
    private async prefetchDownloads(): Promise<void> {
        await Promise.allSettled([
            this.forecastCache.refreshForecasts(),
            this.terrainCache.refreshTerrain(),
            this.photos.refreshPhotos(),
        ]);
    }

    private createContext(scope: string): ServiceContext {
        return {
            userId: this.session.user.id,
            store: this.store,
            callApi: this.callApi,
            storage: scopeStorage(this.storage, scope),
            clock: this.platform.clock,
            createId: this.platform.createId,
        };
    }
}
