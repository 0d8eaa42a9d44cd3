import type { BestHour } from '@leeside/core/score';
import { formatRelativeDate, formatTimeRange, type LocalDate } from '@leeside/core/time';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { ScoreSquare, Typography } from '../Common';
import { WindSummary } from '../Stands/WindSummary';
import { createStyles } from './style';
import type { ForecastDay } from './useStandForecast';

interface BestHourSummaryProps {
    bestHour: BestHour | null;
    days: readonly ForecastDay[];
    today: LocalDate;
    timeZone: string;
}

function describeNextGoodWind({ days, today, timeZone }: BestHourSummaryProps): string {
    const nextHour = days.find((day) => day.bestHour?.isRecommended)?.bestHour;
    if (!nextHour) return 'No wind in the forecast suits it.';
    const date = formatRelativeDate(nextHour.date, today);
    return `Next chance: ${date}, ${formatTimeRange(nextHour.legalInterval, timeZone)}.`;
}

export function BestHourSummary(props: BestHourSummaryProps) {
    const { bestHour, today, timeZone } = props;
    const styles = useStyles(createStyles);
    if (!bestHour)
        return <Typography variant="label">No legal light today or tomorrow.</Typography>;

    const { isRecommended } = bestHour;
    const dayName = bestHour.date === today ? 'today' : 'tomorrow';
    return (
        <>
            <View accessible style={styles.bestHour}>
                <ScoreSquare
                    value={bestHour.score}
                    fill={isRecommended ? 'selectionFill' : 'divider'}
                    color={isRecommended ? 'onControl' : 'caption'}
                />
                <View style={styles.fill}>
                    <Typography variant="caption">
                        {isRecommended ? 'Best hour' : 'Highest score'} {dayName}
                    </Typography>
                    <Typography variant="modalTitle" role={undefined}>
                        {formatTimeRange(bestHour.legalInterval, timeZone)}
                    </Typography>
                    <WindSummary hour={bestHour} />
                </View>
            </View>
            {bestHour.windMatch === 'wrong' && (
                <Typography>
                    Stay out of this stand {dayName}. {describeNextGoodWind(props)}
                </Typography>
            )}
        </>
    );
}
