import { strFromU8, strToU8 } from 'fflate';
import { StorageReadError, StorageWriteError } from '../services/errors';
import type { DeviceStorage } from './device-storage';
import { Mutex } from './mutex';

const FORMAT_VERSION = 1;

// Android's AsyncStorage holds 6 MB in total and cannot read back an entry over 2 MB.
export const MAX_INLINE_DOCUMENT_LENGTH = 256 * 1024;
export const MAX_INLINE_TOTAL_LENGTH = 1024 * 1024;

type Envelope<T> = { version: number } & ({ data: T } | { fileName: string });

/**
 * Stores versioned JSON documents in the key-value store. A document that would exceed the inline
 * limits goes to a new file, and its entry names that file, so every write stays atomic.
 */
export class DocumentStore {
    private readonly mutex = new Mutex();
    private readonly entryLengths = new Map<string, number>();

    constructor(
        private readonly storage: DeviceStorage,
        private readonly createId: () => string
    ) {}

    listKeys(): Promise<readonly string[]> {
        return this.storage.keyValues.getAllKeys();
    }

    /** Returns undefined for an absent key, and rejects with StorageReadError if it is unreadable. */
    readDocument<T>(key: string): Promise<T | undefined> {
        return this.mutex.runExclusive(async () => {
            try {
                const entry = await this.storage.keyValues.getItem(key);
                if (entry === null) return undefined;
                this.entryLengths.set(key, entry.length);
                return await this.openEnvelope(JSON.parse(entry) as Envelope<T>);
            } catch (cause) {
                throw new StorageReadError({ cause });
            }
        });
    }

    /** Rejects with StorageWriteError on failure, leaving the previous document intact. */
    writeDocument(key: string, data: unknown): Promise<void> {
        return this.replaceEntry(key, async () => {
            let entry = JSON.stringify({ version: FORMAT_VERSION, data });
            if (!this.fitsInline(key, entry.length)) {
                const fileName = `${key}.${this.createId()}.json`;
                await this.storage.files.writeFile(fileName, strToU8(entry));
                entry = JSON.stringify({ version: FORMAT_VERSION, fileName });
            }
            await this.storage.keyValues.setItem(key, entry);
            this.entryLengths.set(key, entry.length);
        });
    }

    deleteDocument(key: string): Promise<void> {
        return this.replaceEntry(key, async () => {
            await this.storage.keyValues.removeItem(key);
            this.entryLengths.delete(key);
        });
    }

    /** Runs `replace`, then deletes the files of the key's earlier documents. */
    private replaceEntry(key: string, replace: () => Promise<void>): Promise<void> {
        const { files } = this.storage;
        return this.mutex.runExclusive(async () => {
            try {
                const staleFiles = (await files.listFiles()).filter(
                    ({ fileName }) => fileName.replace(/\.[^.]+\.json$/, '') === key
                );
                await replace();
                await Promise.allSettled(staleFiles.map((file) => files.deleteFile(file.fileName)));
            } catch (cause) {
                throw new StorageWriteError({ cause });
            }
        });
    }

    private async openEnvelope<T>(envelope: Envelope<T>): Promise<T> {
        if (envelope.version !== FORMAT_VERSION) {
            throw new Error(`Expected format version ${FORMAT_VERSION}, got ${envelope.version}`);
        }
        if ('data' in envelope) return envelope.data;
        const bytes = await this.storage.files.readFile(envelope.fileName);
        if (!bytes) throw new Error(`Document file ${envelope.fileName} does not exist`);
        return this.openEnvelope(JSON.parse(strFromU8(bytes)) as Envelope<T>);
    }

    private fitsInline(key: string, entryLength: number): boolean {
        let totalLength = entryLength;
        for (const [otherKey, length] of this.entryLengths) {
            if (otherKey !== key) totalLength += length;
        }
        return entryLength <= MAX_INLINE_DOCUMENT_LENGTH && totalLength <= MAX_INLINE_TOTAL_LENGTH;
    }
}
