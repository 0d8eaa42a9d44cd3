import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './device-storage';

function deleteIfPresent(file: File): void {
    if (file.exists) file.delete();
}

/** Turns a throw from a synchronous file system call into a rejection. */
function runAsPromise<T>(task: () => T): Promise<T> {
    return Promise.resolve().then(task);
}

function createFileStore(directoryName: string): FileStore {
    /** The document directory, unlike the cache directory, is never purged by the system. */
    function getDirectory(): Directory {
        const directory = new Directory(Paths.document, directoryName);
        directory.create({ idempotent: true });
        return directory;
    }
    const getFile = (fileName: string) => new File(getDirectory(), fileName);

    return {
        async readFile(fileName) {
            const file = getFile(fileName);
            return file.exists ? file.bytes() : undefined;
        },

        readFormPart: (fileName, mimeType) =>
            runAsPromise(() => {
                const file = getFile(fileName);
                // React Native's FormData streams a file from this descriptor, and takes no Blob.
                const descriptor = { uri: file.uri, name: 'upload', type: mimeType };
                return file.exists ? (descriptor as unknown as Blob) : undefined;
            }),

        getFileUri: (fileName) =>
            runAsPromise(() => {
                const file = getFile(fileName);
                return file.exists ? file.uri : undefined;
            }),

        async writeFile(fileName, bytes) {
            const partialFileName = `${fileName}.partial`;
            try {
                const partialFile = new File(Paths.cache, partialFileName);
                partialFile.create({ overwrite: true });
                partialFile.write(bytes);
                await partialFile.move(getFile(fileName), { overwrite: true });
            } catch (error) {
                deleteIfPresent(new File(Paths.cache, partialFileName));
                throw error;
            }
        },

        deleteFile: (fileName) => runAsPromise(() => deleteIfPresent(getFile(fileName))),

        listFiles: () =>
            runAsPromise(() =>
                getDirectory()
                    .list()
                    .map((file) => ({ fileName: file.name, byteCount: file.size ?? 0 }))
            ),
    };
}

export const fileStore = createFileStore('data');
export const photoFileStore = createFileStore('photos');
