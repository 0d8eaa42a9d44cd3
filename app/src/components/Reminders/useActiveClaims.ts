import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';

/** Includes claims that wait for a connection, and omits those that the server refused. */
export function useActiveClaims() {
    const claims = useRecords('claims');
    return useMemo(() => claims.filter(({ syncState }) => syncState !== 'refused'), [claims]);
}
