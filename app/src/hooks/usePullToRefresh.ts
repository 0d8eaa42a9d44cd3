import { useAsyncAction } from './useAsyncAction';
import { useUserData } from './useUserData';

/** Returns the list props that start a sync when the list is pulled down. */
export function usePullToRefresh() {
    const { engine } = useUserData();
    const { runAction, isRunning } = useAsyncAction();
    return { refreshing: isRunning, onRefresh: () => runAction(engine.syncNow) };
}
