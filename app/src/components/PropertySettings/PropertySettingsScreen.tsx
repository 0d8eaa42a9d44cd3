import { getVertices } from '@leeside/core/geo';
import type { Property } from '@leeside/core/model';
import { normalizeRutRegion } from '@leeside/core/rut';
import { formatArea, formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation, RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Card, MenuRow, MissingRecordScreen, Screen } from '../Common';
import { NameAndStateFields } from '../PropertyEditor/NameAndStateFields';
import { SaveFooter, useFormWriter } from '../RecordForm';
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
    const { writeAndLeave, allowLeaving } = useFormWriter(form);

    function changeState(stateCode: string) {
        const rutRegion = normalizeRutRegion(stateCode, form.getValues('rutRegion'));
        form.setValue('state', stateCode, { shouldDirty: true });
        form.setValue('rutRegion', rutRegion, { shouldDirty: true });
    }

    const submitForm = form.handleSubmit((values) =>
        writeAndLeave(
            updateRecord('properties', property.id, toPropertyFields(values), baseProperty)
        )
    );

    function leaveDeletedProperty() {
        allowLeaving();
        navigation.popToTop();
    }

    const corners = formatCount(getVertices(property.boundary).length, 'corner');
    const footer = (
        <SaveFooter
            errorMessage={errors.root?.message}
            title="Save changes"
            onPress={() => void submitForm()}
            disabled={!isDirty}
            loading={isSubmitting}
        />
    );

    return (
        <Screen showBack title="Edit property" subtitle={property.name} footer={footer}>
            <Card style={styles.identity}>
                <NameAndStateFields
                    control={control}
                    name="name"
                    state={state}
                    onStateChange={changeState}
                />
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
