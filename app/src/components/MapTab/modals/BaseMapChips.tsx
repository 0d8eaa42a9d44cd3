import { useIsPro } from '../../../hooks/useIsPro';
import type { BaseMapName } from '../../../services/tiles/map-style';
import { ChipGroup } from '../../Common';
import { BASE_MAP_OPTIONS, useBaseMapChoice } from '../../Map';

const { topo: TOPO_OPTION, satellite: SATELLITE_OPTION } = BASE_MAP_OPTIONS;
const LOCKED_SATELLITE_OPTION: typeof SATELLITE_OPTION = {
    value: 'satellite',
    label: 'Satellite · Pro',
    icon: 'lock-outline',
};

/** `onClose` closes the surrounding modal, which would otherwise cover the Paywall. */
export function BaseMapChips({ onClose }: { onClose: () => void }) {
    const isPro = useIsPro();
    const { baseMap, selectBaseMap } = useBaseMapChoice();

    function handleChange(name: BaseMapName) {
        onClose();
        void selectBaseMap(name);
    }

    return (
        <ChipGroup
            label="Base map"
            hideLabel
            options={[TOPO_OPTION, isPro ? SATELLITE_OPTION : LOCKED_SATELLITE_OPTION]}
            value={baseMap}
            onChange={handleChange}
        />
    );
}
