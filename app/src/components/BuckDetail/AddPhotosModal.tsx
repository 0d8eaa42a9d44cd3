import { formatCount } from '@leeside/core/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWrites } from '../../hooks/useWrites';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { buildPhotoRecords } from '../../services/photo/photo-records';
import { Button, DISCARD_CONFIRMATION, ModalCard, Notice, useConfirm } from '../Common';
import { PickedPhotoGroups, useTimeline } from '../Vault';

interface AddPhotosModalProps {
    buckId: string;
    photos: PickedPhoto[];
    /** An empty list closes the modal. */
    onChange: (photos: PickedPhoto[]) => void;
    onSaved: (newestYear: number) => void;
}

/** Lets the user check the years of picked photos before they are saved. */
export function AddPhotosModal({ buckId, photos, onChange, onSaved }: AddPhotosModalProps) {
    const confirm = useConfirm();
    const { createId, createRecords } = useWrites();
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const buckYears = useTimeline(buckId).flatMap((year) => year.records);

    async function savePhotos() {
        await createRecords(await buildPhotoRecords(photos, { buckId, buckYears, createId }));
        onChange([]);
        onSaved(Math.max(...photos.map((photo) => photo.year)));
    }

    async function discardPhotos() {
        if (await confirm(DISCARD_CONFIRMATION)) onChange([]);
    }

    return (
        <ModalCard
            title="Check the years"
            onClose={() => void discardPhotos()}
            footer={
                <>
                    {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
                    <Button
                        title={`Save ${formatCount(photos.length, 'photo')}`}
                        loading={isRunning}
                        onPress={() => runAction(savePhotos)}
                    />
                </>
            }
        >
            <PickedPhotoGroups photos={photos} onChange={onChange} />
        </ModalCard>
    );
}
