import { MAP_COLORS } from '../../../theme/map-colors';
import { type LayerStyle, ShapeLayer } from '../../Map';
import type { MapSelection } from '../useMapSelection';

const LAYERS: LayerStyle[] = [
    {
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': MAP_COLORS.selection, 'line-width': 15, 'line-blur': 2 },
    },
];

/** A halo under the selected shape. */
export function SelectionLayer({ selection }: { selection: MapSelection }) {
    return <ShapeLayer shape={selection.geometry} layers={LAYERS} level="selection" />;
}
