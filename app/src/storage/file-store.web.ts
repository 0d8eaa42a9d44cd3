import { createStore, del, entries, get, set } from 'idb-keyval';
import type { FileStore } from './device-storage';

const database = createStore('leeside', 'files');

/** Values are Blobs, so that listing them does not load their contents. */
export const fileStore: FileStore = {
    async readFile(fileName) {
        const blob = await get<Blob>(fileName, database);
        return blob && new Uint8Array(await blob.arrayBuffer());
    },

    async readFormPart(fileName, mimeType) {
        const blob = await get<Blob>(fileName, database);
        return blob && new Blob([blob], { type: mimeType });
    },

    writeFile: (fileName, bytes) => set(fileName, new Blob([bytes.slice()]), database),

    deleteFile: (fileName) => del(fileName, database),

    async listFiles() {
        const files = await entries<string, Blob>(database);
        return files.map(([fileName, blob]) => ({ fileName, byteCount: blob.size }));
    },
};
