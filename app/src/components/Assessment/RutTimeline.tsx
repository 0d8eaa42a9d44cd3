import {
    containsDate,
    type DateRange,
    formatDateRange,
    RUT_PHASES,
    type RutSeason,
} from '@leeside/core/rut';
import { countDaysBetween, type LocalDate } from '@leeside/core/time';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { PHASE_LABELS } from './rut-text';
import { createStyles } from './style';

function countDays({ start, end }: DateRange): number {
    return countDaysBetween(start, end) + 1;
}

/** The season to scale with a marker on today, above the dates of each phase. */
export function RutTimeline({ season, today }: { season: RutSeason; today: LocalDate }) {
    const styles = useStyles(createStyles);
    const todayPct = (100 * (countDaysBetween(season.start, today) + 0.5)) / countDays(season);
    return (
        <View>
            <View aria-hidden style={styles.timeline}>
                {RUT_PHASES.map((phase) => (
                    <View
                        key={phase}
                        style={[
                            styles.timelineSegment,
                            styles[`${phase}Fill`],
                            { flex: countDays(season.phases[phase]) },
                        ]}
                    />
                ))}
                {containsDate(season, today) && (
                    <View style={[styles.todayMarker, { left: `${todayPct}%` }]} />
                )}
            </View>
            {RUT_PHASES.map((phase) => {
                const isCurrent = containsDate(season.phases[phase], today);
                const label = PHASE_LABELS[phase];
                const dates = formatDateRange(season.phases[phase]);
                return (
                    <View
                        key={phase}
                        accessible
                        role="group"
                        aria-label={`${label}, ${dates}${isCurrent ? ', today' : ''}`}
                        style={[styles.phaseRow, isCurrent && styles.currentPhaseRow]}
                    >
                        <View style={[styles.swatch, styles[`${phase}Fill`]]} />
                        <Typography variant={isCurrent ? 'label' : 'body'}>{label}</Typography>

                        <Typography
                            align="right"
                            color={isCurrent ? 'text' : 'caption'}
                            style={styles.phaseDates}
                        >
                            {dates}
                        </Typography>
                    </View>
                );
            })}
        </View>
    );
}
