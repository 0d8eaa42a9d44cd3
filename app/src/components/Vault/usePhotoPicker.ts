import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import {
    preparePhoto,
    requestPhotoPermission,
    selectAssets,
    type PickedPhoto,
} from '../../services/photo/photo-picker.service';
import { useCurrentYear } from './useCurrentYear';

const MAX_SELECTION_COUNT = 30;

export interface PickerProblem {
    message: string;
    isPermissionDenied?: boolean;
}

const PERMISSION_PROBLEM: PickerProblem = {
    message: 'Leeside can’t see your photos. Allow it in your phone’s settings.',
    isPermissionDenied: true,
};

function describeUnreadable(subject: string): PickerProblem {
    return { message: `${subject} couldn’t be opened. Choose a JPEG or PNG photo.` };
}

/** `pickPhotos` never rejects: it returns the photos that opened, and sets `problem`. */
export function usePhotoPicker() {
    const currentYear = useCurrentYear();
    const [isPreparing, setIsPreparing] = useState(false);
    const [problem, setProblem] = useState<PickerProblem>();

    async function selectPhotos(maxCount: number): Promise<PickedPhoto[]> {
        // The picker closes before it has copied the selection, so progress starts here.
        setIsPreparing(true);
        const assets = await selectAssets(maxCount);
        const photos: PickedPhoto[] = [];
        // One at a time, because a decoded photo takes about 50 MB.
        for (const asset of assets) {
            const photo = await preparePhoto(asset, currentYear).catch(() => undefined);
            if (photo) photos.push(photo);
        }
        const failureCount = assets.length - photos.length;
        if (failureCount > 0) setProblem(describeUnreadable(formatCount(failureCount, 'file')));
        return photos;
    }

    async function pickPhotos(maxCount = MAX_SELECTION_COUNT): Promise<PickedPhoto[]> {
        setProblem(undefined);
        try {
            if (await requestPhotoPermission()) return await selectPhotos(maxCount);
            setProblem(PERMISSION_PROBLEM);
        } catch {
            setProblem(describeUnreadable('What you picked'));
        } finally {
            setIsPreparing(false);
        }
        return [];
    }

    return { pickPhotos, isPreparing, problem };
}
