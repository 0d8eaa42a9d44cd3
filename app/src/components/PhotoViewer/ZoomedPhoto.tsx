import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStyles } from '../../theme';
import { PhotoImage } from '../Vault';
import { createStyles } from './style';

const ZOOM_SCALE = 3;

/** A photo larger than the screen, which starts centered and scrolls on both axes. */
export function ZoomedPhoto({ photoId }: { photoId: string }) {
    const styles = useStyles(createStyles);
    const window = useWindowDimensions();
    const verticalRef = useRef<ScrollView>(null);
    const horizontalRef = useRef<ScrollView>(null);
    const [aspectRatio, setAspectRatio] = useState(4 / 3);
    const width = window.width * ZOOM_SCALE;
    const height = Math.max(window.height, width / aspectRatio);

    function centerPhoto() {
        verticalRef.current?.scrollTo({ y: (height - window.height) / 2, animated: false });
        horizontalRef.current?.scrollTo({ x: (width - window.width) / 2, animated: false });
    }

    return (
        <ScrollView ref={verticalRef} onContentSizeChange={centerPhoto}>
            <ScrollView
                ref={horizontalRef}
                horizontal
                tabIndex={0}
                onContentSizeChange={centerPhoto}
            >
                <PhotoImage
                    photoId={photoId}
                    size="full"
                    contentFit="contain"
                    onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                    style={[styles.photo, { width, height }]}
                />
            </ScrollView>
        </ScrollView>
    );
}
