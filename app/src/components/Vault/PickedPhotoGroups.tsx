import { formatCount } from '@leeside/core/units';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { useStyles } from '../../theme';
import { Icon, Touchable, Typography } from '../Common';
import { createStyles } from './style';
import { YearModal } from './YearModal';

interface PickedPhotoGroupsProps {
    photos: PickedPhoto[];
    onChange: (photos: PickedPhoto[]) => void;
}

/** Unsaved photos by year, newest first. A whole year or a single photo can be moved. */
export function PickedPhotoGroups({ photos, onChange }: PickedPhotoGroupsProps) {
    const styles = useStyles(createStyles);
    const [movingPhotos, setMovingPhotos] = useState<PickedPhoto[]>([]);
    const groups = [...new Set(photos.map((photo) => photo.year))]
        .sort((first, second) => second - first)
        .map((year) => ({ year, yearPhotos: photos.filter((photo) => photo.year === year) }));

    const movePhotos = (year: number) =>
        onChange(
            photos.map((photo) => (movingPhotos.includes(photo) ? { ...photo, year } : photo))
        );

    const renderTile = (photo: PickedPhoto, index: number) => (
        <View key={photo.uri} style={styles.tileCell}>
            <Touchable
                aria-label={`Move photo ${index + 1} of ${photo.year}`}
                onPress={() => setMovingPhotos([photo])}
                style={styles.tile}
            >
                <Image
                    accessibilityLabel=""
                    source={{ uri: photo.uri }}
                    cachePolicy="memory"
                    style={styles.fill}
                />
            </Touchable>
            <Touchable
                aria-label={`Remove photo ${index + 1} of ${photo.year}`}
                onPress={() => onChange(photos.filter((item) => item !== photo))}
                style={styles.tileCorner}
            >
                <View style={styles.tileBadge}>
                    <Icon name="close" size={18} color="onControl" />
                </View>
            </Touchable>
        </View>
    );

    return (
        <>
            {groups.map(({ year, yearPhotos }) => (
                <View key={year}>
                    <Touchable
                        aria-label={`Change year ${year}`}
                        onPress={() => setMovingPhotos(yearPhotos)}
                        style={styles.groupHeader}
                    >
                        <Typography variant="cardTitle" color="heading" style={styles.fill}>
                            {year}
                        </Typography>
                        <Icon name="calendar-edit" size={20} />
                        <Typography variant="chip" color="heading">
                            Change year
                        </Typography>
                    </Touchable>
                    <View style={styles.tileGrid}>{yearPhotos.map(renderTile)}</View>
                </View>
            ))}
            {movingPhotos.length > 0 && (
                <YearModal
                    title={`Move ${formatCount(movingPhotos.length, 'photo')}`}
                    initialYear={movingPhotos[0].year}
                    onConfirm={movePhotos}
                    onClose={() => setMovingPhotos([])}
                />
            )}
        </>
    );
}
