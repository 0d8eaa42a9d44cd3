import { scopeStorage, type FileStore } from '../../storage/device-storage';
import { DocumentStore } from '../../storage/document-store';
import { Mutex } from '../../storage/mutex';
import { queueChanged } from '../../store/records.slice';
import { StorageWriteError } from '../errors';
import type { ServiceContext } from './context';
import { markAccepted, markRefused } from './queue-transitions';
import { listSendableWrites, type Queue } from './queued-write';
import { sendWrite } from './send-write';

const QUEUE_KEY = 'writes';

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

    /** Sends the sendable writes one at a time. Rejects at the first that must be sent again. */
    async sendPendingWrites(): Promise<void> {
        let write = listSendableWrites(await this.loadQueue()).at(0);
        while (write) {
            const writeId = write.id;
            const outcome = await sendWrite(this.context.callApi, write, this.uploadFiles);
            const nextQueue = await this.updateQueue((queue) =>
                'refusal' in outcome
                    ? markRefused(queue, writeId, outcome.refusal)
                    : markAccepted(queue, writeId, outcome.serverRecord)
            );
            write = listSendableWrites(nextQueue).at(0);
        }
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
