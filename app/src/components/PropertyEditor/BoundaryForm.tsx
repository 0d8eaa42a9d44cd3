import { containsPoint } from '@leeside/core/geo';
import type { Polygon, Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStands } from '../../hooks/useStands';
import { useWrites } from '../../hooks/useWrites';
import { useConfirm } from '../Common';
import { SaveFooter } from '../RecordForm';
import type { PropertyForm } from './usePropertyForm';

interface BoundaryFormProps {
    property: Property;
    propertyForm: PropertyForm;
}

/** Saves the boundary of an existing property, whose other fields are on its settings screen. */
export function BoundaryForm({ property, propertyForm }: BoundaryFormProps) {
    const { boundary, draftError, closeDraft } = propertyForm;
    const navigation = useNavigation();
    const [baseProperty] = useState(property);
    const stands = useStands(property.id);
    const { updateRecord } = useWrites();
    const confirm = useConfirm();
    const { runAction, isRunning, errorMessage = draftError } = useAsyncAction();

    async function confirmOutsideStands(polygon: Polygon): Promise<boolean> {
        const names = stands
            .filter((stand) => !containsPoint(polygon, stand))
            .map((stand) => stand.name);
        if (names.length === 0) return true;
        return confirm({
            title: `${formatCount(names.length, 'stand')} outside`,
            message: `The new boundary leaves out ${names.join(', ')}. Stands and their sits are kept, and you can move them afterward.`,
            confirmLabel: 'Save anyway',
            cancelLabel: 'Keep editing',
        });
    }

    async function saveBoundary() {
        if (!boundary || !(await confirmOutsideStands(boundary))) return;
        await updateRecord('properties', property.id, { boundary }, baseProperty);
        closeDraft();
        navigation.goBack();
    }

    return (
        <SaveFooter
            errorMessage={errorMessage}
            title="Save boundary"
            onPress={() => runAction(saveBoundary)}
            disabled={!boundary}
            loading={isRunning}
        />
    );
}
