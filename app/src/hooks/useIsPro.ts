import { selectIsPro } from '../store/limit-selectors';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

export function useIsPro(): boolean {
    const nowMs = useNow();
    return useAppSelector((state) => selectIsPro(state, nowMs));
}
