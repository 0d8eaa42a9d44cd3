import { type AssessedSit, describeStayOut, formatSitName } from '@leeside/core/plan';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Card, Icon, Typography } from '../../Common';
import { createStyles } from '../style';

export function StayOutCard({ closestSit, nowMs }: { closestSit: AssessedSit; nowMs: number }) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    return (
        <Card accessible style={styles.stayOutCard}>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <Typography variant="chip" color="onControl">
                        {formatSitName(closestSit, nowMs)}
                    </Typography>
                    <Typography role="heading" variant="number" color="onControl">
                        Stay out
                    </Typography>
                </View>
                <Icon name="hand-back-right" color="activeTab" size={44} />
            </View>
            <Typography color="onControl">{describeStayOut(closestSit, units)}</Typography>
        </Card>
    );
}
