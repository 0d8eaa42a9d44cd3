import { shallowEqual } from 'react-redux';
import { selectRecords } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

export function useFeatures(propertyId: string | undefined) {
    return useAppSelector(
        (state) =>
            selectRecords(state, 'features').filter((feature) => feature.propertyId === propertyId),
        shallowEqual
    );
}
