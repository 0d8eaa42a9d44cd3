import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { LandscapePicture } from '../Artwork';
import { PhotoImage } from '../Vault';
import { createStyles } from './style';

const BLUR_RADIUS = 40;
/** A photo gets this much more of the window's height than the layout leaves for a picture. */
const EXTRA_HEIGHT_FRACTION = 0.05;

/** Cropping a wide photo to a tall screen would cut off the rack, so its blur fills the rest. */
export function CoverPicture({ photoId }: { photoId?: string }) {
    const styles = useStyles(createStyles);
    if (!photoId) {
        return (
            <View style={styles.coverArtwork}>
                <LandscapePicture />
            </View>
        );
    }
    return (
        <>
            <PhotoImage
                photoId={photoId}
                blurRadius={BLUR_RADIUS}
                style={StyleSheet.absoluteFill}
            />
            <PhotoImage photoId={photoId} size="full" style={styles.coverPhoto} />
        </>
    );
}

/** A transparent first item of the scroll content, which reaches up over the fixed photo. */
export function CoverButton({ onPress }: { onPress: () => void }) {
    const { height } = useWindowDimensions();
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onPress}
            style={{ height, marginTop: height * (EXTRA_HEIGHT_FRACTION - 1) }}
        />
    );
}
