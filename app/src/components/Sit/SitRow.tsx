import { getEditPermission, hasPermission } from '@leeside/core/access';
import type { Property } from '@leeside/core/model';
import { formatWind } from '@leeside/core/score';
import { getSitInterval } from '@leeside/core/sit';
import { formatRelativeDate, formatTimeRange, getLocalDate } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMemberships } from '../../hooks/useMemberships';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession } from '../../hooks/useSession';
import type { RootNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import { useStyles } from '../../theme';
import { Icon, ScoreSquare, Touchable, Typography } from '../Common';
import { SyncMarker } from '../Sync';
import { createStyles } from './style';

/** One logged sit. Its author and the property's owner can tap it to edit it. */
export function SitRow({ property, sit }: { property: Property; sit: LocalRecord<'hunts'> }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const { user } = useSession();
    const author = useMemberships(property.id).find((member) => member.userId === sit.userId);
    const { timeZone } = property;
    const today = getLocalDate(useNow(), timeZone);

    const interval = getSitInterval(sit);
    const isOwnSit = sit.userId === user?.id;
    const details = [
        !isOwnSit && (author?.displayName ?? 'Former member'),
        sit.forecast && formatWind(sit.forecast, units),
        sit.predictedScore !== null && `Scored ${sit.predictedScore}`,
    ].filter(Boolean);

    const content = (
        <>
            <ScoreSquare value={sit.deerSeen} caption="deer" fill="divider" color="heading" />
            <View style={styles.fill}>
                <Typography variant="label">
                    {formatRelativeDate(getLocalDate(interval.startMs, timeZone), today)}
                </Typography>
                <Typography>{formatTimeRange(interval, timeZone)}</Typography>
                {details.length > 0 && (
                    <Typography variant="caption">{details.join(' · ')}</Typography>
                )}
                {sit.notes ? <Typography color="caption">{sit.notes}</Typography> : null}
                <SyncMarker record={sit} />
            </View>
        </>
    );

    if (!user || !hasPermission(property.role, getEditPermission(user.id, sit.userId))) {
        return (
            <View accessible style={styles.sitRow}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            accessibilityHint="Edits this sit"
            onPress={() =>
                navigation.navigate('SitEditor', { standId: sit.standId, huntId: sit.id })
            }
            style={styles.sitRow}
        >
            {content}
            <Icon name="chevron-right" color="caption" style={styles.chevron} />
        </Touchable>
    );
}
