import { useIsPro } from '../../hooks/useIsPro';
import { useLimitGate } from '../../hooks/useLimitGate';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { BaseMapName } from '../../services/tiles/map-style';
import type { ChipOption } from '../Common';

export const BASE_MAP_OPTIONS: Record<BaseMapName, Required<ChipOption<BaseMapName>>> = {
    topo: { value: 'topo', label: 'Topo', icon: 'terrain' },
    satellite: { value: 'satellite', label: 'Satellite', icon: 'satellite-variant' },
};

/** The base map of every map. Without Pro it is topo, and the stored choice waits for a renewal. */
export function useBaseMapChoice() {
    const isPro = useIsPro();
    const passLimitGate = useLimitGate();
    const [storedName = 'topo', setStoredName] = useStoredValue<BaseMapName>('base-map');

    /** Can open the Paywall, so close any ModalCard first. */
    async function selectBaseMap(name: BaseMapName): Promise<void> {
        if (name === 'satellite' && !(await passLimitGate('satellite'))) return;
        // The choice takes effect even when it cannot be written to disk.
        await setStoredName(name).catch(() => undefined);
    }

    return { baseMap: isPro ? storedName : 'topo', selectBaseMap };
}
