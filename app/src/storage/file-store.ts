import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './device-storage';

/** The document directory, unlike the cache directory, is never purged by the system. */
function getDataDirectory(): Directory {
    const directory = new Directory(Paths.document, 'data');
    directory.create({ idempotent: true });
    return directory;
}

function deleteIfPresent(file: File): void {
    if (file.exists) file.delete();
}

/** Turns a throw from a synchronous file system call into a rejection. */
function runAsPromise<T>(task: () => T): Promise<T> {
    return Promise.resolve().then(task);
}

export const fileStore: FileStore = {
    async readFile(fileName) {
        const file = new File(getDataDirectory(), fileName);
        return file.exists ? file.bytes() : undefined;
    },

    readFormPart: (fileName, mimeType) =>
        runAsPromise(() => {
            const file = new File(getDataDirectory(), fileName);
            // React Native's FormData streams a file from this descriptor, and takes no real Blob.
            const descriptor = { uri: file.uri, name: 'upload', type: mimeType };
            return file.exists ? (descriptor as unknown as Blob) : undefined;
        }),

    async writeFile(fileName, bytes) {
        const partialFileName = `${fileName}.partial`;
        try {
            const partialFile = new File(Paths.cache, partialFileName);
            partialFile.create({ overwrite: true });
            partialFile.write(bytes);
            await partialFile.move(new File(getDataDirectory(), fileName), { overwrite: true });
        } catch (error) {
            deleteIfPresent(new File(Paths.cache, partialFileName));
            throw error;
        }
    },

    deleteFile: (fileName) =>
        runAsPromise(() => deleteIfPresent(new File(getDataDirectory(), fileName))),

    listFiles: () =>
        runAsPromise(() =>
            getDataDirectory()
                .list()
                .map((file) => ({ fileName: file.name, byteCount: file.size ?? 0 }))
        ),
};
