import { View } from 'react-native';
import type { LocalRecord } from '../../services/sync/overlay';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { SyncMarker } from '../Sync';
import { usePhotoImage } from '../Vault';
import { createStyles } from './style';

interface PhotoCaptionProps {
    photo: LocalRecord<'photos'> & { year: number };
    position: string;
}

export function PhotoCaption({ photo, position }: PhotoCaptionProps) {
    const styles = useStyles(createStyles);
    const { loadedSize, isOnline } = usePhotoImage(photo.id, 'full');
    const needsSignal = loadedSize !== 'full' && !isOnline;
    return (
        <View accessible aria-live="polite" style={styles.caption}>
            <Typography variant="cardTitle" color="onControl">
                {photo.year}
            </Typography>
            <Typography variant="caption" color="onControl" align="center">
                {needsSignal ? `${position} · Full size needs a signal` : position}
            </Typography>
            <View>
                <SyncMarker record={photo} />
            </View>
        </View>
    );
}
