import type { Feature, Property } from '@leeside/core/model';
import { MAX_NAME_LENGTH, validateText } from '@leeside/core/validation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useWrites } from '../../hooks/useWrites';
import { getErrorMessage } from '../../services/errors';
import { SIZE, useStyles } from '../../theme';
import { Button, ErrorNotice, Notice, useConfirm } from '../Common';
import { describeRemoteness } from '../Features';
import { NameField } from '../RecordForm';
import { KindChips } from './KindChips';
import { PropertyField } from './PropertyField';
import { createStyles } from './style';
import type { FeatureFormState } from './useFeatureForm';

interface FeatureFormProps {
    /** The record as it was when the editor opened, or undefined for a new one. */
    feature: Feature | undefined;
    /** The selected property. */
    property: Property;
    featureForm: FeatureFormState;
    /** Saved when the name is left empty, so that nothing has to be typed in gloves. */
    defaultName: string;
    onPropertyChange: (property: Property) => void;
    onSaved: (featureId: string) => void;
}

export function FeatureForm({
    feature,
    property,
    featureForm,
    defaultName,
    onPropertyChange,
    onSaved,
}: FeatureFormProps) {
    const { form, kind, geometry, draftError, closeDraft } = featureForm;
    const styles = useStyles(createStyles);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { units } = usePreferences();
    const { createRecord, updateRecord, deleteRecord } = useWrites();
    const { errors, isSubmitting, submitCount } = useFormState({ control: form.control });
    // In a short window, the name and property fields start collapsed to leave room for the map.
    const isWindowTall = useWindowDimensions().height >= SIZE.minTallWindowHeight;
    const [hasOpenedDetails, setHasOpenedDetails] = useState(false);
    const isExpanded = isWindowTall || hasOpenedDetails || submitCount > 0;
    const errorMessage = errors.root?.message ?? draftError;
    const noun = kind === 'trail' ? 'trail' : 'zone';
    const remoteness = geometry && describeRemoteness(geometry, property.boundary, units);

    const showError = (error: unknown) =>
        form.setError('root', { message: getErrorMessage(error) });

    const submitForm = form.handleSubmit(async ({ name }) => {
        if (!geometry) return;
        const fields = {
            propertyId: property.id,
            kind,
            name: name.trim() || defaultName,
            geometry,
        };
        try {
            if (feature) await updateRecord('features', feature.id, fields, feature);
            const featureId = feature?.id ?? (await createRecord('features', fields));
            closeDraft();
            onSaved(featureId);
        } catch (error) {
            showError(error);
        }
    });

    async function deleteFeature({ id, name }: Feature) {
        const isConfirmed = await confirm({
            title: `Delete ${name}?`,
            message: 'It leaves the map for everyone on this property.',
            confirmLabel: `Delete ${noun}`,
            destructive: true,
        });
        if (!isConfirmed) return;
        await deleteRecord('features', id);
        closeDraft();
        navigation.goBack();
    }

    return (
        <>
            <KindChips value={kind} onChange={(nextKind) => form.setValue('kind', nextKind)} />
            {isExpanded && (
                <View style={styles.row}>
                    <NameField
                        control={form.control}
                        name="name"
                        rules={{ validate: (name) => validateText(name, MAX_NAME_LENGTH) }}
                        label="Name"
                        placeholder={defaultName}
                        style={styles.fill}
                    />
                    <PropertyField value={property} onChange={onPropertyChange} />
                </View>
            )}
            {remoteness ? <Notice message={`${remoteness}, so scouting won’t use it.`} /> : null}
            <ErrorNotice message={errorMessage} />
            <View style={styles.row}>
                {!isExpanded && (
                    <Button
                        title="Details"
                        icon="chevron-up"
                        variant="secondary"
                        onPress={() => setHasOpenedDetails(true)}
                    />
                )}
                {isExpanded && feature && (
                    <Button
                        title="Delete"
                        icon="trash-can-outline"
                        variant="secondary"
                        onPress={() => void deleteFeature(feature).catch(showError)}
                    />
                )}
                <Button
                    title={`Save ${noun}`}
                    onPress={() => void submitForm()}
                    disabled={!geometry}
                    loading={isSubmitting}
                    style={styles.fill}
                />
            </View>
        </>
    );
}
