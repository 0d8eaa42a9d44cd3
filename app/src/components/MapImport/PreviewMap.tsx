import type { Bounds } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { BoundaryLayer, MapCanvas, PropertyRelief } from '../Map';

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
