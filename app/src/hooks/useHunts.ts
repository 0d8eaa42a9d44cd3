import { shallowEqual } from 'react-redux';
import { selectRecords } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns every member's hunt logs on the property, newest first. */
export function useHunts(propertyId: string | undefined) {
    return useAppSelector((state) => {
        const standIds = new Set(
            selectRecords(state, 'stands')
                .filter((stand) => stand.propertyId === propertyId)
                .map((stand) => stand.id)
        );
        return selectRecords(state, 'hunts')
            .filter((hunt) => standIds.has(hunt.standId))
            .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
    }, shallowEqual);
}
