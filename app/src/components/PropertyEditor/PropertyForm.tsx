import type { Property } from '@leeside/core/model';
import { validateName } from '@leeside/core/validation';
import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../services/errors';
import { useStyles } from '../../theme';
import { Button, FormTextField, Notice } from '../Common';
import { BoundarySummary } from './BoundarySummary';
import { StateField } from './StateField';
import { createStyles } from './style';
import type { usePropertyForm } from './usePropertyForm';
import { useSaveProperty } from './useSaveProperty';

interface PropertyFormProps {
    property: Property | undefined;
    propertyForm: ReturnType<typeof usePropertyForm>;
}

export function PropertyForm({ property, propertyForm }: PropertyFormProps) {
    const { form, vertices, boundary, boundaryError, state, draftError, closeDraft } = propertyForm;
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const saveProperty = useSaveProperty(property);
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const errorMessage = errors.root?.message ?? draftError;

    const submitForm = form.handleSubmit(async ({ name }) => {
        if (!boundary || !state) {
            form.setError('root', { message: 'Choose the state that this land is in.' });
            return;
        }
        try {
            const propertyId = await saveProperty({ name: name.trim(), state, boundary });
            if (propertyId === null) return;
            closeDraft();
            if (property) navigation.goBack();
            else navigation.replace('PropertyHome', { propertyId });
        } catch (error) {
            form.setError('root', { message: getErrorMessage(error) });
        }
    });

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
                onPress={() => void submitForm()}
                disabled={!boundary}
                loading={isSubmitting}
            />
        </>
    );
}
