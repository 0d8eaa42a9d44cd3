import { type AssessedSit, describeRest, describeScent, describeTiming } from '@leeside/core/plan';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { createStyles } from '../style';
import { getPlanProperty, type Plan } from '../usePlan';
import { ForecastAge } from './ForecastAge';

/** When to be in the stand, where scent goes, and how long the stand has rested. */
export function SitSummary({ plan, sit }: { plan: Plan; sit: AssessedSit }) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const { scorer } = getPlanProperty(plan, sit.stand);
    const reasons = [describeScent(scorer, sit, units), describeRest(scorer, sit)];
    return (
        <View style={styles.summary}>
            {sit.rating !== 'excluded' && (
                <Typography variant="cardTitle" color="heading">
                    {describeTiming(sit, plan.nowMs)}
                </Typography>
            )}
            <Typography>{reasons.filter(Boolean).join(' ')}</Typography>
            <ForecastAge plan={plan} sit={sit} color="warning" />
        </View>
    );
}
