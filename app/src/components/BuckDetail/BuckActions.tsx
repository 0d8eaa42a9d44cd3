import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Button } from '../Common';
import { PickerNotice, usePhotoPicker } from '../Vault';
import { createStyles } from './style';

export function BuckActions({ buckId }: { buckId: string }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { pickPhotos, isPreparing, problem } = usePhotoPicker();

    /** Opens a screen, since iOS cannot present a modal while the picker is still closing. */
    async function addPhotos() {
        const photos = await pickPhotos();
        if (photos.length > 0) navigation.navigate('BuckEditor', { buckId, photos });
    }

    return (
        <>
            <PickerNotice problem={problem} />
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    title="Score a photo"
                    onPress={() => navigation.navigate('AntlerScore', { buckId })}
                    style={styles.button}
                />
                <Button
                    title="Add photos"
                    loading={isPreparing}
                    onPress={() => void addPhotos()}
                    style={styles.button}
                />
            </View>
        </>
    );
}
