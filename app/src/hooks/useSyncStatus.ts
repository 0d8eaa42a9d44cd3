import { listRefusedWrites } from '../services/sync/queued-write';
import { useAppSelector } from './useAppSelector';
import { useUserData } from './useUserData';

/** `refresh` syncs now and never rejects: its outcome is `connection`. */
export function useSyncStatus() {
    const { engine } = useUserData();
    const { connection, hasSnapshot } = useAppSelector((state) => state.sync);
    const pendingCount = useAppSelector(
        (state) => state.records.queue.filter((write) => write.status === 'pending').length
    );
    const refusedCount = useAppSelector((state) => listRefusedWrites(state.records.queue).length);
    return { connection, hasSnapshot, pendingCount, refusedCount, refresh: engine.syncNow };
}
