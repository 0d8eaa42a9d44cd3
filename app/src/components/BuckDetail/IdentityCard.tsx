import { formatCount } from '@leeside/core/units';
import { listScoredYears } from '@leeside/core/vault';
import { View } from 'react-native';
import type { LocalRecord } from '../../services/sync/overlay';
import { useStyles } from '../../theme';
import { Card, DetailTitle, Typography } from '../Common';
import { SyncMarker } from '../Sync';
import {
    findUnsentRecord,
    formatScore,
    formatYearSpan,
    SOURCE_DISPLAYS,
    type LocalYear,
} from '../Vault';
import { createStyles } from './style';

interface IdentityCardProps {
    buck: LocalRecord<'bucks'>;
    timeline: LocalYear[];
}

export function IdentityCard({ buck, timeline }: IdentityCardProps) {
    const styles = useStyles(createStyles);
    const latest = listScoredYears(timeline).at(0);
    const photoCount = timeline.flatMap((year) => year.photos).length;
    const captionParts = [
        SOURCE_DISPLAYS[buck.source].label,
        formatYearSpan(timeline),
        photoCount > 0 && formatCount(photoCount, 'photo'),
    ];
    return (
        <Card>
            <View>
                <Typography variant="chip" color="caption">
                    {captionParts.filter(Boolean).join(' · ')}
                </Typography>
                <View style={styles.titleRow}>
                    <DetailTitle name={buck.name} style={styles.title} />
                    {latest && (
                        <Typography variant="cardTitle" color="heading">
                            {formatScore(latest.score)}″{' '}
                            <Typography variant="caption">{latest.score.kind}</Typography>
                        </Typography>
                    )}
                </View>
            </View>
            <SyncMarker record={findUnsentRecord(buck, timeline) ?? buck} />
        </Card>
    );
}
