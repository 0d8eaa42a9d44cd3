import { MINUTE_MS } from '@leeside/core/time';
import { getPhotoPath, PHOTO_SIZES, type PhotoSize } from '@leeside/core/vault';
import { selectRecords } from '../../store/selectors';
import { ApiError, UnreachableError } from '../errors';
import { coalesceCalls } from '../sync/coalesce-calls';
import type { ServiceContext } from '../sync/context';
import type { WriteQueue } from '../sync/write-queue';
import { CachedImages, type CachedImage } from './cached-images';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
/** Prefetching stops here, so that it never evicts what it has just downloaded. */
const MAX_PREFETCH_BYTES = MAX_CACHE_BYTES / 2;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Keeps every photo's thumbnail, and the full size of those added or opened on this device. */
export class PhotoCache {
    readonly images: CachedImages;
    /** The downloads in progress, by API path. */
    private readonly downloads = new Map<string, Promise<void>>();
    /** The API paths that got 404 since launch, so that each sync does not request them again. */
    private readonly missingPaths = new Set<string>();

    constructor(
        private readonly context: ServiceContext,
        private readonly writeQueue: WriteQueue
    ) {
        this.images = new CachedImages(context.storage.files, MAX_CACHE_BYTES);
    }

    /** Returns the opened image of `size`, or else that of the other size. */
    findBestImage(photoId: string, size: PhotoSize): CachedImage | undefined {
        return [size, ...PHOTO_SIZES]
            .map((candidateSize) => this.images.findImage(photoId, candidateSize))
            .find((image) => image?.uri);
    }

    /** Opens what is cached, then fetches `size` if needed. Rejects if that fails. */
    async loadPhoto(photoId: string, size: PhotoSize): Promise<void> {
        await Promise.all(PHOTO_SIZES.map((item) => this.images.openImage(photoId, item)));
        if (this.images.findImage(photoId, size) ?? this.images.findImage(photoId, 'full')) return;
        const upload = await this.writeQueue.readUpload(photoId);
        await (upload
            ? this.images.storeImage(photoId, 'full', upload)
            : this.downloadOnce(photoId, size));
    }

    /** Deletes the images of photos that are gone, and downloads thumbnails, newest first. */
    readonly refreshPhotos = coalesceCalls(async () => {
        const state = this.context.store.getState();
        const photoIds = new Set(selectRecords(state, 'photos').map((photo) => photo.id));
        await this.images.deleteImages(({ photoId }) => !photoIds.has(photoId));
        for (const { id } of [...(state.records.snapshot?.photos ?? [])].reverse()) {
            if (!photoIds.has(id) || this.images.findImage(id, 'thumbnail')) continue;
            if (this.images.countBytes('thumbnail') >= MAX_PREFETCH_BYTES) return;
            await this.downloadOnce(id, 'thumbnail');
        }
    });

    private downloadOnce(photoId: string, size: PhotoSize): Promise<void> {
        const path = getPhotoPath(photoId, size);
        const download =
            this.downloads.get(path) ??
            this.downloadImage(photoId, size).finally(() => this.downloads.delete(path));
        this.downloads.set(path, download);
        return download;
    }

    private async downloadImage(photoId: string, size: PhotoSize): Promise<void> {
        const path = getPhotoPath(photoId, size);
        if (this.missingPaths.has(path)) return;
        try {
            const { body } = await this.context.callApi<unknown>({
                method: 'GET',
                path,
                responseType: 'bytes',
                timeoutMs: DOWNLOAD_TIMEOUT_MS,
            });
            if (!(body instanceof Uint8Array)) throw new UnreachableError();
            await this.images.storeImage(photoId, size, body);
        } catch (error) {
            if (!(error instanceof ApiError && error.body.statusCode === 404)) throw error;
            this.missingPaths.add(path);
        }
    }
}
