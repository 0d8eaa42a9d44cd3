import { scopeStorage, type FileStore } from '../../storage/device-storage';
import { DocumentStore } from '../../storage/document-store';
import { Mutex } from '../../storage/mutex';
import { queueChanged } from '../../store/records.slice';
import { ApiError, StorageWriteError } from '../errors';
import type { ServiceContext } from './context';
import { markAccepted, markRefused } from './queue-transitions';
import { listSendableWrites, type Queue, type QueuedWrite } from './queued-write';
import { sendWrite } from './send-write';

const QUEUE_KEY = 'writes';
/** After this many 500s, a write no longer blocks those that do not depend on it. */
export const MAX_BLOCKING_ERROR_COUNT = 5;

/** The file that is sent with the create of record `recordId`. */
export interface Upload {
    recordId: string;
    bytes: Uint8Array;
}

/** The persisted write queue. The store only ever shows a queue that is on disk. */
export class WriteQueue {
    private readonly mutex = new Mutex();
    private readonly documents: DocumentStore;
    private readonly uploadFiles: FileStore;
    private readonly internalErrorCounts = new Map<string, number>();

    constructor(private readonly context: ServiceContext) {
        this.documents = new DocumentStore(context.storage, context.createId);
        this.uploadFiles = scopeStorage(context.storage, 'uploads').files;
    }

    loadQueue(): Promise<Queue> {
        return this.updateQueue((queue) => queue);
    }

    /**
     * Reads the queue from disk, applies `transition` and stores the result. Reading first means
     * that an unreadable queue, or one that another browser tab changed, is not overwritten.
     */
    updateQueue(transition: (queue: Queue) => Queue, uploads: Upload[] = []): Promise<Queue> {
        const { store } = this.context;
        return this.mutex.runExclusive(async () => {
            const queue = (await this.documents.readDocument<Queue>(QUEUE_KEY)) ?? [];
            store.dispatch(queueChanged(queue));
            const nextQueue = transition(queue);
            if (nextQueue === queue) return queue;
            try {
                await this.writeUploads(uploads);
                await this.documents.writeDocument(QUEUE_KEY, nextQueue);
                store.dispatch(queueChanged(nextQueue));
                return nextQueue;
            } finally {
                // A file that cannot be deleted now is deleted after the next change.
                await this.deleteUnusedUploads().catch(() => undefined);
            }
        });
    }

    /** Returns the file of a queued create, if it has one. */
    readUpload(recordId: string): Promise<Uint8Array | undefined> {
        return this.uploadFiles.readFile(recordId);
    }

    /**
     * Sends the sendable writes one at a time, and rejects if one must be sent again. It stops at
     * that write, unless the server keeps failing it: then the independent writes are sent first.
     */
    async sendPendingWrites(skippedIds: string[] = []): Promise<void> {
        let write = listSendableWrites(await this.loadQueue(), skippedIds).at(0);
        while (write) {
            const writeId = write.id;
            try {
                write = listSendableWrites(await this.settleWrite(write), skippedIds).at(0);
            } catch (error) {
                if (this.countInternalErrors(writeId, error) >= MAX_BLOCKING_ERROR_COUNT) {
                    await this.sendPendingWrites([...skippedIds, writeId]);
                }
                throw error;
            }
        }
    }

    private async settleWrite(write: QueuedWrite): Promise<Queue> {
        const outcome = await sendWrite(this.context.callApi, write, this.uploadFiles);
        return this.updateQueue((queue) =>
            'refusal' in outcome
                ? markRefused(queue, write.id, outcome.refusal)
                : markAccepted(queue, write.id, outcome.serverRecord)
        );
    }

    /** Returns how many 500s the write has had since launch, or 0 if `error` is not one. */
    private countInternalErrors(writeId: string, error: unknown): number {
        if (!(error instanceof ApiError && error.body.statusCode === 500)) return 0;
        const errorCount = (this.internalErrorCounts.get(writeId) ?? 0) + 1;
        this.internalErrorCounts.set(writeId, errorCount);
        return errorCount;
    }

    private async writeUploads(uploads: Upload[]): Promise<void> {
        try {
            for (const { recordId, bytes } of uploads)
                await this.uploadFiles.writeFile(recordId, bytes);
        } catch (cause) {
            throw new StorageWriteError({ cause });
        }
    }

    private async deleteUnusedUploads(): Promise<void> {
        const { queue } = this.context.store.getState().records;
        for (const { fileName } of await this.uploadFiles.listFiles()) {
            const isUsed = queue.some((write) => write.record.id === fileName);
            if (!isUsed) await this.uploadFiles.deleteFile(fileName);
        }
    }
}
