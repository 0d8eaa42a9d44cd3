import { useState } from 'react';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../Common';
import { TapeForm } from './TapeForm';

export function TapeSheetScreen({ route }: Pick<RootScreenProps<'TapeSheet'>, 'route'>) {
    const { buckId, year, buckYearId } = route.params;
    const [buck] = useState(useRecord('bucks', buckId));
    // The form edits the version that it opened with, so that a concurrent change is a conflict.
    const [tapedYear] = useState(useRecord('buckYears', buckYearId));
    if (!buck) return <MissingRecordScreen noun="buck" />;
    return <TapeForm buck={buck} initialYear={year} tapedYear={tapedYear} />;
}
