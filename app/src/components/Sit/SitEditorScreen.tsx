import { useState } from 'react';
import { useProperty } from '../../hooks/useProperty';
import { useRecord } from '../../hooks/useRecord';
import { useStand } from '../../hooks/useStand';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { SitForm } from './SitForm';

export function SitEditorScreen({ route }: Pick<RootScreenProps<'SitEditor'>, 'route'>) {
    const { standId, huntId, initialInterval } = route.params;
    const stand = useStand(standId);
    const property = useProperty(stand?.propertyId);
    // The form edits the version that it opened with, so that a concurrent change is a conflict.
    const [sit] = useState(useRecord('hunts', huntId));

    if (!stand || !property) return <MissingRecordScreen noun="stand" />;
    if (huntId !== undefined && !sit) return <MissingRecordScreen noun="sit" />;
    return (
        <SitForm property={property} stand={stand} sit={sit} initialInterval={initialInterval} />
    );
}
