import { createStore, del, entries, get, set } from 'idb-keyval';
import type { FileStore } from './device-storage';

/** Values are Blobs, so that listing them does not load their contents. */
function createFileStore(databaseName: string): FileStore {
    const database = createStore(databaseName, 'files');
    const objectUrls = new Map<string, string>();

    function revokeObjectUrl(fileName: string): void {
        const url = objectUrls.get(fileName);
        if (url) URL.revokeObjectURL(url);
        objectUrls.delete(fileName);
    }

    return {
        async readFile(fileName) {
            const blob = await get<Blob>(fileName, database);
            return blob && new Uint8Array(await blob.arrayBuffer());
        },

        async readFormPart(fileName, mimeType) {
            const blob = await get<Blob>(fileName, database);
            return blob && new Blob([blob], { type: mimeType });
        },

        async getFileUri(fileName) {
            const blob = await get<Blob>(fileName, database);
            if (blob && !objectUrls.has(fileName)) {
                objectUrls.set(fileName, URL.createObjectURL(blob));
            }
            return objectUrls.get(fileName);
        },

        async writeFile(fileName, bytes) {
            await set(fileName, new Blob([bytes.slice()]), database);
            revokeObjectUrl(fileName);
        },

        async deleteFile(fileName) {
            await del(fileName, database);
            revokeObjectUrl(fileName);
        },

        async listFiles() {
            const files = await entries<string, Blob>(database);
            return files.map(([fileName, blob]) => ({ fileName, byteCount: blob.size }));
        },
    };
}

export const fileStore = createFileStore('leeside');
export const photoFileStore = createFileStore('leeside-photos');
