/** The subset of AsyncStorage that the app uses. `setItem` is atomic. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;

/** A flat directory of binary files. `writeFile` never leaves a partial file under `fileName`. */
export interface FileStore {
    readFile(fileName: string): Promise<Uint8Array | undefined>;
    /** Returns the file in the form that this platform's `FormData.append` takes. */
    readFormPart(fileName: string, mimeType: string): Promise<Blob | undefined>;
    /** Returns a URI that an image view can load, until the file is replaced or deleted. */
    getFileUri(fileName: string): Promise<string | undefined>;
    writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
    deleteFile(fileName: string): Promise<void>;
    listFiles(): Promise<StoredFile[]>;
}

export interface StoredFile {
    fileName: string;
    byteCount: number;
}

export interface DeviceStorage {
    keyValues: KeyValueStore;
    files: FileStore;
}

/** Returns the part of `storage` whose keys and file names start with `scope` and a period. */
export function scopeStorage({ keyValues, files }: DeviceStorage, scope: string): DeviceStorage {
    const prefix = `${scope}.`;
    return {
        keyValues: {
            getItem: (key) => keyValues.getItem(prefix + key),
            setItem: (key, value) => keyValues.setItem(prefix + key, value),
            removeItem: (key) => keyValues.removeItem(prefix + key),
            getAllKeys: async () =>
                (await keyValues.getAllKeys())
                    .filter((key) => key.startsWith(prefix))
                    .map((key) => key.slice(prefix.length)),
        },
        files: {
            readFile: (fileName) => files.readFile(prefix + fileName),
            readFormPart: (fileName, mimeType) => files.readFormPart(prefix + fileName, mimeType),
            getFileUri: (fileName) => files.getFileUri(prefix + fileName),
            writeFile: (fileName, bytes) => files.writeFile(prefix + fileName, bytes),
            deleteFile: (fileName) => files.deleteFile(prefix + fileName),
            listFiles: async () =>
                (await files.listFiles())
                    .filter((file) => file.fileName.startsWith(prefix))
                    .map((file) => ({ ...file, fileName: file.fileName.slice(prefix.length) })),
        },
    };
}

export async function clearStorage({ keyValues, files }: DeviceStorage): Promise<void> {
    for (const key of await keyValues.getAllKeys()) await keyValues.removeItem(key);
    for (const { fileName } of await files.listFiles()) await files.deleteFile(fileName);
}
