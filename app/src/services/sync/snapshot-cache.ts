import type { Snapshot, User } from '@leeside/core/model';
import { DocumentStore } from '../../storage/document-store';
import { snapshotChanged } from '../../store/records.slice';
import { snapshotLoaded } from '../../store/sync.slice';
import { UnreachableError } from '../errors';
import type { ServiceContext } from './context';
import { createEmptySnapshot } from './overlay';

const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_TIMEOUT_MS = 60_000;

/** The read-only copy of the user's records on the server. */
export class SnapshotCache {
    private readonly documents: DocumentStore;
    /** The ETag of the snapshot on disk, if it was fetched since launch. */
    private etag?: string;

    constructor(private readonly context: ServiceContext) {
        this.documents = new DocumentStore(context.storage, context.createId);
    }

    /** An unreadable snapshot counts as absent, because the next sync replaces it. */
    async loadSnapshot(user: User): Promise<void> {
        const { store } = this.context;
        const snapshot = await this.documents
            .readDocument<Snapshot>(SNAPSHOT_KEY)
            .catch(() => undefined);
        // The defaults supply the collections that the release which stored it did not have.
        store.dispatch(snapshotChanged({ ...createEmptySnapshot(user), ...snapshot }));
        if (snapshot) store.dispatch(snapshotLoaded());
    }

    /** Shows the server's current snapshot, and resolves once it is also on disk. */
    async fetchSnapshot(): Promise<void> {
        const { callApi, store, userId } = this.context;
        const { status, body, etag } = await callApi<Partial<Snapshot>>({
            method: 'GET',
            path: '/sync',
            headers: this.etag ? { 'If-None-Match': this.etag } : {},
            timeoutMs: SNAPSHOT_TIMEOUT_MS,
        });
        if (status === 304) return;
        if (body.user?.id !== userId) throw new UnreachableError();
        store.dispatch(snapshotChanged({ ...createEmptySnapshot(body.user), ...body }));
        store.dispatch(snapshotLoaded());
        this.etag = undefined;
        await this.documents.writeDocument(SNAPSHOT_KEY, body);
        this.etag = etag;
    }
}
