import type { Buck, BuckYear } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { usePreferences } from '../../hooks/usePreferences';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import { useConfirm, useDiscardGuard } from '../Common';
import { useTimeline } from '../Vault';
import { toFormValues, toMeasurements, type TapeFormValues } from './tape-form-values';

export interface TapeFormOptions {
    buck: Buck;
    initialYear: number;
    /** The record whose sheet is edited. Absent for a new sheet. */
    tapedYear?: BuckYear;
}

export function useTapeForm({ buck: { id: buckId }, initialYear, tapedYear }: TapeFormOptions) {
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const { units } = usePreferences();
    const { createRecord, updateRecord } = useWrites();
    const records = useTimeline(buckId).flatMap((year) => year.records);
    const form = useForm({
        mode: 'onTouched',
        defaultValues: toFormValues(initialYear, tapedYear?.measurements ?? null, units),
    });
    const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

    const clearSheet = (record: BuckYear) =>
        updateRecord('buckYears', record.id, { measurements: null }, record);

    function showYear(year: number) {
        allowLeaving();
        navigation.popTo('BuckDetail', { buckId, year });
    }

    async function saveSheet(values: TapeFormValues) {
        const year = Number(values.year);
        const measurements = toMeasurements(values, units);
        if (tapedYear?.year === year) {
            await updateRecord('buckYears', tapedYear.id, { measurements }, tapedYear);
        } else {
            // Another sheet in that year is kept, in its own record.
            const record = records.find((item) => item.year === year && !item.measurements);
            if (record) await updateRecord('buckYears', record.id, { measurements });
            else await createRecord('buckYears', { buckId, year, measurements });
            if (tapedYear) await clearSheet(tapedYear);
        }
        showYear(year);
    }

    async function deleteSheet(record: BuckYear) {
        const isConfirmed = await confirm({
            title: 'Delete this tape sheet?',
            message: 'Its measurements will be deleted. His photos and estimates stay.',
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) return;
        await clearSheet(record);
        showYear(record.year);
    }

    return { form, submitForm: form.handleSubmit(saveSheet), deleteSheet };
}
