import { formatWind, type HourScore } from '@leeside/core/score';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { Tag, Typography } from '../Common';
import { WIND_MATCH_LABELS } from './labels';
import { createStyles } from './style';

const TAG_APPEARANCES = {
    good: { tone: 'neutral', icon: 'check' },
    marginal: { tone: 'warning', icon: 'alert-outline' },
    wrong: { tone: 'danger', icon: 'close' },
    unknown: { tone: 'warning', icon: 'help-circle-outline' },
} as const;

/** Whether an hour's wind suits the stand, beside its direction and speed. */
export function WindSummary({ hour: { windMatch, weatherHour } }: { hour: HourScore }) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    return (
        <View style={styles.windSummary}>
            <Tag label={WIND_MATCH_LABELS[windMatch]} {...TAG_APPEARANCES[windMatch]} />
            {windMatch !== 'unknown' && (
                <Typography variant="caption">{formatWind(weatherHour, units)}</Typography>
            )}
        </View>
    );
}
