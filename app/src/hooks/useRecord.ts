import type { CollectionName } from '../services/sync/collections';
import type { LocalRecord } from '../services/sync/overlay';
import { selectRecord } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

export function useRecord<Name extends CollectionName>(
    collection: Name,
    id: string | undefined
): LocalRecord<Name> | undefined {
    return useAppSelector((state) => selectRecord(state, collection, id));
}
