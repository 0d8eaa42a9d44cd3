import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useStyles } from '../../theme';
import { LandscapePicture } from '../Artwork';
import { Button, Icon, type IconName, Typography, WelcomeCard } from '../Common';
import { FirstSyncState } from '../Sync';
import { createStyles } from './style';

const FIRST_STEPS: readonly { icon: IconName; text: string }[] = [
    { icon: 'vector-polygon', text: 'Outline the ground you hunt.' },
    { icon: 'terrain', text: 'Find likely bedding and travel.' },
    { icon: 'weather-windy', text: 'Get each stand’s best hour.' },
];

interface EmptyPropertiesProps {
    onCreate: () => void;
    onJoin: () => void;
    onImport: () => void;
}

/** An empty list means "no properties" only after the first sync; until then it is unknown. */
export function EmptyProperties({ onCreate, onJoin, onImport }: EmptyPropertiesProps) {
    const styles = useStyles(createStyles);
    const { hasSnapshot } = useSyncStatus();
    if (!hasSnapshot) return <FirstSyncState subject="your properties" />;

    return (
        <WelcomeCard picture={<LandscapePicture />} title="Draw your first property">
            {FIRST_STEPS.map(({ icon, text }) => (
                <View key={icon} style={styles.row}>
                    <Icon name={icon} color="selection" />
                    <Typography style={styles.rowText}>{text}</Typography>
                </View>
            ))}
            <Button icon="plus" title="New property" onPress={onCreate} />
            <Button
                variant="secondary"
                icon="account-multiple-plus"
                title="Join with code"
                onPress={onJoin}
            />
            <Button
                variant="secondary"
                icon="file-import-outline"
                title="Import a map"
                onPress={onImport}
            />
        </WelcomeCard>
    );
}
