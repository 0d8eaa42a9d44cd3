import type { PhotoSize } from '@leeside/core/vault';
import { useEffect, useSyncExternalStore } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useUserData } from '../../hooks/useUserData';

/** Returns the best image on the device at once, and `size` when it has loaded. */
export function usePhotoImage(photoId: string, size: PhotoSize) {
    const { photos } = useUserData();
    const isOnline = useAppSelector((state) => state.sync.connection === 'online');
    const image = useSyncExternalStore(photos.images.subscribe, () =>
        photos.findBestImage(photoId, size)
    );

    useEffect(() => {
        // A failed load leaves the other size or a placeholder, and is retried on reconnection.
        photos.loadPhoto(photoId, size).catch(() => undefined);
    }, [photos, photoId, size, isOnline]);

    return { uri: image?.uri, loadedSize: image?.size, isOnline };
}
