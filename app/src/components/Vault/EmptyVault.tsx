import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useStyles } from '../../theme';
import { LandscapePicture } from '../Artwork';
import { Button, Card, EmptyState, Loading, Typography } from '../Common';
import { createStyles } from './style';

interface EmptyVaultProps {
    onAdd: () => void;
    onScore: () => void;
}

/** An empty list means "no bucks" only after the first sync; until then it is unknown. */
export function EmptyVault({ onAdd, onScore }: EmptyVaultProps) {
    const styles = useStyles(createStyles);
    const { hasSnapshot, connection, refresh } = useSyncStatus();

    if (!hasSnapshot && connection !== 'connecting') {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title="Can’t load your Vault"
                message="Leeside needs a signal once to put it on this phone. After that it opens anywhere."
                action={{ title: 'Try again', onPress: () => void refresh() }}
            />
        );
    }
    if (!hasSnapshot) return <Loading message="Loading your Vault" />;

    return (
        <View style={styles.welcomeCard}>
            <View style={styles.welcomePicture}>
                <LandscapePicture />
            </View>
            <Card>
                <Typography variant="modalTitle">Add your first buck</Typography>
                <Typography>
                    Keep his photos and scores by year, and watch him grow. Only you can see your
                    Vault, and locations are stripped from every photo.
                </Typography>
                <Button icon="plus" title="Add buck" onPress={onAdd} style={styles.welcomeButton} />
                <Button
                    variant="secondary"
                    icon="image-search"
                    title="Score a photo"
                    onPress={onScore}
                />
            </Card>
        </View>
    );
}
