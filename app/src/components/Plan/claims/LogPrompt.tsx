import { getLoggableInterval, isClaimLogged, type PlanClaim } from '@leeside/core/plan';
import type { TimeInterval } from '@leeside/core/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { RootNavigation } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import {
    Card,
    type ConfirmOptions,
    ErrorNotice,
    Icon,
    SquareButton,
    Touchable,
    Typography,
} from '../../Common';
import { createStyles } from '../style';
import type { Plan } from '../usePlan';
import { useClaimActions } from './useClaimActions';
import { useClaimTime } from './useClaimTime';

const DISMISS_PROMPT: ConfirmOptions = {
    title: 'Didn’t sit it?',
    message: 'The claim will be removed, and nothing will be logged.',
    confirmLabel: 'Remove claim',
};

interface LogPromptCardProps {
    claim: PlanClaim;
    interval: TimeInterval;
    nowMs: number;
}

function LogPromptCard({ claim, interval, nowMs }: LogPromptCardProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { releaseClaim, errorMessage } = useClaimActions();
    const time = useClaimTime({ ...claim, interval }, nowMs);
    const openEditor = () =>
        navigation.navigate('SitEditor', { standId: claim.stand.id, initialInterval: interval });
    return (
        <>
            <Card style={styles.logPrompt}>
                <Touchable onPress={openEditor} style={styles.logPromptButton}>
                    <Icon name="notebook-edit" color="selection" size={28} />
                    <View style={styles.fill}>
                        <Typography variant="label">Log this sit</Typography>
                        <Typography variant="caption">{`${claim.stand.name} · ${time}`}</Typography>
                    </View>
                </Touchable>
                <SquareButton
                    variant="link"
                    icon="close"
                    label="I didn’t sit it"
                    onPress={() => releaseClaim(claim, DISMISS_PROMPT)}
                />
            </Card>
            <ErrorNotice message={errorMessage} />
        </>
    );
}

/** Offers to log the user's most recent claim that has no hunt log. */
export function LogPrompt({ plan: { claims, nowMs } }: { plan: Plan }) {
    const { user } = useSession();
    const ownHunts = useRecords('hunts').filter((hunt) => hunt.userId === user?.id);
    const latest = claims
        .filter((claim) => claim.isOwn && !isClaimLogged(claim, ownHunts))
        .flatMap((claim) => {
            const interval = getLoggableInterval(claim, nowMs);
            return interval ? { claim, interval } : [];
        })
        .at(-1);
    return latest ? <LogPromptCard {...latest} nowMs={nowMs} /> : null;
}
