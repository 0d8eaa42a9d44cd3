import { View } from 'react-native';
import { useForecast } from '../../hooks/useForecast';
import { useScouting } from '../../hooks/useScouting';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { createStyles } from './style';

export function DataSources({ propertyId }: { propertyId: string }) {
    const styles = useStyles(createStyles);
    const forecast = useForecast(propertyId);
    const { doneRun } = useScouting(propertyId);
    const sentences = [
        forecast && `Weather: ${forecast.source}.`,
        forecast?.hasObservations === false &&
            'Past readings were not available, so a recent temperature drop may be missed.',
        doneRun && `Scouting: ${doneRun.sources.join(', ')}.`,
        'Check your state’s legal hours.',
    ];
    return (
        <View style={styles.breakdownRow}>
            <Typography variant="caption">{sentences.filter(Boolean).join(' ')}</Typography>
        </View>
    );
}
