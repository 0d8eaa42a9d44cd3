import { View } from 'react-native';
import { useForecast } from '../../hooks/useForecast';
import { useScouting } from '../../hooks/useScouting';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { createStyles } from './style';

export function BreakdownFootnotes({ propertyId }: { propertyId: string }) {
    const styles = useStyles(createStyles);
    const forecast = useForecast(propertyId);
    const { doneRun } = useScouting(propertyId);
    const terrainSources = doneRun?.sources.filter((source) => source !== forecast?.source) ?? [];
    return (
        <View style={styles.breakdownRow}>
            <Typography variant="caption">
                The points add up to the score, which stays between 0 and 100. Check your state’s
                legal hours.
            </Typography>
            {forecast && (
                <Typography variant="caption">
                    Weather: {forecast.source}.
                    {!forecast.hasObservations &&
                        ' Past readings were not available, so a recent temperature drop may be missed.'}
                </Typography>
            )}
            {terrainSources.length > 0 && (
                <Typography variant="caption">Terrain: {terrainSources.join(', ')}.</Typography>
            )}
        </View>
    );
}
