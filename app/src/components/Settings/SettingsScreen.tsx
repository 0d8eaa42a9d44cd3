import Constants from 'expo-constants';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useStyles } from '../../theme';
import { Avatar, Card, MenuCard, MenuRow, Screen, SectionTitle, Typography } from '../Common';
import { ReminderSettingsCard } from '../Reminders';
import { OfflineMapsRow } from '../OfflineMaps/OfflineMapsRow';
import { AccountCard } from './AccountCard';
import { DataSourcesModal } from './DataSourcesModal';
import { PlanCard } from './PlanCard';
import { createStyles } from './style';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen() {
    const styles = useStyles(createStyles);
    const { user } = useSession();
    const [areSourcesVisible, setAreSourcesVisible] = useState(false);
    return (
        <Screen title="Settings">
            {user && (
                <Card style={styles.profile}>
                    <Avatar name={user.displayName} />
                    <View style={styles.profileText}>
                        <Typography variant="cardTitle" numberOfLines={2}>
                            {user.displayName}
                        </Typography>
                        <Typography color="caption">{user.email}</Typography>
                    </View>
                </Card>
            )}
            <PlanCard />

            <SectionTitle>Units</SectionTitle>
            <UnitsCard />

            <SectionTitle>Reminders</SectionTitle>
            <ReminderSettingsCard />

            <SectionTitle>Maps and data</SectionTitle>
            <MenuCard>
                <OfflineMapsRow />
                <MenuRow
                    icon="database-outline"
                    title="Data sources"
                    subtitle="Who supplies the weather and maps"
                    onPress={() => setAreSourcesVisible(true)}
                />
            </MenuCard>

            <SectionTitle>Account</SectionTitle>
            <AccountCard />

            <Typography variant="caption" align="center">
                Leeside {Constants.expoConfig?.version}
            </Typography>
            <DataSourcesModal
                visible={areSourcesVisible}
                onClose={() => setAreSourcesVisible(false)}
            />
        </Screen>
    );
}
