import type { Property } from '@leeside/core/model';
import { getWeatherNotice, rankStands } from '@leeside/core/score';
import { formatRelativeDate, formatTimeRange, getLocalDate } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStands } from '../../hooks/useStands';
import { useStandScorer } from '../../hooks/useStandScorer';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Icon, ScoreSquare, Touchable, Typography } from '../Common';
import { createStyles } from './style';

/** The property's top stand and hour. Renders nothing when no stand is recommended. */
export function BestSitRow({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const stands = useStands(property.id);
    const scorer = useStandScorer(property);
    const nowMs = useNow();
    const topStand = useMemo(
        () => rankStands(scorer, stands, nowMs).at(0),
        [scorer, stands, nowMs]
    );
    if (!topStand?.bestHour?.isRecommended) return null;

    const { stand, bestHour } = topStand;
    const { timeZone } = property;
    const day = formatRelativeDate(bestHour.date, getLocalDate(nowMs, timeZone));
    const weatherNotice = getWeatherNotice(scorer.inputs.forecast, nowMs, timeZone);
    return (
        <Touchable
            onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
            style={[styles.row, styles.bestSit]}
        >
            <ScoreSquare value={bestHour.score} />
            <View style={styles.rowText}>
                <Typography variant="cardTitle" numberOfLines={2}>
                    Sit {stand.name}
                </Typography>
                <Typography color="caption">
                    {day} {formatTimeRange(bestHour.legalInterval, timeZone)}
                </Typography>
                {weatherNotice ? (
                    <Typography variant="caption" color="warning">
                        {weatherNotice}
                    </Typography>
                ) : null}
            </View>
            <Icon name="chevron-right" color="caption" />
        </Touchable>
    );
}
