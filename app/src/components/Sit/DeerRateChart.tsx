import type { SitGroup } from '@leeside/core/sit';
import { formatCount } from '@leeside/core/units';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { CompactText, Meter, Typography } from '../Common';
import { createStyles } from './style';

/** A bar of deer per hour for each group, scaled to the largest. */
export function DeerRateChart({ title, groups }: { title: string; groups: readonly SitGroup[] }) {
    const styles = useStyles(createStyles);
    if (groups.length === 0) return null;
    const maxRate = Math.max(...groups.map((group) => group.deerPerHour));

    return (
        <View role="group" aria-label={title} style={styles.rateChart}>
            <Typography variant="label">{title}</Typography>
            <CompactText>
                {groups.map(({ label, sitCount, deerPerHour }) => (
                    <View key={label} accessible style={styles.row}>
                        <View style={styles.rateLabel}>
                            <Typography variant="chip">{label}</Typography>
                            <Typography variant="caption">
                                {formatCount(sitCount, 'sit')}
                            </Typography>
                        </View>
                        <View aria-hidden style={styles.fill}>
                            <Meter
                                label={label}
                                value={maxRate > 0 ? (100 * deerPerHour) / maxRate : 0}
                            />
                        </View>
                        <Typography variant="label" align="right" style={styles.rateValue}>
                            {deerPerHour.toFixed(1)}
                        </Typography>
                    </View>
                ))}
            </CompactText>
        </View>
    );
}
