import { type AssessedSit, describeStayOut, formatSitName } from '@leeside/core/plan';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Card, Icon, Typography } from '../../Common';
import { createStyles } from '../style';
import { ForecastAge } from '../sit/ForecastAge';
import type { Plan } from '../usePlan';

export function StayOutCard({ plan, closestSit }: { plan: Plan; closestSit: AssessedSit }) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    return (
        <Card accessible style={styles.stayOutCard}>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <Typography variant="chip" color="onControl">
                        {formatSitName(closestSit, plan.nowMs)}
                    </Typography>
                    <Typography role="heading" variant="number" color="onControl">
                        Stay out
                    </Typography>
                </View>
                <Icon name="hand-back-right" color="activeTab" size={44} />
            </View>
            <Typography color="onControl">{describeStayOut(closestSit, units)}</Typography>
            <ForecastAge plan={plan} sit={closestSit} color="onControl" />
        </Card>
    );
}
