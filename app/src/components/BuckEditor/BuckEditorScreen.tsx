import { useState } from 'react';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { BuckForm } from './BuckForm';

export function BuckEditorScreen({ route }: Pick<RootScreenProps<'BuckEditor'>, 'route'>) {
    const buckId = route.params?.buckId;
    // The form edits the version that it opened with, so that a concurrent change is a conflict.
    const [buck] = useState(useRecord('bucks', buckId));
    if (buckId !== undefined && !buck) return <MissingRecordScreen noun="buck" />;
    return <BuckForm buck={buck} initialPhotos={route.params?.photos} />;
}
