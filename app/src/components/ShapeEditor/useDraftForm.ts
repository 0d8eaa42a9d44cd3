import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useStoredValue } from '../../hooks/useStoredValue';
import { getErrorMessage } from '../../services/errors';
import { useDiscardGuard } from '../Common';

/**
 * A form whose values are stored on every change, so that a half-drawn shape survives a restart.
 * Leaving the screen asks before it discards the draft. Call `closeDraft` after a save.
 */
export function useDraftForm<Values extends FieldValues>(
    storageKey: string,
    initialValues: Values
) {
    const [draft, setDraft] = useStoredValue<Values>(storageKey);
    const [draftError, setDraftError] = useState<string>();
    const form = useForm<Values>({
        defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
    });
    const { allowLeaving } = useDiscardGuard(draft !== undefined, () => storeDraft(undefined));

    function storeDraft(values: Values | undefined) {
        setDraft(values).then(
            () => setDraftError(undefined),
            (error) => setDraftError(getErrorMessage(error))
        );
    }

    // The form mutates its values object and the store freezes what it is given, hence the copy.
    const handleChange = useEffectEvent((values: Values) => storeDraft(structuredClone(values)));
    const { subscribe } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => handleChange(values),
            }),
        [subscribe]
    );

    function closeDraft() {
        allowLeaving();
        storeDraft(undefined);
    }

    return { form, draftError, closeDraft };
}
