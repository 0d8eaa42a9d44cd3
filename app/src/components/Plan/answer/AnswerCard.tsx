import {
    type AssessedSit,
    describeWarning,
    formatSitName,
    getClaimInterval,
    getPrimeHour,
    listScentAreas,
} from '@leeside/core/plan';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '../../../hooks/usePreferences';
import type { RootNavigation } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { FeatureCard, Notice } from '../../Common';
import { TerrainPicture } from '../../TerrainPicture/TerrainPicture';
import { ClaimControl } from '../claims/ClaimControl';
import { ScoreBadge } from '../sit/ScoreBadge';
import { SitSummary } from '../sit/SitSummary';
import { WalkRow } from '../sit/WalkRow';
import { createStyles } from '../style';
import { getPlanProperty, type Plan } from '../usePlan';

/** The height of the page title, the card's text and controls, and the tab bar. */
const RESERVED_HEIGHT = 610;
const MIN_PICTURE_FRACTION = 0.14;
const MAX_PICTURE_FRACTION = 0.26;

interface AnswerCardProps {
    plan: Plan;
    sit: AssessedSit;
    /** Makes room for a card above this one. */
    compact?: boolean;
    onPress: () => void;
}

/** The picture takes the height that is left, so that the claim button needs no scrolling. */
function usePictureFraction(): number {
    const { height } = useWindowDimensions();
    const freeHeight = height - useSafeAreaInsets().top - RESERVED_HEIGHT;
    return Math.min(MAX_PICTURE_FRACTION, Math.max(MIN_PICTURE_FRACTION, freeHeight / height));
}

export function AnswerCard({ plan, sit, compact = false, onPress }: AnswerCardProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const pictureFraction = usePictureFraction();
    const { stand, warnings } = sit;
    const { property, scorer } = getPlanProperty(plan, stand);
    const scent = listScentAreas(scorer, sit, getPrimeHour(sit)).at(0);
    const sitName = formatSitName(sit, plan.nowMs);
    const openWalk = () =>
        navigation.navigate('WalkIn', { standId: stand.id, interval: getClaimInterval(sit) });

    return (
        <FeatureCard
            picture={<TerrainPicture property={property} focus={stand} scent={scent} />}
            pictureFraction={compact ? MIN_PICTURE_FRACTION : pictureFraction}
            caption={plan.properties.length > 1 ? `${sitName} · ${property.name}` : sitName}
            title={stand.name}
            trailing={<ScoreBadge sit={sit} />}
            onPress={onPress}
            footer={
                <View style={styles.answerFooter}>
                    <WalkRow sit={sit} nowMs={plan.nowMs} onPress={openWalk} />
                    <ClaimControl plan={plan} sit={sit} />
                </View>
            }
        >
            <SitSummary plan={plan} sit={sit} />
            {warnings.length > 0 && (
                <Notice
                    message={warnings
                        .map((warning) => describeWarning(warning, sit, units))
                        .join(' ')}
                />
            )}
        </FeatureCard>
    );
}
