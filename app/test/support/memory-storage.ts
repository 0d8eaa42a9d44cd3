import type { DeviceStorage, FileStore, KeyValueStore } from '../../src/storage/device-storage';

/** Device storage in memory. While `isFull` is set, every write fails and changes nothing. */
export class MemoryStorage implements DeviceStorage {
    isFull = false;
    readonly entries = new Map<string, string>();
    readonly fileContents = new Map<string, Uint8Array>();

    readonly keyValues: KeyValueStore = {
        getItem: async (key) => this.entries.get(key) ?? null,
        setItem: async (key, value) => this.writeEntry(this.entries, key, value),
        removeItem: async (key) => void this.entries.delete(key),
        getAllKeys: async () => [...this.entries.keys()],
    };

    readonly files: FileStore = {
        readFile: async (fileName) => this.fileContents.get(fileName),
        readFormPart: async (fileName, mimeType) => {
            const bytes = this.fileContents.get(fileName);
            return bytes && new Blob([bytes.slice()], { type: mimeType });
        },
        getFileUri: async (fileName) =>
            this.fileContents.has(fileName) ? `file:///${fileName}` : undefined,
        writeFile: async (fileName, bytes) => this.writeEntry(this.fileContents, fileName, bytes),
        deleteFile: async (fileName) => void this.fileContents.delete(fileName),
        listFiles: async () =>
            [...this.fileContents].map(([fileName, bytes]) => ({
                fileName,
                byteCount: bytes.length,
            })),
    };

    private writeEntry<T>(map: Map<string, T>, key: string, value: T): void {
        if (this.isFull) throw new Error(`ENOSPC: no space left to write ${key}`);
        map.set(key, value);
    }
}
