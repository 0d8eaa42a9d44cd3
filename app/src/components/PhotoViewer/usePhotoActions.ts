import type { Photo } from '@leeside/core/model';
import { useWrites } from '../../hooks/useWrites';
import { useConfirm } from '../Common';
import { useTimeline } from '../Vault';

export function usePhotoActions(buckId: string) {
    const confirm = useConfirm();
    const timeline = useTimeline(buckId);
    const { createRecord, updateRecord, deleteRecord } = useWrites();
    const findYear = (year: number) => timeline.find((item) => item.year === year);

    async function movePhoto(photo: Photo & { year: number }, year: number) {
        if (year === photo.year) return;
        const source = findYear(photo.year);
        if (source?.photos.length === 1 && source.scores.length === 0) {
            // Deleting the emptied year instead would also delete what another phone added to it.
            await updateRecord('buckYears', photo.buckYearId, { year });
            return;
        }
        const buckYearId =
            findYear(year)?.records[0].id ?? (await createRecord('buckYears', { buckId, year }));
        await updateRecord('photos', photo.id, { buckYearId });
    }

    async function deletePhoto(photoId: string) {
        const isConfirmed = await confirm({
            title: 'Delete this photo?',
            message:
                'It will be deleted from your Vault. Your phone’s photo library is not changed.',
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (isConfirmed) await deleteRecord('photos', photoId);
    }

    return { movePhoto, deletePhoto };
}
