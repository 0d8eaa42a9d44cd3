import { useState } from 'react';
import { useProperty } from '../../hooks/useProperty';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { FeatureEditor } from './FeatureEditor';

export function FeatureEditorScreen({ route }: RootScreenProps<'FeatureEditor'>) {
    const { propertyId, featureId, kind } = route.params;
    const property = useProperty(propertyId);
    // Held from the first render, so that someone else's change or delete discards no edit.
    const [feature] = useState(useRecord('features', featureId));
    if (!property) return <MissingRecordScreen noun="property" />;
    if (featureId && !feature) return <MissingRecordScreen noun="trail or zone" />;
    return <FeatureEditor initialProperty={property} initialKind={kind} feature={feature} />;
}
