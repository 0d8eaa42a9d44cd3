import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { ErrorNotice, FloatingHeader, SquareButton } from '../Common';
import { YearModal } from '../Vault';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { createStyles } from './style';
import { usePhotoActions } from './usePhotoActions';
import { useShownPhoto } from './useShownPhoto';

/** Every photo of one buck, full screen, in the order of his timeline. */
export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>) {
    const { buckId, photoId } = route.params;
    const styles = useStyles(createStyles);
    const { photos, photo, index, showPhoto } = useShownPhoto(buckId, photoId);
    const { movePhoto, deletePhoto } = usePhotoActions(buckId);
    const { runAction, errorMessage } = useAsyncAction();
    const [isZoomed, setIsZoomed] = useState(false);
    const [isMoving, setIsMoving] = useState(false);

    useEffect(() => {
        if (!photo) navigation.goBack();
    }, [photo, navigation]);
    if (!photo) return <View style={styles.page} />;

    return (
        <View style={styles.page}>
            <StatusBar style="light" />
            <PhotoPager
                photoIds={photos.map(({ id }) => id)}
                index={index}
                isZoomed={isZoomed}
                onChange={showPhoto}
                onZoomChange={setIsZoomed}
            />
            <FloatingHeader
                actions={
                    <>
                        <SquareButton
                            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                            label={isZoomed ? 'Zoom out' : 'Zoom in'}
                            onPress={() => setIsZoomed(!isZoomed)}
                        />
                        <SquareButton
                            icon="calendar-edit"
                            label="Move to another year"
                            onPress={() => setIsMoving(true)}
                        />
                        <SquareButton
                            icon="trash-can-outline"
                            label="Delete photo"
                            onPress={() => runAction(() => deletePhoto(photo.id))}
                        />
                    </>
                }
            />
            <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
                <ErrorNotice message={errorMessage} />
                <View style={styles.pagingRow}>
                    <SquareButton
                        icon="chevron-left"
                        label="Previous photo"
                        disabled={index === 0}
                        onPress={() => showPhoto(index - 1)}
                    />
                    <PhotoCaption photo={photo} position={`${index + 1} of ${photos.length}`} />
                    <SquareButton
                        icon="chevron-right"
                        label="Next photo"
                        disabled={index === photos.length - 1}
                        onPress={() => showPhoto(index + 1)}
                    />
                </View>
            </SafeAreaView>
            {isMoving && (
                <YearModal
                    title="Move this photo"
                    initialYear={photo.year}
                    onConfirm={(year) => movePhoto(photo, year)}
                    onClose={() => setIsMoving(false)}
                />
            )}
        </View>
    );
}
