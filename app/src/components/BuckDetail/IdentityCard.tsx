import { formatCount } from '@leeside/core/units';
import { View } from 'react-native';
import type { LocalRecord } from '../../services/sync/overlay';
import { Card, Typography } from '../Common';
import { SyncMarker } from '../Sync';
import { findUnsentRecord, formatYearSpan, SOURCE_DISPLAYS, type LocalYear } from '../Vault';

interface IdentityCardProps {
    buck: LocalRecord<'bucks'>;
    timeline: LocalYear[];
}

export function IdentityCard({ buck, timeline }: IdentityCardProps) {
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
                <Typography variant="pageTitle">{buck.name}</Typography>
            </View>
            <SyncMarker record={findUnsentRecord(buck, timeline) ?? buck} />
        </Card>
    );
}
