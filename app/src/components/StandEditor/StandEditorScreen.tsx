import { useState } from 'react';
import { useProperty } from '../../hooks/useProperty';
import { useStand } from '../../hooks/useStand';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { StandForm } from './StandForm';

export function StandEditorScreen({ route }: Pick<RootScreenProps<'StandEditor'>, 'route'>) {
    const { propertyId, standId, initialValues } = route.params;
    const property = useProperty(propertyId);
    // The form edits the version that it opened with, so that a concurrent change is a conflict.
    const [stand] = useState(useStand(standId));

    if (!property) return <MissingRecordScreen noun="property" />;
    if (standId !== undefined && !stand) return <MissingRecordScreen noun="stand" />;
    return <StandForm property={property} stand={stand} initialValues={initialValues} />;
}
