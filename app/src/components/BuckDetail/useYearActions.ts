import { formatCount } from '@leeside/core/units';
import { useWrites } from '../../hooks/useWrites';
import { useConfirm } from '../Common';
import type { LocalYear } from '../Vault';

const NO_ESTIMATE = { estScore: null, estLow: null, estHigh: null, confidence: null };

export function useYearActions({ year, records, photos, scores }: LocalYear) {
    const confirm = useConfirm();
    const { updateRecord, deleteRecord } = useWrites();

    async function removeEstimate(buckYearId: string) {
        const isConfirmed = await confirm({
            title: 'Remove this estimate?',
            message: `His photos from ${year} stay in the Vault.`,
            confirmLabel: 'Remove',
            destructive: true,
        });
        if (isConfirmed) await updateRecord('buckYears', buckYearId, NO_ESTIMATE);
    }

    async function deleteYear() {
        const contents = [
            photos.length > 0 && formatCount(photos.length, 'photo'),
            scores.length > 0 && formatCount(scores.length, 'score'),
        ].filter(Boolean);
        const isConfirmed = await confirm({
            title: `Delete ${year}?`,
            message:
                contents.length > 0
                    ? `Its ${contents.join(' and ')} will be deleted. This can’t be undone.`
                    : 'It has no photos or scores.',
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) return;
        for (const { id } of records) await deleteRecord('buckYears', id);
    }

    return { removeEstimate, deleteYear };
}
