import { FREE_LIMITS } from '@leeside/core/limits';
import type { Timestamp } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { useLimitUsage } from '../../hooks/useLimitUsage';
import { useSession } from '../../hooks/useSession';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Button, Card, FigureRow, MenuCard, MenuRow, Typography } from '../Common';
import { createStyles } from './style';

/** A subscription belongs to no property, so its date is in the phone's time zone. */
function formatExpiry(expiresAt: Timestamp): string {
    const options = { month: 'short', day: 'numeric', year: 'numeric' } as const;
    return new Date(expiresAt).toLocaleDateString('en-US', options);
}

export function PlanCard() {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const expiresAt = useSession().user?.proExpiresAt;
    const properties = useLimitUsage('properties');
    const runs = useLimitUsage('runs');

    if (runs.isPro) {
        return (
            <MenuCard>
                <MenuRow
                    icon="check-decagram"
                    title="Leeside Pro"
                    subtitle={expiresAt ? `Paid through ${formatExpiry(expiresAt)}` : undefined}
                />
                <Typography variant="caption" style={styles.menuFootnote}>
                    Change or cancel it in your phone’s store. If it ends, you keep everything you
                    have added.
                </Typography>
            </MenuCard>
        );
    }
    return (
        <Card title="Free plan">
            <FigureRow
                figures={[
                    {
                        value: `${properties.usedCount} of ${FREE_LIMITS.properties}`,
                        label: 'Properties\nowned',
                    },
                    { value: `Up to ${FREE_LIMITS.stands}`, label: 'Stands per\nproperty' },
                    { value: `${runs.remainingCount} left`, label: 'Runs this\nmonth' },
                ]}
            />
            <Button title="Go Pro" onPress={() => navigation.navigate('Paywall')} />
        </Card>
    );
}
