import type { Property } from '@leeside/core/model';
import { formatWindList } from '@leeside/core/score';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { LocalRecord } from '../../services/sync/overlay';
import { Card, Typography } from '../Common';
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
                <Typography variant="caption">
                    {STAND_TYPE_LABELS[stand.type]} · {property.name}
                </Typography>
                <Typography variant="pageTitle">{stand.name}</Typography>
                <Typography color="caption">
                    Good winds: {formatWindList(stand.goodWinds)}
                </Typography>
            </View>
            <SyncMarker record={stand} />
            {children}
        </Card>
    );
}
