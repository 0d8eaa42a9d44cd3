import { isSameBoundary, type MapItem } from '@leeside/core/map-import';
import { isRutRegionRequired, normalizeRutRegion } from '@leeside/core/rut';
import { useLimitGate } from '../../../hooks/useLimitGate';
import { usePreferences } from '../../../hooks/usePreferences';
import { Button, Notice } from '../../Common';
import { NameAndStateFields } from '../../PropertyEditor/NameAndStateFields';
import { useRutRegionPrompt } from '../../PropertyEditor/useRutRegionPrompt';
import { getBoundaryNotice } from './boundary-notice';
import type { DestinationForm, ImportTarget } from './useDestinationForm';

interface NewPropertyFieldsProps {
    items: readonly MapItem[];
    destinationForm: DestinationForm;
    onContinue: (target: ImportTarget) => void;
}

export function NewPropertyFields({ items, destinationForm, onContinue }: NewPropertyFieldsProps) {
    const { form, properties, boundaryOption, state, selectProperty } = destinationForm;
    const { units } = usePreferences();
    const checkLimit = useLimitGate();
    const { regionPrompt, openRegionPrompt } = useRutRegionPrompt(state, submitForm);
    const { item, polygon: boundary } = boundaryOption ?? {};

    /** `region` is undefined until the file or the user has given one. */
    async function continueWithProperty(name: string, region: string | null | undefined) {
        if (!boundary || !state || !(await checkLimit('properties'))) return;
        if (region === undefined && isRutRegionRequired(state)) {
            openRegionPrompt();
            return;
        }
        const rutRegion = normalizeRutRegion(state, region ?? null);
        onContinue({ ...item?.settings, name, state, boundary, rutRegion, isOwner: true });
    }

    function submitForm(region = item?.settings.rutRegion) {
        void form.handleSubmit(({ name }) => continueWithProperty(name.trim(), region))();
    }

    const duplicate = properties.find(
        (property) =>
            boundary &&
            property.role === 'owner' &&
            isSameBoundary({ name: item?.name ?? '', boundary }, property)
    );
    if (duplicate) {
        return (
            <>
                <Notice tone="info" message={`${duplicate.name} already has this boundary.`} />
                <Button title="Import into it" onPress={() => selectProperty(duplicate.id)} />
            </>
        );
    }

    const boundaryNotice = getBoundaryNotice(boundaryOption, items, units);
    return (
        <>
            {boundaryNotice ? <Notice message={boundaryNotice} /> : null}
            {boundary && (
                <NameAndStateFields
                    control={form.control}
                    name="name"
                    state={state}
                    onStateChange={(code) => form.setValue('chosenState', code)}
                />
            )}
            {boundary && !state && (
                <Notice message="This isn’t in a US state. Check the file, or choose the state." />
            )}
            <Button
                title={
                    item?.enclosure.asBoundary.isSimplified ? 'Simplify and continue' : 'Continue'
                }
                disabled={!boundary || !state}
                onPress={submitForm}
            />
            {regionPrompt}
        </>
    );
}
