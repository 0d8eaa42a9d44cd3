import { isSameBoundary, type MapItem } from '@leeside/core/map-import';
import { isRutRegionRequired, normalizeRutRegion } from '@leeside/core/rut';
import { validateName } from '@leeside/core/validation';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useLimitGate } from '../../../hooks/useLimitGate';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Button, FormTextField, Notice } from '../../Common';
import { RutRegionModal } from '../../PropertyEditor/RutRegionModal';
import { StateField } from '../../PropertyEditor/StateField';
import { createStyles } from '../style';
import { getBoundaryNotice } from './boundary-notice';
import type { DestinationForm, ImportTarget } from './useDestinationForm';

interface NewPropertyFieldsProps {
    items: readonly MapItem[];
    destinationForm: DestinationForm;
    onContinue: (target: ImportTarget) => void;
}

export function NewPropertyFields({ items, destinationForm, onContinue }: NewPropertyFieldsProps) {
    const { form, properties, boundaryOption, state, selectProperty } = destinationForm;
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const checkLimit = useLimitGate();
    const [isChoosingRegion, setIsChoosingRegion] = useState(false);
    const { item, polygon: boundary } = boundaryOption ?? {};

    /** `region` is undefined until the file or the user has given one. */
    async function continueWithProperty(name: string, region: string | null | undefined) {
        if (!boundary || !state || !(await checkLimit('properties'))) return;
        if (region === undefined && isRutRegionRequired(state)) {
            Keyboard.dismiss();
            setIsChoosingRegion(true);
            return;
        }
        const rutRegion = normalizeRutRegion(state, region ?? null);
        onContinue({ ...item?.settings, name, state, boundary, rutRegion, isOwner: true });
    }

    function submitForm(region = item?.settings.rutRegion) {
        setIsChoosingRegion(false);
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
                <View style={styles.fieldRow}>
                    <FormTextField
                        control={form.control}
                        name="name"
                        rules={{ validate: validateName }}
                        label="Property name"
                        autoCapitalize="words"
                        returnKeyType="done"
                        style={styles.fill}
                    />
                    <StateField
                        value={state}
                        onChange={(code) => form.setValue('chosenState', code)}
                    />
                </View>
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
            {isChoosingRegion && state ? (
                <RutRegionModal
                    state={state}
                    onSelect={submitForm}
                    onClose={() => setIsChoosingRegion(false)}
                />
            ) : null}
        </>
    );
}
