import type { Property } from '@leeside/core/model';
import { formatSitName, recommendSit } from '@leeside/core/plan';
import { getWeatherNotice } from '@leeside/core/score';
import { formatTimeRange } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { usePlanClaims } from '../../hooks/usePlanClaims';
import { useHasStoredTerrain, useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import type { RootNavigation } from '../../navigation/routes';
import { selectPlanProperty } from '../../store/score-selectors';
import { useStyles } from '../../theme';
import { Icon, Touchable, Typography } from '../Common';
import { ScoreBadge } from '../Plan/sit/ScoreBadge';
import { createStyles } from './style';

/** Undefined while a stored run is being read, because its terrain can change the answer. */
function useLoadedScorer(property: Property) {
    const analysis = useTerrainAnalysis(property.id);
    const isLoading = useHasStoredTerrain(property.id) && !analysis;
    return useAppSelector((state) =>
        isLoading ? undefined : selectPlanProperty(state, property, analysis).scorer
    );
}

/** The plan's answer for one property. Renders nothing when no stand is recommended. */
export function BestSitRow({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const scorer = useLoadedScorer(property);
    const forecast = useForecast(property.id);
    const claims = usePlanClaims();
    const nowMs = useNow();
    const recommendation = useMemo(
        () => scorer && recommendSit({ scorers: [scorer], claims, nowMs }),
        [scorer, claims, nowMs]
    );
    if (recommendation?.verdict !== 'sit') return null;

    const { sit } = recommendation;
    const { stand, interval, timeZone } = sit;
    const weatherNotice = getWeatherNotice(forecast, nowMs, timeZone);
    return (
        <Touchable
            onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
            style={[styles.row, styles.bestSit]}
        >
            <ScoreBadge sit={sit} />
            <View style={styles.rowText}>
                <Typography variant="cardTitle" numberOfLines={2}>
                    Sit {stand.name}
                </Typography>
                <Typography variant="caption">
                    {formatSitName(sit, nowMs)}, {formatTimeRange(interval, timeZone)}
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
