import type { CollectionName } from '../services/sync/collections';
import type { LocalRecord } from '../services/sync/overlay';
import { selectRecords } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns every record of `collection`, in a frozen array. */
export function useRecords<Name extends CollectionName>(collection: Name): LocalRecord<Name>[] {
    return useAppSelector((state) => selectRecords(state, collection));
}
