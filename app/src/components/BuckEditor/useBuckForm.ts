import type { Buck, BuckFields } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import { releaseLocalImage } from '../../services/photo/local-image';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { buildPhotoRecords } from '../../services/photo/photo-records';
import { useConfirm, useDiscardGuard } from '../Common';
import { useTimeline } from '../Vault';

export interface BuckFormOptions {
    buck?: Buck;
    initialPhotos?: PickedPhoto[];
}

export function useBuckForm({ buck, initialPhotos = [] }: BuckFormOptions) {
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const { createId, createRecords, updateRecord, deleteRecord } = useWrites();
    const [buckId] = useState(() => buck?.id ?? createId());
    const timeline = useTimeline(buckId);
    const form = useForm<BuckFields>({
        defaultValues: { name: buck?.name ?? '', source: buck?.source ?? 'camera' },
    });
    const [photos, setPhotos] = useState(initialPhotos);
    const { allowLeaving } = useDiscardGuard(form.formState.isDirty || photos.length > 0);
    const savedPhotoCount = timeline.flatMap((year) => year.photos).length;

    function showSavedBuck() {
        allowLeaving();
        const years = photos.map((photo) => photo.year);
        if (!buck) navigation.replace('BuckDetail', { buckId });
        else if (years.length === 0) navigation.goBack();
        else navigation.popTo('BuckDetail', { buckId, year: Math.max(...years) });
    }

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
        photos.forEach(({ uri }) => releaseLocalImage(uri));
        showSavedBuck();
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
