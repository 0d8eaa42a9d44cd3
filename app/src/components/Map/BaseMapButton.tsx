import { SquareButton } from '../Common';
import { BASE_MAP_OPTIONS, useBaseMapChoice } from './useBaseMapChoice';

/** Switches to the other base map, on a map that has no layer picker. */
export function BaseMapButton() {
    const { baseMap, selectBaseMap } = useBaseMapChoice();
    const { value, icon } = BASE_MAP_OPTIONS[baseMap === 'topo' ? 'satellite' : 'topo'];
    return (
        <SquareButton
            icon={icon}
            label={`Show the ${value} map`}
            onPress={() => void selectBaseMap(value)}
        />
    );
}
