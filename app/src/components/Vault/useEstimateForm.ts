import type { BuckSource } from '@leeside/core/model';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRecord } from '../../hooks/useRecord';
import { useWrites } from '../../hooks/useWrites';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { buildPhotoRecords } from '../../services/photo/photo-records';
import type { NewRecord } from '../../services/sync/writes';
import { useTimeline } from './useTimeline';

export interface EstimateFormOptions {
    photo: PickedPhoto;
    estimate: { estScore: number; estLow: number; estHigh: number; confidence: number };
    /** The buck that is chosen at first. The default is a new buck. */
    buckId?: string;
    onSaved: (destination: { buckId: string; year: number }) => void;
}

interface EstimateFormValues {
    buckId: string;
    name: string;
    source: BuckSource;
    year: string;
}

export function useEstimateForm({ photo, estimate, onSaved, ...options }: EstimateFormOptions) {
    const { createId, createRecords, updateRecord } = useWrites();
    const [newBuckId] = useState(createId);
    const form = useForm<EstimateFormValues>({
        defaultValues: {
            buckId: options.buckId ?? newBuckId,
            name: '',
            source: 'camera',
            year: String(photo.year),
        },
    });
    const [chosenId, yearText] = useWatch({ control: form.control, name: ['buckId', 'year'] });
    const buck = useRecord('bucks', chosenId);
    const buckId = buck?.id ?? newBuckId;
    const year = Number(yearText);
    const existingYear = useTimeline(buckId).find((item) => item.year === year);
    const replacedEstimate = existingYear?.scores.find(({ kind }) => kind === 'estimate');

    async function saveEstimate({ name, source }: EstimateFormValues) {
        const records: NewRecord[] = [];
        if (!buck) {
            records.push({
                collection: 'bucks',
                id: buckId,
                fields: { name: name.trim(), source },
            });
        }
        let id = replacedEstimate?.buckYearId ?? existingYear?.records[0].id;
        if (id) {
            // The update goes first, because repeating it after a failure adds nothing.
            await updateRecord('buckYears', id, estimate);
        } else {
            id = createId();
            records.push({ collection: 'buckYears', id, fields: { ...estimate, buckId, year } });
        }
        const destination = { buckId, buckYears: [{ id, year }], createId };
        await createRecords([...records, ...(await buildPhotoRecords([photo], destination))]);
        onSaved({ buckId, year });
    }

    return {
        form,
        buckId,
        newBuckId,
        replacedEstimate,
        submitForm: form.handleSubmit(saveEstimate),
    };
}
