import { formatNumber } from '@leeside/core/units';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { CompactText, Typography } from '../Common';
import { createStyles } from './style';

interface BreakdownRowProps extends PropsWithChildren {
    label: string;
    /** The factor's value and weight, such as "70 × 10%". */
    calculation?: string;
    points: number;
    sentence: string;
}

function formatPoints(points: number): string {
    if (points === 0) return '0';
    return `${points > 0 ? '+' : '−'}${formatNumber(Math.abs(points), 2)}`;
}

export function BreakdownRow({
    label,
    calculation,
    points,
    sentence,
    children,
}: BreakdownRowProps) {
    const styles = useStyles(createStyles);
    return (
        <View role="group" aria-label={label} style={styles.breakdownRow}>
            <View accessible style={styles.breakdownHeader}>
                <CompactText>
                    <Typography variant="label" style={styles.breakdownLabel}>
                        {label}
                    </Typography>
                    {calculation ? <Typography variant="caption">{calculation}</Typography> : null}
                    <Typography
                        variant="label"
                        color={points < 0 ? 'danger' : 'heading'}
                        align="right"
                        style={styles.breakdownPoints}
                    >
                        {formatPoints(points)}
                    </Typography>
                </CompactText>
            </View>
            {children}
            <Typography color="caption">{sentence}</Typography>
        </View>
    );
}
