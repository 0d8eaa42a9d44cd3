import { isRunActive, selectRecords } from '../../store/selectors';
import { connectionChanged, type Connection } from '../../store/sync.slice';
import { ApiError, StorageReadError, StorageWriteError, UnreachableError } from '../errors';
import { coalesceCalls } from './coalesce-calls';
import type { ServiceContext } from './context';
import type { SnapshotCache } from './snapshot-cache';
import type { WriteQueue } from './write-queue';

export const IDLE_INTERVAL_MS = 30_000;
export const ACTIVE_RUN_INTERVAL_MS = 1000;
/** After this many polls of an active run, the interval doubles, in case the run is stuck. */
const POLLS_PER_DOUBLING = 60;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SyncEngineOptions extends Pick<ServiceContext, 'store' | 'clock'> {
    writeQueue: WriteQueue;
    snapshotCache: SnapshotCache;
    /** Called after each sync that reached the server. */
    onServerReached: () => void;
}

function classifyFailure(error: unknown): Connection {
    if (error instanceof UnreachableError) return 'offline';
    if (error instanceof StorageWriteError) return 'storageFull';
    if (error instanceof StorageReadError) return 'storageUnreadable';
    const isUnauthorized = error instanceof ApiError && error.body.statusCode === 401;
    return isUnauthorized ? 'sessionExpired' : 'serverError';
}

/** Decides when to sync. One sync sends the queue and then fetches the snapshot. */
export class SyncEngine {
    private isPolling = false;
    private failureCount = 0;
    private activeRunPollCount = 0;
    private cancelTimer?: () => void;

    constructor(private readonly options: SyncEngineOptions) {}

    /** Resolves after a sync that started after the call. The outcome is the store's `connection`. */
    readonly syncNow = coalesceCalls(() => this.runSync());

    startPolling(): void {
        this.isPolling = true;
        this.failureCount = 0;
        void this.syncNow();
    }

    stopPolling(): void {
        this.isPolling = false;
        this.cancelTimer?.();
    }

    private async runSync(): Promise<void> {
        const { store, clock } = this.options;
        this.cancelTimer?.();
        if (store.getState().sync.connection === 'sessionExpired') return;
        const connection = await this.exchangeChanges();
        this.failureCount = connection === 'online' ? 0 : this.failureCount + 1;
        const hasActiveRun =
            connection === 'online' && selectRecords(store.getState(), 'runs').some(isRunActive);
        this.activeRunPollCount = hasActiveRun ? this.activeRunPollCount + 1 : 0;
        store.dispatch(connectionChanged(connection));
        if (this.isPolling && connection !== 'sessionExpired') {
            this.cancelTimer = clock.setTimer(() => void this.syncNow(), this.getNextDelayMs());
        }
    }

    private async exchangeChanges(): Promise<Connection> {
        const sendFailure = await this.options.writeQueue
            .sendPendingWrites()
            .catch(classifyFailure);
        if (sendFailure === 'offline' || sendFailure === 'sessionExpired') return sendFailure;
        // A write that the server or the disk keeps failing must not keep other changes away.
        const fetchFailure = await this.refreshSnapshot().catch(classifyFailure);
        if (!fetchFailure || fetchFailure === 'storageFull') this.options.onServerReached();
        return fetchFailure ?? sendFailure ?? 'online';
    }

    private async refreshSnapshot(): Promise<void> {
        const { store, writeQueue, snapshotCache } = this.options;
        // Only the writes accepted before the request are certain to be in its response.
        const acceptedIds = store
            .getState()
            .records.queue.filter((write) => write.status === 'accepted')
            .map((write) => write.id);
        await snapshotCache.fetchSnapshot();
        if (acceptedIds.length === 0) return;
        await writeQueue.updateQueue((queue) =>
            queue.filter(({ id }) => !acceptedIds.includes(id))
        );
    }

    private getNextDelayMs(): number {
        if (this.failureCount > 0) {
            return Math.min(MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
        }
        if (this.activeRunPollCount === 0) return IDLE_INTERVAL_MS;
        const doublingCount = Math.floor(this.activeRunPollCount / POLLS_PER_DOUBLING);
        return Math.min(ACTIVE_RUN_INTERVAL_MS * 2 ** doublingCount, IDLE_INTERVAL_MS);
    }
}
