import type { PhotoSize } from '@leeside/core/vault';
import type { FileStore } from '../../storage/device-storage';
import { Mutex } from '../../storage/mutex';

export interface CachedImage {
    photoId: string;
    size: PhotoSize;
    byteCount: number;
    /** Set once the image has been opened. */
    uri?: string;
}

function getFileName(photoId: string, size: PhotoSize): string {
    return `${photoId}.${size}.jpg`;
}

/** Image files within `maxByteCount`. Full sizes are evicted first, least recently used first. */
export class CachedImages {
    private readonly mutex = new Mutex();
    private readonly listeners = new Set<() => void>();
    /** By file name, least recently used first. */
    private readonly images = new Map<string, CachedImage>();
    private isIndexLoaded = false;
    private isCleared = false;

    constructor(
        private readonly files: FileStore,
        private readonly maxByteCount: number
    ) {}

    /** Calls `listener` after any change of a `uri`. */
    readonly subscribe = (listener: () => void) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    findImage(photoId: string, size: PhotoSize): CachedImage | undefined {
        return this.images.get(getFileName(photoId, size));
    }

    countBytes(size?: PhotoSize): number {
        return [...this.images.values()]
            .filter((image) => !size || image.size === size)
            .reduce((total, image) => total + image.byteCount, 0);
    }

    /** Gives the image a `uri` and marks it as used. Does nothing if it is not cached. */
    async openImage(photoId: string, size: PhotoSize): Promise<void> {
        const fileName = getFileName(photoId, size);
        const image = await this.withIndex(() => this.markUsed(fileName));
        if (!image || image.uri) return;
        // Outside the mutex, so that a screen of images opens together and not one by one.
        image.uri = await this.files.getFileUri(fileName);
        this.notifyListeners();
    }

    storeImage(photoId: string, size: PhotoSize, bytes: Uint8Array): Promise<void> {
        const fileName = getFileName(photoId, size);
        return this.changeImages(async () => {
            if (this.isCleared || this.images.has(fileName)) return;
            await this.evictUntil(this.maxByteCount - bytes.length);
            await this.files.writeFile(fileName, bytes);
            const uri = await this.files.getFileUri(fileName);
            this.images.set(fileName, { photoId, size, byteCount: bytes.length, uri });
        });
    }

    deleteImages(shouldDelete: (image: CachedImage) => boolean): Promise<void> {
        return this.changeImages(async () => {
            for (const image of this.images.values()) {
                if (shouldDelete(image)) await this.deleteImage(image);
            }
        });
    }

    /** Deletes every image, and ignores any that is stored afterwards. */
    clearImages(): Promise<void> {
        this.isCleared = true;
        return this.deleteImages(() => true);
    }

    private withIndex<Result>(task: () => Result | Promise<Result>): Promise<Result> {
        return this.mutex.runExclusive(async () => {
            // The index loads on first use, so that a large Vault does not slow the launch.
            if (!this.isIndexLoaded) await this.loadIndex();
            return task();
        });
    }

    private changeImages(change: () => Promise<void>): Promise<void> {
        return this.withIndex(() => change().finally(() => this.notifyListeners()));
    }

    private notifyListeners(): void {
        this.listeners.forEach((listener) => listener());
    }

    private async loadIndex(): Promise<void> {
        for (const { fileName, byteCount } of await this.files.listFiles()) {
            const [photoId, size] = fileName.split('.') as [string, PhotoSize];
            this.images.set(fileName, { photoId, size, byteCount });
        }
        this.isIndexLoaded = true;
    }

    private markUsed(fileName: string): CachedImage | undefined {
        const image = this.images.get(fileName);
        if (!image) return undefined;
        this.images.delete(fileName);
        this.images.set(fileName, image);
        return image;
    }

    private async evictUntil(targetByteCount: number): Promise<void> {
        while (this.images.size > 0 && this.countBytes() > targetByteCount) {
            const images = [...this.images.values()];
            await this.deleteImage(images.find(({ size }) => size === 'full') ?? images[0]);
        }
    }

    private async deleteImage({ photoId, size }: CachedImage): Promise<void> {
        const fileName = getFileName(photoId, size);
        await this.files.deleteFile(fileName);
        this.images.delete(fileName);
    }
}
