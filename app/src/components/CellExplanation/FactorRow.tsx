import type { FactorExplanation } from '@leeside/core/terrain';
import { formatNumber } from '@leeside/core/units';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Meter, Typography } from '../Common';
import { createStyles } from './style';

export function FactorRow({ factor }: { factor: FactorExplanation }) {
    const styles = useStyles(createStyles);
    return (
        <View role="group" aria-label={factor.label} style={styles.factor}>
            <View style={styles.factorLine}>
                <View style={styles.factorTitle}>
                    <Typography variant="label">{factor.label}</Typography>
                    <Typography variant="chip" color="caption">
                        {factor.measurement}
                    </Typography>
                </View>
                <Typography variant="label" color="heading">
                    +{factor.points}
                </Typography>
            </View>
            <View style={styles.factorLine}>
                <View style={styles.fill}>
                    <Meter value={factor.value} label={factor.label} />
                </View>
                <Typography variant="caption" align="right" style={styles.arithmetic}>
                    {formatNumber(factor.value)} × {formatNumber(factor.weight * 100, 1)}% weight
                </Typography>
            </View>
            <Typography variant="caption" color="text">
                {factor.sentence}
            </Typography>
        </View>
    );
}
