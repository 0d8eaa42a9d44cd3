import type { Property } from '@leeside/core/model';
import { formatWindList } from '@leeside/core/score';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { LocalRecord } from '../../services/sync/overlay';
import { Card, DetailTitle, Typography } from '../Common';
import { STAND_TYPE_LABELS } from '../Stands/labels';
import { SyncMarker } from '../Sync';

interface StandCardProps extends PropsWithChildren {
    property: Property;
    stand: LocalRecord<'stands'>;
}

export function StandCard({ property, stand, children }: StandCardProps) {
    return (
        <Card>
            <View>
                <Typography variant="chip" color="caption" numberOfLines={1}>
                    {STAND_TYPE_LABELS[stand.type]} · {property.name}
                </Typography>
                <DetailTitle name={stand.name} />
                <Typography color="caption">
                    Good winds: {formatWindList(stand.goodWinds)}
                </Typography>
            </View>
            <SyncMarker record={stand} />
            {children}
        </Card>
    );
}
