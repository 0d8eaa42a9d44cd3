import type { Stand } from '@leeside/core/model';
import {
    type AssessedSit,
    assessStand,
    findTopSit,
    listSlots,
    type PlanClaim,
    SIT_PERIODS,
    type SitScorer,
} from '@leeside/core/plan';
import type { LocalDate } from '@leeside/core/time';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { useIncrementalResult } from '../../../hooks/useIncrementalResult';
import { useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { SitCell } from './SitCell';
import { createStyles, MAX_GRID_FONT_SCALE } from './style';
import { useGridOverhang } from './useGridOverhang';

const PERIOD_LABELS = { morning: 'AM', evening: 'PM' };

interface WeekRowProps {
    scorer: SitScorer;
    /** Without it, each cell shows the top sit among all of the property's stands. */
    stand: Stand | undefined;
    dates: LocalDate[];
    claims: readonly PlanClaim[];
    nowMs: number;
    onOpenSit: (sit: AssessedSit) => void;
}

function* assessWeek({ scorer, stand, dates, claims }: Omit<WeekRowProps, 'nowMs' | 'onOpenSit'>) {
    const sits: AssessedSit[] = [];
    for (const slot of listSlots(dates)) {
        const sit = stand
            ? assessStand(scorer, stand, slot, claims)
            : findTopSit(scorer, slot, claims);
        if (sit) sits.push(sit);
        yield;
    }
    return sits;
}

/** One stand's mornings and evenings. It scores them in time slices once the list mounts it. */
export const WeekRow = memo(function WeekRow(props: WeekRowProps) {
    const { scorer, stand, dates, claims, nowMs, onOpenSit } = props;
    const styles = useStyles(createStyles);
    const overhang = useGridOverhang();
    const sits = useIncrementalResult(
        useCallback(
            () => assessWeek({ scorer, stand, dates, claims }),
            [scorer, stand, dates, claims]
        )
    );
    const title = stand?.name ?? `Best of ${scorer.stands.length} stands`;

    return (
        <View style={[styles.weekRow, overhang]}>
            <Typography
                variant={stand ? 'label' : 'cardTitle'}
                color={stand ? 'text' : 'heading'}
                numberOfLines={1}
                style={styles.rowTitle}
            >
                {title}
            </Typography>
            {SIT_PERIODS.map((period) => (
                <View key={period} style={styles.periodRow}>
                    <Typography
                        aria-hidden
                        variant="caption"
                        align="center"
                        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                        style={styles.periodLabel}
                    >
                        {PERIOD_LABELS[period]}
                    </Typography>
                    {dates.map((date) => (
                        <SitCell
                            key={date}
                            sit={
                                sits?.find((sit) => sit.date === date && sit.period === period) ??
                                null
                            }
                            rowTitle={title}
                            nowMs={nowMs}
                            onPress={onOpenSit}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
});
