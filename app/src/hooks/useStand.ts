import { useRecord } from './useRecord';

/** Also finds an archived stand. */
export function useStand(standId: string | undefined) {
    return useRecord('stands', standId);
}
