import { getFrameRegion, intersectRegions, type Frame } from '@leeside/core/antler';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { usePalette, useStyles } from '../../theme';
import { createStyles } from './style';

/** The width of the frame's outline, as a fraction of the photo's longer side. */
const OUTLINE_FRACTION = 0.009;

function FrameOverlay({ photo: { width, height }, frame }: { photo: PickedPhoto; frame: Frame }) {
    const palette = usePalette();
    const area = intersectRegions(getFrameRegion(frame), { left: 0, top: 0, width, height });
    const outline = `M${area.left} ${area.top}h${area.width}v${area.height}H${area.left}Z`;
    return (
        <Svg
            viewBox={`0 0 ${width} ${height}`}
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
        >
            <Path
                d={`M0 0H${width}V${height}H0Z ${outline}`}
                fillRule="evenodd"
                fill={palette.scrim}
            />
            <Path
                d={outline}
                fill="none"
                stroke={palette.activeTab}
                strokeLinejoin="round"
                strokeWidth={Math.max(width, height) * OUTLINE_FRACTION}
            />
        </Svg>
    );
}

/** Fits the photo, centered, inside its parent, and dims what lies outside `frame`. */
export function FramedPhoto({ photo, frame }: { photo: PickedPhoto; frame?: Frame }) {
    const styles = useStyles(createStyles);
    return (
        <View
            accessible
            role="img"
            aria-label={frame ? 'Your photo, with the scored area framed' : 'Your photo'}
            style={styles.framedPhoto}
        >
            <Image
                source={{ uri: photo.uri }}
                accessibilityLabel=""
                // The default disk cache would keep the photo after sign-out.
                cachePolicy="memory"
                contentFit="contain"
                style={styles.fill}
            />
            {frame && <FrameOverlay photo={photo} frame={frame} />}
        </View>
    );
}
