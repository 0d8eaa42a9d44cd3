import { shallowEqual } from 'react-redux';
import { selectRecords } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns the property's stands, without the archived ones. */
export function useStands(propertyId: string | undefined) {
    return useAppSelector(
        (state) =>
            selectRecords(state, 'stands').filter(
                (stand) => stand.propertyId === propertyId && stand.archivedAt === null
            ),
        shallowEqual
    );
}
