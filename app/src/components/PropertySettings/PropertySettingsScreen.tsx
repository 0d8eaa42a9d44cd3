import { getVertices } from '@leeside/core/geo';
import type { Property } from '@leeside/core/model';
import { normalizeRutRegion } from '@leeside/core/rut';
import { formatArea, formatCount } from '@leeside/core/units';
import { validateName } from '@leeside/core/validation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation, RootScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/errors';
import { useStyles } from '../../theme';
import {
    Button,
    Card,
    CompactText,
    FormTextField,
    MenuRow,
    MissingRecordScreen,
    Notice,
    Screen,
    useDiscardGuard,
} from '../Common';
import { StateField } from '../PropertyEditor/StateField';
import { DeletePropertyCard } from './DeletePropertyCard';
import { LegalLightCard } from './LegalLightCard';
import { MapFileCard } from './MapFileCard';
import { RutTimingCard } from './RutTimingCard';
import { toFormValues, toPropertyFields } from './settings-form-values';
import { createStyles } from './style';

function PropertySettings({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const { updateRecord } = useWrites();
    const [baseProperty] = useState(property);
    const form = useForm({ defaultValues: toFormValues(baseProperty) });
    const { control } = form;
    const { errors, isDirty, isSubmitting } = useFormState({ control });
    const state = useWatch({ control, name: 'state' });
    const { allowLeaving } = useDiscardGuard(isDirty);

    function changeState(stateCode: string) {
        const rutRegion = normalizeRutRegion(stateCode, form.getValues('rutRegion'));
        form.setValue('state', stateCode, { shouldDirty: true });
        form.setValue('rutRegion', rutRegion, { shouldDirty: true });
    }

    const submitForm = form.handleSubmit(async (values) => {
        try {
            await updateRecord('properties', property.id, toPropertyFields(values), baseProperty);
            allowLeaving();
            navigation.goBack();
        } catch (error) {
            form.setError('root', { message: getErrorMessage(error) });
        }
    });

    function leaveDeletedProperty() {
        allowLeaving();
        navigation.popToTop();
    }

    const corners = formatCount(getVertices(property.boundary).length, 'corner');
    const footer = (
        <>
            {errors.root?.message ? <Notice tone="error" message={errors.root.message} /> : null}
            <Button
                title="Save changes"
                onPress={() => void submitForm()}
                disabled={!isDirty}
                loading={isSubmitting}
            />
        </>
    );

    return (
        <Screen showBack title="Edit property" subtitle={property.name} footer={footer}>
            <Card style={styles.identity}>
                <CompactText>
                    <View style={styles.fieldRow}>
                        <FormTextField
                            control={control}
                            name="name"
                            rules={{ validate: validateName }}
                            label="Property name"
                            autoCapitalize="words"
                            returnKeyType="done"
                            style={styles.fill}
                        />
                        <StateField value={state} onChange={changeState} />
                    </View>
                </CompactText>
                <MenuRow
                    icon="vector-polygon"
                    title="Boundary"
                    subtitle={`${formatArea(property.acres, units)} · ${corners}`}
                    onPress={() =>
                        navigation.navigate('PropertyEditor', { propertyId: property.id })
                    }
                />
            </Card>
            <RutTimingCard control={control} timeZone={property.timeZone} />
            <LegalLightCard control={control} />
            <MapFileCard propertyId={property.id} />
            <DeletePropertyCard property={property} onDeleted={leaveDeletedProperty} />
        </Screen>
    );
}

export function PropertySettingsScreen({
    route,
}: Pick<RootScreenProps<'PropertySettings'>, 'route'>) {
    const property = useProperty(route.params.propertyId);
    return property ? (
        <PropertySettings property={property} />
    ) : (
        <MissingRecordScreen noun="property" />
    );
}
