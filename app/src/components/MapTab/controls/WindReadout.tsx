import type { WeatherHour } from '@leeside/core/model';
import { formatWind } from '@leeside/core/score';
import { formatTemperature } from '@leeside/core/units';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Icon, Touchable, Typography } from '../../Common';
import { createStyles } from '../style';

interface WindReadoutProps {
    weather: WeatherHour | undefined;
    onPress: () => void;
}

export function WindReadout({ weather, onPress }: WindReadoutProps) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const { windFromDeg = null, temperatureF = null } = weather ?? {};
    const windText = formatWind(weather, units);

    return (
        <Touchable
            aria-label={`${windText}. Wind and scent`}
            onPress={onPress}
            style={styles.windReadout}
        >
            {windFromDeg === null ? (
                <Icon name="weather-windy" />
            ) : (
                <View style={{ transform: [{ rotate: `${windFromDeg + 180}deg` }] }}>
                    <Icon name="navigation" color="selection" />
                </View>
            )}
            <View style={styles.shrink}>
                <Typography
                    variant="label"
                    numberOfLines={windFromDeg === null ? 2 : 1}
                    adjustsFontSizeToFit
                >
                    {windText}
                </Typography>
                {temperatureF !== null && (
                    <Typography variant="caption">
                        {formatTemperature(temperatureF, units)}
                    </Typography>
                )}
            </View>
        </Touchable>
    );
}
