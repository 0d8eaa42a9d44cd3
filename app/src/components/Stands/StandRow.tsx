import type { RankedStand } from '@leeside/core/score';
import { formatRelativeDate, formatTimeRange, type LocalDate } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import { RowCard, Typography } from '../Common';
import { SyncMarker } from '../Sync';
import { WindSummary } from './WindSummary';

interface StandRowProps extends RankedStand<LocalRecord<'stands'>> {
    isFirst: boolean;
    today: LocalDate;
    timeZone: string;
}

export function StandRow({ stand, bestHour, isFirst, today, timeZone }: StandRowProps) {
    const navigation = useNavigation<RootNavigation>();
    const isRecommended = bestHour?.isRecommended ?? false;
    const recommendedColor = isFirst ? 'selectionFill' : 'control';
    const subtitle = bestHour
        ? `${formatRelativeDate(bestHour.date, today)} ` +
          formatTimeRange(bestHour.legalInterval, timeZone)
        : 'No legal light today or tomorrow';

    return (
        <RowCard
            squareColor={isRecommended ? recommendedColor : 'divider'}
            square={
                <>
                    <Typography variant="number" color={isRecommended ? 'onControl' : 'caption'}>
                        {bestHour?.score ?? '–'}
                    </Typography>
                    {isRecommended && isFirst && (
                        <Typography variant="caption" color="onControl" align="center">
                            Top pick
                        </Typography>
                    )}
                </>
            }
            title={stand.name}
            subtitle={subtitle}
            onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
        >
            {bestHour && <WindSummary hour={bestHour} />}
            <SyncMarker record={stand} />
        </RowCard>
    );
}
