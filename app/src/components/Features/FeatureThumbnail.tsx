import { getBounds, getBoundsCenter, getOffsetM, getVertices, toLatLon } from '@leeside/core/geo';
import type { FeatureFields } from '@leeside/core/model';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStyles } from '../../theme';
import { FEATURE_COLORS } from '../../theme/map-colors';
import { FEATURE_SYMBOLS, getLineCap } from './feature-symbols';
import { createStyles } from './style';

const THUMBNAIL_SIZE = 84;
const SHAPE_RADIUS = 28;

function createPathData(geometry: FeatureFields['geometry']): string {
    const vertices = getVertices(geometry);
    const center = getBoundsCenter(getBounds(vertices));
    const offsets = vertices.map((vertex) => getOffsetM(center, toLatLon(vertex)));
    const scale =
        SHAPE_RADIUS / Math.max(...offsets.flatMap(({ eastM, northM }) => [eastM, northM]));
    const points = offsets.map(({ eastM, northM }) =>
        [eastM, -northM].map((offsetM) => (THUMBNAIL_SIZE / 2 + offsetM * scale).toFixed(1))
    );
    return `M${points.join('L')}${geometry.type === 'Polygon' ? 'Z' : ''}`;
}

/** A trail or zone's own shape, drawn with its map symbol. */
export function FeatureThumbnail({ kind, geometry }: Pick<FeatureFields, 'kind' | 'geometry'>) {
    const styles = useStyles(createStyles);
    const { fillOpacity = 0, strokes } = FEATURE_SYMBOLS[kind];
    const pathData = createPathData(geometry);
    return (
        <View aria-hidden style={styles.thumbnail}>
            <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
                <Path d={pathData} fill={FEATURE_COLORS[kind]} fillOpacity={fillOpacity} />
                {strokes.map((stroke) => (
                    <Path
                        key={stroke.width}
                        d={pathData}
                        fill="none"
                        stroke={stroke.color}
                        strokeWidth={stroke.width}
                        strokeDasharray={stroke.dash}
                        strokeLinecap={getLineCap(stroke)}
                        strokeLinejoin="round"
                    />
                ))}
            </Svg>
        </View>
    );
}
