import { shallowEqual } from 'react-redux';
import { selectPropertyHunts } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns every member's hunt logs on the property, newest first. */
export function useHunts(propertyId: string | undefined) {
    return useAppSelector((state) => selectPropertyHunts(state, propertyId), shallowEqual);
}
