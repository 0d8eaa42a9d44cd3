import { listScoredYears } from '@leeside/core/vault';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import { useStyles } from '../../theme';
import { Touchable, Typography } from '../Common';
import { SyncMarker } from '../Sync';
import { formatScore, formatYearSpan, SOURCE_DISPLAYS } from './buck-labels';
import { PhotoMosaic } from './PhotoMosaic';
import { createStyles } from './style';
import { findUnsentRecord, useTimeline } from './useTimeline';

export const BuckCard = memo(function BuckCard({ buck }: { buck: LocalRecord<'bucks'> }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const timeline = useTimeline(buck.id);
    const score = listScoredYears(timeline).at(0)?.score;
    const caption = [SOURCE_DISPLAYS[buck.source].label, formatYearSpan(timeline)];

    return (
        <Touchable
            onPress={() => navigation.navigate('BuckDetail', { buckId: buck.id })}
            style={styles.buckCard}
        >
            <PhotoMosaic timeline={timeline} />
            <View style={styles.buckCardBody}>
                <Typography variant="cardTitle" numberOfLines={2}>
                    {buck.name}
                </Typography>
                <Typography variant="caption">{caption.filter(Boolean).join(' · ')}</Typography>
                {score && (
                    <View style={styles.scoreLine}>
                        <Typography variant="cardTitle" color="heading">
                            {formatScore(score)}″
                        </Typography>
                        <Typography variant="caption">{score.kind}</Typography>
                    </View>
                )}
                <SyncMarker record={findUnsentRecord(buck, timeline) ?? buck} />
            </View>
        </Touchable>
    );
});
