import { shallowEqual } from 'react-redux';
import { useAppSelector } from './useAppSelector';

/** Returns the property's members, including its owner. */
export function useMemberships(propertyId: string | undefined) {
    return useAppSelector(
        (state) =>
            state.records.view?.memberships.filter((item) => item.propertyId === propertyId) ?? [],
        shallowEqual
    );
}
