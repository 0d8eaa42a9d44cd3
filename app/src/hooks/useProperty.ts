import { useRecord } from './useRecord';

export function useProperty(propertyId: string | undefined) {
    return useRecord('properties', propertyId);
}
