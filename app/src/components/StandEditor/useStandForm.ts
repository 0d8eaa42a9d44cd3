import type { LatLon, Property, Stand, StandFields } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { validateGoodWinds, validateStandLocation } from '@leeside/core/validation';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useHunts } from '../../hooks/useHunts';
import { useLimitGate } from '../../hooks/useLimitGate';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import { useConfirm } from '../Common';
import { useFormWriter } from '../RecordForm';

export interface StandFormValues extends Pick<StandFields, 'name' | 'type' | 'goodWinds'> {
    location: LatLon | null;
}

export interface StandFormOptions {
    property: Property;
    /** The stand to edit. Without it the form creates one. */
    stand?: Stand;
    initialValues?: Partial<StandFields>;
}

function toFormValues(fields: Partial<StandFields>): StandFormValues {
    const { name = '', type = 'ladder', goodWinds = [], lat, lon } = fields;
    const location = lat === undefined || lon === undefined ? null : { lat, lon };
    return { name, type, goodWinds, location };
}

export function useStandForm({ property, stand, initialValues }: StandFormOptions) {
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const checkLimit = useLimitGate();
    const { createRecord, updateRecord, deleteRecord } = useWrites();
    const sitCount = useHunts(property.id).filter((hunt) => hunt.standId === stand?.id).length;

    const form = useForm<StandFormValues>({
        mode: 'onChange',
        defaultValues: toFormValues({ ...stand, ...initialValues }),
    });
    const { control } = form;
    const { writeAndLeave } = useFormWriter(form);

    const location = useController({
        control,
        name: 'location',
        rules: {
            validate: (point) => point !== null && validateStandLocation(point, property.boundary),
        },
    });
    const type = useController({ control, name: 'type' });
    const goodWinds = useController({
        control,
        name: 'goodWinds',
        rules: { validate: validateGoodWinds },
    });

    async function saveStand({ location: point, name, ...values }: StandFormValues) {
        if (!point) return;
        // The limit can be reached, or Pro can lapse, while the form is open.
        if (!stand && !(await checkLimit('stands', { propertyId: property.id }))) return;
        const fields = { ...values, name: name.trim(), lat: point.lat, lon: point.lon };
        const write = stand
            ? updateRecord('stands', stand.id, fields, stand)
            : createRecord('stands', { ...fields, propertyId: property.id });
        await writeAndLeave(write);
    }

    async function removeStand({ id, name }: Stand) {
        const isConfirmed = await confirm({
            title: `Remove ${name}?`,
            message:
                sitCount > 0
                    ? `It moves to Archived stands, which keeps its ${formatCount(sitCount, 'sit')}.`
                    : 'It has no sits, so it will be deleted for good.',
            confirmLabel: 'Remove',
            destructive: true,
        });
        if (!isConfirmed) return;
        await writeAndLeave(deleteRecord('stands', id), () =>
            navigation.popTo('PropertyHome', { propertyId: property.id })
        );
    }

    return { form, location, type, goodWinds, saveStand, removeStand };
}
