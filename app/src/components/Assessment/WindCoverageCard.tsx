import type { Stand } from '@leeside/core/model';
import { computeWindCoverage } from '@leeside/core/outlook';
import { formatWindList } from '@leeside/core/score';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, InlineAction, Typography } from '../Common';
import { createStyles } from './style';
import { WindRose } from './WindRose';

interface WindCoverageCardProps {
    stands: readonly Stand[];
    /** Omitted for a user who cannot add stands. */
    onAddStand?: () => void;
}

export function WindCoverageCard({ stands, onAddStand }: WindCoverageCardProps) {
    const styles = useStyles(createStyles);
    const coverage = useMemo(() => computeWindCoverage(stands), [stands]);
    const gaps = coverage.filter(({ standCount }) => standCount === 0).map(({ point }) => point);
    const hasGaps = gaps.length > 0;
    return (
        <Card>
            <View style={styles.windCoverage}>
                <View aria-hidden>
                    <WindRose coverage={coverage} />
                </View>
                <View accessible style={styles.windSummary}>
                    <Typography variant="cardTitle">
                        {hasGaps ? `No stand for ${formatWindList(gaps)}` : 'Every wind is covered'}
                    </Typography>
                    <Typography color="caption">
                        {hasGaps
                            ? `Your stands suit ${coverage.length - gaps.length} of the ${coverage.length} winds.`
                            : 'You have a stand whichever way it blows.'}
                    </Typography>
                </View>
            </View>
            {hasGaps && onAddStand && (
                <View style={styles.cardFooter}>
                    <InlineAction icon="plus" title="Add a stand" onPress={onAddStand} />
                </View>
            )}
        </Card>
    );
}
