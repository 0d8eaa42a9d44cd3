import type { Buck, BuckFields } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { buildPhotoRecords } from '../../services/photo/photo-records';
import { useConfirm, useDiscardGuard } from '../Common';
import { useTimeline } from '../Vault';

export function useBuckForm(buck: Buck | undefined) {
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const { createId, createRecords, updateRecord, deleteRecord } = useWrites();
    const [buckId] = useState(() => buck?.id ?? createId());
    const timeline = useTimeline(buckId);
    const form = useForm<BuckFields>({
        defaultValues: { name: buck?.name ?? '', source: buck?.source ?? 'camera' },
    });
    const [photos, setPhotos] = useState<PickedPhoto[]>([]);
    const { allowLeaving } = useDiscardGuard(form.formState.isDirty || photos.length > 0);
    const savedPhotoCount = timeline.flatMap((year) => year.photos).length;

    async function saveBuck({ name, source }: BuckFields) {
        const fields = { name: name.trim(), source };
        const buckYears = timeline.flatMap((year) => year.records);
        const photoRecords = await buildPhotoRecords(photos, { buckId, buckYears, createId });
        if (buck) {
            // The update goes first, because repeating it after a failure adds nothing.
            await updateRecord('bucks', buckId, fields, buck);
            await createRecords(photoRecords);
        } else {
            await createRecords([{ collection: 'bucks', id: buckId, fields }, ...photoRecords]);
        }
        allowLeaving();
        if (buck) navigation.goBack();
        else navigation.replace('BuckDetail', { buckId });
    }

    async function deleteBuck({ name }: Buck) {
        const photoText =
            savedPhotoCount > 0 ? ` and ${formatCount(savedPhotoCount, 'photo')}` : '';
        const isConfirmed = await confirm({
            title: `Delete ${name}?`,
            message: `His scores${photoText} will be deleted from your Vault. This can’t be undone.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) return;
        await deleteRecord('bucks', buckId);
        allowLeaving();
        navigation.popTo('Main', { screen: 'Vault' });
    }

    const submitForm = form.handleSubmit(saveBuck);
    return { form, photos, setPhotos, savedPhotoCount, submitForm, deleteBuck };
}
