import type { PhotoSize } from '@leeside/core/vault';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Common';
import { createStyles } from './style';
import { usePhotoImage } from './usePhotoImage';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'blurRadius' | 'onLoad'> {
    photoId: string;
    size?: PhotoSize;
    style: StyleProp<ViewStyle>;
}

/** A Vault photo, from the device's cache. Decorative: the control around it has the label. */
export function PhotoImage({ photoId, size = 'thumbnail', style, ...imageProps }: PhotoImageProps) {
    const styles = useStyles(createStyles);
    const { uri, isOnline } = usePhotoImage(photoId, size);
    return (
        <View aria-hidden style={[styles.photoFrame, style]}>
            {uri ? (
                <Image
                    alt=""
                    source={{ uri }}
                    recyclingKey={photoId}
                    // A copy in the library's own disk cache would outlast a sign-out.
                    cachePolicy="memory"
                    // Decoding at the view's size would blur a zoomed photo.
                    allowDownscaling={size !== 'full'}
                    style={StyleSheet.absoluteFill}
                    {...imageProps}
                />
            ) : (
                <Icon name={isOnline ? 'image-outline' : 'cloud-off-outline'} color="border" />
            )}
        </View>
    );
}
