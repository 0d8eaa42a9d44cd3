import { DEFAULT_LIGHT_OFFSET_MINUTES } from '@leeside/core/model';
import { isRutRegionRequired } from '@leeside/core/rut';
import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../services/errors';
import { SaveFooter } from '../RecordForm';
import { NameAndStateFields } from './NameAndStateFields';
import type { PropertyForm } from './usePropertyForm';
import { useRutRegionPrompt } from './useRutRegionPrompt';

export function NewPropertyForm({ propertyForm }: { propertyForm: PropertyForm }) {
    const { form, boundary, state, draftError, closeDraft } = propertyForm;
    const navigation = useNavigation<RootNavigation>();
    const { createRecord } = useWrites();
    const { regionPrompt, openRegionPrompt } = useRutRegionPrompt(state, submitForm);
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const errorMessage = errors.root?.message ?? draftError;

    /** `rutRegion` is undefined until the user has been asked for it. */
    async function saveProperty(name: string, rutRegion: string | null | undefined) {
        if (!boundary || !state) {
            form.setError('root', { message: 'Choose the state that this land is in.' });
            return;
        }
        if (rutRegion === undefined && isRutRegionRequired(state)) {
            openRegionPrompt();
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
        void form.handleSubmit(({ name }) => saveProperty(name, rutRegion))();
    }

    return (
        <>
            <NameAndStateFields
                control={form.control}
                name="name"
                state={state}
                onStateChange={(code) => form.setValue('chosenState', code)}
            />
            <SaveFooter
                errorMessage={errorMessage}
                title="Save property"
                onPress={submitForm}
                disabled={!boundary}
                loading={isSubmitting}
            />
            {regionPrompt}
        </>
    );
}
