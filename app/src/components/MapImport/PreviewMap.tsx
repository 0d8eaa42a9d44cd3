import type { Bounds } from '@leeside/core/geo';
import type { MapItem } from '@leeside/core/map-import';
import type { Polygon } from '@leeside/core/model';
import { type PropsWithChildren, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { MAP_COLORS } from '../../theme/map-colors';
import {
    BoundaryLayer,
    createFeatureCollection,
    type LayerStyle,
    MapCanvas,
    PropertyRelief,
    ShapeLayer,
} from '../Map';

interface ItemLayerProps {
    /** Sent to the map whenever the array's identity changes. */
    items: readonly MapItem[];
    isSelected?: boolean;
}

function createItemLayers(color: string, width: number): LayerStyle[] {
    const casingColor = MAP_COLORS.darkCasing;
    return [
        { type: 'line', paint: { 'line-color': casingColor, 'line-width': width + 2 } },
        { type: 'line', paint: { 'line-color': color, 'line-width': width } },
        {
            type: 'circle',
            filter: ['==', ['geometry-type'], 'Point'],
            paint: {
                'circle-color': color,
                'circle-radius': 2 * width,
                'circle-stroke-color': casingColor,
                'circle-stroke-width': 1,
            },
        },
    ];
}

const ITEM_LAYERS = createItemLayers(MAP_COLORS.lightCasing, 1.25);
const SELECTED_ITEM_LAYERS = createItemLayers(MAP_COLORS.selection, 4);

/** Draws items as the file has them, without the symbol of any kind. */
export function ItemLayer({ items, isSelected = false }: ItemLayerProps) {
    const shape = useMemo(
        () => createFeatureCollection(items.map(({ geometry }) => geometry)),
        [items]
    );
    return <ShapeLayer shape={shape} layers={isSelected ? SELECTED_ITEM_LAYERS : ITEM_LAYERS} />;
}

interface PreviewMapProps extends PropsWithChildren {
    bounds: Bounds;
    boundary?: Polygon;
    propertyId?: string;
    style: StyleProp<ViewStyle>;
}

/** A framed map that fits `bounds` again whenever they change. */
export function PreviewMap({ bounds, boundary, propertyId, style, children }: PreviewMapProps) {
    return (
        <View style={style}>
            <MapCanvas key={JSON.stringify(bounds)} initialBounds={bounds}>
                <PropertyRelief propertyId={propertyId} />
                {children}
                {boundary && <BoundaryLayer boundary={boundary} />}
            </MapCanvas>
        </View>
    );
}
