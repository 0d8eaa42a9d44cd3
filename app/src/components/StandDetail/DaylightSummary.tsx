import type { Daylight } from '@leeside/core/sun';
import { formatClockTime, formatDate, formatTimeRange, type LocalDate } from '@leeside/core/time';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, Typography } from '../Common';
import { createStyles } from './style';

interface DaylightSummaryProps {
    date: LocalDate;
    daylight: Daylight;
    timeZone: string;
}

export function DaylightSummary({ date, daylight, timeZone }: DaylightSummaryProps) {
    const styles = useStyles(createStyles);
    const { legalLight, sunriseMs, sunsetMs } = daylight;
    return (
        <View accessible>
            <View style={styles.daylightTitle}>
                <Icon name="white-balance-sunny" size={20} color="blaze" />
                <Typography variant="label" color="onControl" style={styles.fill}>
                    {legalLight
                        ? `Legal light ${formatTimeRange(legalLight, timeZone)}`
                        : 'No legal light'}
                </Typography>
            </View>
            <Typography variant="caption" color="onControl">
                {formatDate(date)}
                {sunriseMs !== null && ` · Sunrise ${formatClockTime(sunriseMs, timeZone)}`}
                {sunsetMs !== null && ` · Sunset ${formatClockTime(sunsetMs, timeZone)}`}
            </Typography>
        </View>
    );
}
