import { hasPermission } from '@leeside/core/access';
import type { Property } from '@leeside/core/model';
import {
    findRutPhase,
    formatSeasonYears,
    isRutRegionRequired,
    type RutSeason,
    type RutTiming,
} from '@leeside/core/rut';
import type { LocalDate } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Card, InlineAction, Notice, Typography } from '../Common';
import {
    describeNextRutEvent,
    describeRutBasis,
    getStateName,
    PHASE_ADVICE,
    PHASE_LABELS,
} from './rut-text';
import { RutTimeline } from './RutTimeline';
import { createStyles } from './style';

interface RutCardProps {
    property: Property;
    timing: RutTiming;
    season: RutSeason;
    today: LocalDate;
}

function getTimingNotice(timing: RutTiming, stateName: string): string | null {
    if (timing.origin === 'nationalMedian') {
        return `${stateName} has no whitetail calendar, so these dates are the national median.`;
    }
    const isRegionMissing =
        timing.origin === 'calendar' && timing.region === null && isRutRegionRequired(timing.state);
    return isRegionMissing
        ? `The rut differs by months across ${stateName}, and no region is chosen for this land.`
        : null;
}

export function RutCard({ property, timing, season, today }: RutCardProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const phase = findRutPhase(season, today) ?? 'offSeason';
    const stateName = getStateName(property.state);
    const region = timing.origin === 'calendar' ? timing.region : null;
    const notice = getTimingNotice(timing, stateName);
    const openSettings = () => navigation.navigate('PropertySettings', { propertyId: property.id });

    return (
        <Card>
            <View>
                <Typography variant="caption">
                    {formatSeasonYears(season)} season · {region ?? stateName}
                </Typography>
                <Typography variant="pageTitle">{PHASE_LABELS[phase]}</Typography>
                <Typography variant="label" color="heading">
                    {describeNextRutEvent(timing, season, today)}
                </Typography>
            </View>
            <Typography>{PHASE_ADVICE[phase]}</Typography>
            {notice ? <Notice message={notice} /> : null}
            <RutTimeline season={season} today={today} />
            <View style={styles.cardFooter}>
                <Typography variant="caption">{describeRutBasis(timing)}</Typography>
                {hasPermission(property.role, 'manage') && (
                    <InlineAction
                        icon="calendar-edit"
                        title="Change rut timing"
                        onPress={openSettings}
                    />
                )}
            </View>
        </Card>
    );
}
