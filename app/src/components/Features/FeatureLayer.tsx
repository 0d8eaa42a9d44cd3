import type { FeatureFields, FeatureKind } from '@leeside/core/model';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { ShapeLayer } from '../Map';
import { createFeatureLayers } from './feature-symbols';

/** From bottom to top: the kinds that tend to be larger go underneath. */
const DRAWING_ORDER: FeatureKind[] = ['sanctuary', 'bedding', 'food', 'parking', 'trail'];

interface FeatureLayerProps {
    /** Sent to the map whenever the array's identity changes. Unsaved shapes need no `id`. */
    features: readonly (Pick<FeatureFields, 'kind' | 'geometry'> & { id?: string })[];
    onPress?: (featureId: string) => void;
}

function KindLayer({ kind, features, onPress }: FeatureLayerProps & { kind: FeatureKind }) {
    const layers = useMemo(() => createFeatureLayers(kind), [kind]);
    const shape = useMemo(
        (): FeatureCollection => ({
            type: 'FeatureCollection',
            features: features
                .filter((feature) => feature.kind === kind)
                .map(({ id, geometry }) => ({
                    type: 'Feature',
                    properties: { featureId: id },
                    geometry,
                })),
        }),
        [features, kind]
    );
    const handlePress = useMemo(
        () => onPress && (({ featureId }: Record<string, unknown>) => onPress(String(featureId))),
        [onPress]
    );
    return <ShapeLayer shape={shape} layers={layers} level="areas" onPress={handlePress} />;
}

/** Draws any number of trails and zones, with one source per kind. */
export function FeatureLayer(props: FeatureLayerProps) {
    return DRAWING_ORDER.map((kind) => <KindLayer key={kind} kind={kind} {...props} />);
}
