import { useRecords } from './useRecords';

export function useProperties() {
    return useRecords('properties');
}
