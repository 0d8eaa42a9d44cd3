import { DocumentStore } from '../storage/document-store';
import { valueChanged } from '../store/values.slice';
import { coalesceCalls } from './sync/coalesce-calls';
import type { ServiceContext } from './sync/context';
import { cloneJson, shareStructure } from './sync/json';

/** One user's JSON values that stay on the device, such as preferences and drafts. */
export class StoredValues {
    private readonly documents: DocumentStore;
    private readonly writers = new Map<string, () => Promise<void>>();

    constructor(private readonly context: ServiceContext) {
        this.documents = new DocumentStore(context.storage, context.createId);
    }

    async loadValues(): Promise<void> {
        const keys = await this.documents.listKeys();
        await Promise.allSettled(
            keys.map(async (key) => {
                const value = await this.documents.readDocument(key);
                this.context.store.dispatch(valueChanged({ key, value }));
            })
        );
    }

    /** Shows `value` at once, and resolves once it is on disk. `undefined` deletes the value. */
    setValue(key: string, value: unknown): Promise<void> {
        const { store } = this.context;
        const copy = value === undefined ? undefined : cloneJson(value);
        store.dispatch(
            valueChanged({ key, value: shareStructure(store.getState().values[key], copy) })
        );
        // Dragging a vertex sets a draft on every frame, and only the latest needs to be written.
        const writeLatest = this.writers.get(key) ?? coalesceCalls(() => this.writeValue(key));
        this.writers.set(key, writeLatest);
        return writeLatest();
    }

    private writeValue(key: string): Promise<void> {
        const value = this.context.store.getState().values[key];
        return value === undefined
            ? this.documents.deleteDocument(key)
            : this.documents.writeDocument(key, value);
    }
}
