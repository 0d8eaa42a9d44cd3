import { useSyncStatus } from '../../hooks/useSyncStatus';
import { LandscapePicture } from '../Artwork';
import { Button, Typography, WelcomeCard } from '../Common';
import { FirstSyncState } from '../Sync';

interface EmptyVaultProps {
    onAdd: () => void;
    onScore: () => void;
}

/** An empty list means "no bucks" only after the first sync; until then it is unknown. */
export function EmptyVault({ onAdd, onScore }: EmptyVaultProps) {
    const { hasSnapshot } = useSyncStatus();
    if (!hasSnapshot) return <FirstSyncState subject="your Vault" />;

    return (
        <WelcomeCard picture={<LandscapePicture />} title="Add your first buck">
            <Typography>
                Keep his photos and scores by year, and watch him grow. Only you can see your Vault,
                and locations are stripped from every photo.
            </Typography>
            <Button icon="plus" title="Add buck" onPress={onAdd} />
            <Button
                variant="secondary"
                icon="image-search"
                title="Score a photo"
                onPress={onScore}
            />
        </WelcomeCard>
    );
}
