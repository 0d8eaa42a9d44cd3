import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Emblem } from '../Artwork';
import { PhotoImage } from './PhotoImage';
import { createStyles } from './style';
import type { LocalYear } from './useTimeline';

const MAX_PHOTO_COUNT = 4;
const EMBLEM_SIZE = 88;

/** The first photo of each year comes first, so that the mosaic shows the buck growing. */
function listMosaicPhotoIds(timeline: LocalYear[]): string[] {
    return [
        ...timeline.flatMap(({ photos }) => photos.slice(0, 1)),
        ...timeline.flatMap(({ photos }) => photos.slice(1, MAX_PHOTO_COUNT)),
    ]
        .slice(0, MAX_PHOTO_COUNT)
        .map((photo) => photo.id);
}

export function PhotoMosaic({ timeline }: { timeline: LocalYear[] }) {
    const styles = useStyles(createStyles);
    const [coverId, ...otherIds] = listMosaicPhotoIds(timeline);
    if (!coverId) {
        return (
            <View style={[styles.mosaic, styles.emptyMosaic]}>
                <Emblem size={EMBLEM_SIZE} />
            </View>
        );
    }
    return (
        <View style={styles.mosaic}>
            <PhotoImage
                photoId={coverId}
                style={otherIds.length > 1 ? styles.mosaicCover : styles.fill}
            />
            {otherIds.length > 0 && (
                <View style={styles.mosaicRow}>
                    {otherIds.map((id) => (
                        <PhotoImage key={id} photoId={id} style={styles.fill} />
                    ))}
                </View>
            )}
        </View>
    );
}
