import { DocumentStore } from '../../storage/document-store';
import { Mutex } from '../../storage/mutex';
import { queueChanged } from '../../store/records.slice';
import type { ServiceContext } from './context';
import { markAccepted, markRefused } from './queue-transitions';
import { listSendableWrites, type Queue } from './queued-write';
import { sendWrite } from './send-write';

const QUEUE_KEY = 'writes';

/** The persisted write queue. The store only ever shows a queue that is on disk. */
export class WriteQueue {
    private readonly mutex = new Mutex();
    private readonly documents: DocumentStore;

    constructor(private readonly context: ServiceContext) {
        this.documents = new DocumentStore(context.storage, context.createId);
    }

    loadQueue(): Promise<Queue> {
        return this.updateQueue((queue) => queue);
    }

    /**
     * Reads the queue from disk, applies `transition` and stores the result. Reading first means
     * that an unreadable queue, or one that another browser tab changed, is not overwritten.
     */
    updateQueue(transition: (queue: Queue) => Queue): Promise<Queue> {
        const { store } = this.context;
        return this.mutex.runExclusive(async () => {
            const queue = (await this.documents.readDocument<Queue>(QUEUE_KEY)) ?? [];
            store.dispatch(queueChanged(queue));
            const nextQueue = transition(queue);
            if (nextQueue !== queue) {
                await this.documents.writeDocument(QUEUE_KEY, nextQueue);
                store.dispatch(queueChanged(nextQueue));
            }
            return nextQueue;
        });
    }

    /** Sends the sendable writes one at a time. Rejects at the first that must be sent again. */
    async sendPendingWrites(): Promise<void> {
        let write = listSendableWrites(await this.loadQueue()).at(0);
        while (write) {
            const writeId = write.id;
            const outcome = await sendWrite(this.context, write);
            const nextQueue = await this.updateQueue((queue) =>
                'refusal' in outcome
                    ? markRefused(queue, writeId, outcome.refusal)
                    : markAccepted(queue, writeId, outcome.serverRecord)
            );
            write = listSendableWrites(nextQueue).at(0);
        }
    }
}
