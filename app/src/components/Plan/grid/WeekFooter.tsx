import type { Property } from '@leeside/core/model';
import { View } from 'react-native';
import { useForecast } from '../../../hooks/useForecast';
import { useScouting } from '../../../hooks/useScouting';
import { useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { ScoreNotices } from '../../Stands/ScoreNotices';
import { useScoreNotices } from '../../Stands/useScoreNotices';
import { createStyles } from './style';
import { useGridOverhang } from './useGridOverhang';

/** Names the data behind one property's sits, and whatever is missing or stale. */
export function WeekFooter({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const overhang = useGridOverhang();
    const notices = useScoreNotices(property);
    const forecast = useForecast(property.id);
    const { doneRun } = useScouting(property.id);
    const sources = new Set([...(forecast ? [forecast.source] : []), ...(doneRun?.sources ?? [])]);
    return (
        <View style={[styles.footer, overhang]}>
            <ScoreNotices notices={notices} />
            {sources.size > 0 && (
                <Typography variant="caption">{`Data: ${[...sources].join(', ')}.`}</Typography>
            )}
        </View>
    );
}
