import { useState } from 'react';
import { useTimeline } from '../Vault';

/** Follows the shown photo when it moves to another year, and shows a neighbor when it is deleted. */
export function useShownPhoto(buckId: string, initialPhotoId: string) {
    const photos = useTimeline(buckId).flatMap((item) =>
        item.photos.map((photo) => ({ ...photo, year: item.year }))
    );
    const [shown, setShown] = useState({ photoId: initialPhotoId, index: 0 });
    const foundIndex = photos.findIndex(({ id }) => id === shown.photoId);
    const index = foundIndex === -1 ? Math.min(shown.index, photos.length - 1) : foundIndex;
    const photo = photos.at(index);

    const showPhoto = (nextIndex: number) =>
        setShown({ photoId: photos[nextIndex].id, index: nextIndex });
    if (photo && (photo.id !== shown.photoId || index !== shown.index)) showPhoto(index);

    return { photos, photo, index, showPhoto };
}
