import type { YearScore } from '@leeside/core/vault';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Tag, Typography } from '../Common';
import { formatScore } from '../Vault';
import { createStyles } from './style';

function describeScore({ kind, range }: YearScore): string {
    if (kind === 'taped') return 'Gross, from your tape sheet';
    if (!range) return 'Gross, from a photo';
    return `Range ${Math.round(range.low)}–${Math.round(range.high)}″, from a photo`;
}

export function ScoreRow({ score, action }: { score: YearScore; action: ReactNode }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.row}>
            <View accessible style={styles.fill}>
                <View style={styles.scoreLine}>
                    <Typography variant="number">{formatScore(score)}″</Typography>
                    <View>
                        {score.kind === 'taped' ? (
                            <Tag icon="tape-measure" label="Taped" />
                        ) : (
                            <Tag tone="warning" label="Beta estimate" />
                        )}
                    </View>
                </View>
                <Typography variant="caption">{describeScore(score)}</Typography>
            </View>
            {action}
        </View>
    );
}
