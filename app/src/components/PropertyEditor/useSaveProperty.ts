import { containsPoint } from '@leeside/core/geo';
import {
    DEFAULT_LIGHT_OFFSET_MINUTES,
    type Polygon,
    type Property,
    type PropertyFields,
} from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import { useStands } from '../../hooks/useStands';
import { useWrites } from '../../hooks/useWrites';
import { useConfirm } from '../Common';

type EditedFields = Pick<PropertyFields, 'name' | 'state' | 'boundary'>;

/** Returns a function that saves and resolves to the property's id, or to null if cancelled. */
export function useSaveProperty(property: Property | undefined) {
    const [baseProperty] = useState(property);
    const stands = useStands(property?.id ?? '');
    const { createRecord, updateRecord } = useWrites();
    const confirm = useConfirm();

    async function confirmOutsideStands(boundary: Polygon): Promise<boolean> {
        const names = stands
            .filter((stand) => !containsPoint(boundary, stand))
            .map((stand) => stand.name);
        if (names.length === 0) return true;
        return confirm({
            title: `${formatCount(names.length, 'stand')} outside`,
            message: `The new boundary leaves out ${names.join(', ')}. Stands and their sits are kept, and you can move them afterward.`,
            confirmLabel: 'Save anyway',
            cancelLabel: 'Keep editing',
        });
    }

    return async function saveProperty(fields: EditedFields): Promise<string | null> {
        if (!baseProperty) {
            return createRecord('properties', {
                ...fields,
                rutRegion: null,
                rutPeakDate: null,
                minutesBeforeSunrise: DEFAULT_LIGHT_OFFSET_MINUTES,
                minutesAfterSunset: DEFAULT_LIGHT_OFFSET_MINUTES,
            });
        }
        if (!(await confirmOutsideStands(fields.boundary))) return null;
        await updateRecord('properties', baseProperty.id, fields, baseProperty);
        return baseProperty.id;
    };
}
