import { formatCount } from '@leeside/core/units';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, Icon, type IconName, Typography } from '../Common';
import { formatTotalSize, type Readiness } from './readiness';
import { createStyles } from './style';

function summarizeReadiness(items: Readiness[]): { icon: IconName; title: string } {
    if (items.some((item) => item.status === 'saving')) {
        return { icon: 'download', title: 'Saving for no signal…' };
    }
    const missingCount = items.filter((item) => item.status === 'missing').length;
    return missingCount > 0
        ? { icon: 'alert-circle-outline', title: `${formatCount(missingCount, 'item')} not ready` }
        : { icon: 'check-circle-outline', title: 'Ready for no signal' };
}

export function OfflineSummary({ items }: { items: Readiness[] }) {
    const styles = useStyles(createStyles);
    const { icon, title } = summarizeReadiness(items);
    return (
        <Card style={styles.summary}>
            <Icon name={icon} size={40} color="activeTab" />
            <View style={styles.summaryText}>
                <Typography aria-live="polite" variant="sectionTitle" color="onControl">
                    {title}
                </Typography>
                <Typography color="onControl">{formatTotalSize(items)} on this phone</Typography>
            </View>
        </Card>
    );
}
