import type { ScoredSit } from '@leeside/core/plan';
import { formatWind, type HourScore, type WindMatch } from '@leeside/core/score';
import { formatHour } from '@leeside/core/time';
import { formatTemperature } from '@leeside/core/units';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { type ColorName, useStyles } from '../../../theme';
import { CompactText, Icon, type IconName, Typography } from '../../Common';
import { WIND_MATCH_LABELS } from '../../Stands/labels';
import { createStyles } from '../style';

const WIND_MATCH_ICONS: Record<WindMatch, { name: IconName; color: ColorName }> = {
    good: { name: 'check-bold', color: 'selection' },
    marginal: { name: 'alert', color: 'warning' },
    wrong: { name: 'close-thick', color: 'danger' },
    unknown: { name: 'help', color: 'caption' },
};

function HourRow({ hour, timeZone }: { hour: HourScore; timeZone: string }) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const time = formatHour(hour.hourStartMs, timeZone);
    const temperatureF = hour.weatherHour?.temperatureF ?? null;
    const wind = formatWind(hour.weatherHour, units);
    const weather =
        temperatureF === null ? wind : `${wind}, ${formatTemperature(temperatureF, units)}`;
    return (
        <View
            accessible
            role="group"
            aria-label={`${time}: ${weather}. ${WIND_MATCH_LABELS[hour.windMatch]}. Score ${hour.score}`}
            style={styles.hourRow}
        >
            <Typography variant="chip" style={styles.hourTime}>
                {time}
            </Typography>
            <Icon size={18} {...WIND_MATCH_ICONS[hour.windMatch]} />
            <Typography style={styles.fill}>{weather}</Typography>
            <Typography variant="label">{hour.score}</Typography>
        </View>
    );
}

export function SitHours({ sit }: { sit: ScoredSit }) {
    return (
        <View>
            <CompactText>
                {sit.hours.map((hour) => (
                    <HourRow key={hour.hourStartMs} hour={hour} timeZone={sit.timeZone} />
                ))}
            </CompactText>
        </View>
    );
}
