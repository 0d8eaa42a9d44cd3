import { DEFAULT_LIGHT_OFFSET_MINUTES } from '@leeside/core/model';
import { isRutRegionRequired } from '@leeside/core/rut';
import { validateName } from '@leeside/core/validation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../services/errors';
import { useStyles } from '../../theme';
import { Button, FormTextField, Notice } from '../Common';
import { BoundarySummary } from './BoundarySummary';
import { RutRegionModal } from './RutRegionModal';
import { StateField } from './StateField';
import { createStyles } from './style';
import type { PropertyForm } from './usePropertyForm';

export function NewPropertyForm({ propertyForm }: { propertyForm: PropertyForm }) {
    const { form, vertices, boundary, boundaryError, state, draftError, closeDraft } = propertyForm;
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { createRecord } = useWrites();
    const [isChoosingRegion, setIsChoosingRegion] = useState(false);
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const errorMessage = errors.root?.message ?? draftError;

    /** `rutRegion` is undefined until the user has been asked for it. */
    async function saveProperty(name: string, rutRegion: string | null | undefined) {
        if (!boundary || !state) {
            form.setError('root', { message: 'Choose the state that this land is in.' });
            return;
        }
        if (rutRegion === undefined && isRutRegionRequired(state)) {
            Keyboard.dismiss();
            setIsChoosingRegion(true);
            return;
        }
        try {
            const propertyId = await createRecord('properties', {
                name: name.trim(),
                state,
                boundary,
                rutRegion: rutRegion ?? null,
                rutPeakDate: null,
                minutesBeforeSunrise: DEFAULT_LIGHT_OFFSET_MINUTES,
                minutesAfterSunset: DEFAULT_LIGHT_OFFSET_MINUTES,
            });
            closeDraft();
            navigation.replace('PropertyHome', { propertyId });
        } catch (error) {
            form.setError('root', { message: getErrorMessage(error) });
        }
    }

    function submitForm(rutRegion?: string | null) {
        setIsChoosingRegion(false);
        void form.handleSubmit(({ name }) => saveProperty(name, rutRegion))();
    }

    return (
        <>
            <BoundarySummary vertices={vertices} error={boundaryError} />
            <View style={styles.fieldRow}>
                <FormTextField
                    control={form.control}
                    name="name"
                    rules={{ validate: validateName }}
                    label="Property name"
                    autoCapitalize="words"
                    returnKeyType="done"
                    style={styles.nameField}
                />
                <StateField value={state} onChange={(code) => form.setValue('chosenState', code)} />
            </View>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
            <Button
                title="Save property"
                onPress={submitForm}
                disabled={!boundary}
                loading={isSubmitting}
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
