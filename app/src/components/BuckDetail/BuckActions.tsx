import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { useStyles } from '../../theme';
import { Button } from '../Common';
import { PickerNotice, usePhotoPicker } from '../Vault';
import { AddPhotosModal } from './AddPhotosModal';
import { createStyles } from './style';

interface BuckActionsProps {
    buckId: string;
    onPhotosAdded: (newestYear: number) => void;
}

export function BuckActions({ buckId, onPhotosAdded }: BuckActionsProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { pickPhotos, isPreparing, problem } = usePhotoPicker();
    const [photos, setPhotos] = useState<PickedPhoto[]>([]);
    return (
        <>
            <PickerNotice problem={problem} />
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    title="Score a photo"
                    onPress={() => navigation.navigate('AntlerScore', { buckId })}
                    style={styles.fill}
                />
                <Button
                    title="Add photos"
                    loading={isPreparing}
                    onPress={() => void pickPhotos().then(setPhotos)}
                    style={styles.fill}
                />
            </View>
            {photos.length > 0 && (
                <AddPhotosModal
                    buckId={buckId}
                    photos={photos}
                    onChange={setPhotos}
                    onSaved={onPhotosAdded}
                />
            )}
        </>
    );
}
