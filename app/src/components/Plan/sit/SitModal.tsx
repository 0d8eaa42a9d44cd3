import {
    assessStand,
    describeWarning,
    formatSitName,
    getClaimInterval,
    listRisks,
    type SitSlot,
} from '@leeside/core/plan';
import { formatTimeRange } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import type { RootNavigation } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { MenuRow, ModalCard, Notice, Typography } from '../../Common';
import { ClaimControl } from '../claims/ClaimControl';
import { createStyles } from '../style';
import { getPlanProperty, type Plan } from '../usePlan';
import { ScoreBadge } from './ScoreBadge';
import { SitHours } from './SitHours';
import { SitSummary } from './SitSummary';
import { WalkRow } from './WalkRow';

export interface SitSelection extends SitSlot {
    standId: string;
}

interface SitModalProps {
    plan: Plan;
    selection: SitSelection;
    onClose: () => void;
}

/** Returns null once the stand has been removed. */
function findSit({ scorers, claims }: Plan, selection: SitSelection) {
    for (const scorer of scorers) {
        const stand = scorer.stands.find(({ id }) => id === selection.standId);
        if (stand) return assessStand(scorer, stand, selection, claims);
    }
    return null;
}

export function SitModal({ plan, selection, onClose }: SitModalProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const sit = findSit(plan, selection);
    if (!sit) return null;

    const { standId } = selection;
    const { scorer } = getPlanProperty(plan, sit.stand);
    const beddingRisks = listRisks(scorer, sit).filter(({ kind }) => kind === 'bedding');
    const warnings = sit.rating === 'excluded' ? [...sit.warnings, ...beddingRisks] : sit.warnings;
    const isTaken = warnings.some(({ kind }) => kind === 'claimed');

    const openWalk = () => {
        onClose();
        navigation.navigate('WalkIn', { standId, interval: getClaimInterval(sit) });
    };
    const openStand = () => {
        onClose();
        navigation.navigate('StandDetail', { standId });
    };

    return (
        <ModalCard
            title={sit.stand.name}
            onClose={onClose}
            footer={(!isTaken || sit.ownClaim) && <ClaimControl plan={plan} sit={sit} />}
        >
            <View style={styles.row}>
                <ScoreBadge sit={sit} />
                <View style={styles.fill}>
                    <Typography variant="cardTitle">{formatSitName(sit, plan.nowMs)}</Typography>
                    <Typography color="caption">
                        {formatTimeRange(sit.interval, sit.timeZone)}
                    </Typography>
                </View>
            </View>
            {warnings.map((warning) => (
                <Notice key={warning.kind} message={describeWarning(warning, sit, units)} />
            ))}
            <SitSummary plan={plan} sit={sit} />
            <SitHours sit={sit} />
            <View>
                <WalkRow sit={sit} nowMs={plan.nowMs} onPress={openWalk} />
                <MenuRow icon="chart-bar" title="Stand details" onPress={openStand} />
            </View>
        </ModalCard>
    );
}
