import type { HuntLog, Property, Stand } from '@leeside/core/model';
import { getDefaultSitInterval, getSitInterval, getSitPrediction } from '@leeside/core/sit';
import { type TimeInterval, toTimestamp } from '@leeside/core/time';
import { validateSitEnd, validateSitStart } from '@leeside/core/validation';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import { useStandScorer } from '../../hooks/useStandScorer';
import { useWrites } from '../../hooks/useWrites';
import { useConfirm } from '../Common';
import { useFormWriter } from '../RecordForm';
import { parseCount, resolveInterval, type SitFormValues, toFormValues } from './sit-form-values';

export interface SitFormOptions {
    property: Property;
    stand: Stand;
    /** The sit to edit. Without it the form creates one. */
    sit?: HuntLog;
    /** Prefills a new sit. The default is the most recent morning or evening. */
    initialInterval?: TimeInterval;
}

export function useSitForm({ property, stand, sit, initialInterval }: SitFormOptions) {
    const { timeZone } = property;
    const confirm = useConfirm();
    const { createRecord, updateRecord, deleteRecord } = useWrites();
    const scorer = useStandScorer(property);
    const nowMs = useNow();

    const [openedInterval] = useState(() =>
        sit ? getSitInterval(sit) : (initialInterval ?? getDefaultSitInterval(scorer, stand, nowMs))
    );
    const getInterval = (values: SitFormValues) =>
        resolveInterval(values, openedInterval, timeZone);

    const form = useForm({ defaultValues: toFormValues(openedInterval, timeZone, sit) });
    const { control } = form;
    const { writeAndLeave } = useFormWriter(form);

    const date = useController({
        control,
        name: 'date',
        rules: { deps: ['startTime', 'endTime'] },
    });
    const startTime = useController({
        control,
        name: 'startTime',
        rules: {
            deps: ['endTime'],
            validate: (_time, values) => validateSitStart(getInterval(values).startMs, nowMs),
        },
    });
    const endTime = useController({
        control,
        name: 'endTime',
        rules: {
            validate: (_time, values) => {
                const { startMs, endMs } = getInterval(values);
                return validateSitEnd(startMs, endMs, nowMs);
            },
        },
    });

    async function saveSit(values: SitFormValues) {
        const interval = getInterval(values);
        const fields = {
            start: toTimestamp(interval.startMs),
            end: toTimestamp(interval.endMs),
            deerSeen: parseCount(values.deerSeen),
            notes: values.notes.trim() || null,
            ...getSitPrediction(scorer.inputs, stand, interval, sit),
        };
        await writeAndLeave(
            sit
                ? updateRecord('hunts', sit.id, fields, sit)
                : createRecord('hunts', { ...fields, standId: stand.id })
        );
    }

    async function deleteSit({ id }: HuntLog) {
        const isConfirmed = await confirm({
            title: 'Delete this sit?',
            message: 'It will no longer count toward this stand’s pressure or history.',
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (isConfirmed) await writeAndLeave(deleteRecord('hunts', id));
    }

    return { form, nowMs, date, startTime, endTime, saveSit, deleteSit };
}
