import type { Stand } from '@leeside/core/model';
import { computeWindCoverage } from '@leeside/core/outlook';
import { formatWindList } from '@leeside/core/score';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, Typography } from '../Common';
import { createStyles } from './style';
import { WindRose } from './WindRose';

interface WindCoverageCardProps {
    stands: readonly Stand[];
    /** Displayed when some wind has no stand. */
    gapAction: ReactNode;
}

export function WindCoverageCard({ stands, gapAction }: WindCoverageCardProps) {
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
                        {hasGaps
                            ? `No stand for\n${formatWindList(gaps)}`
                            : 'Every wind is covered'}
                    </Typography>
                    <Typography color="caption">
                        {hasGaps
                            ? `Your stands suit ${coverage.length - gaps.length} of the ${coverage.length} winds.`
                            : 'You have a stand whichever way it blows.'}
                    </Typography>
                </View>
            </View>
            {hasGaps && gapAction}
        </Card>
    );
}
