import type { AntlerEstimate } from '@leeside/core/antler';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, Meter, Tag, Typography } from '../Common';
import { useAnnouncement } from '../Common/feedback/useAnnouncement';
import { createStyles } from './style';

export function EstimateCard({ estimate }: { estimate: AntlerEstimate }) {
    const styles = useStyles(createStyles);
    const { score, low, high } = estimate;
    const confidencePercent = Math.round(estimate.confidence * 100);
    useAnnouncement(`Beta estimate: ${score} inches gross, likely ${low} to ${high}.`);
    return (
        <Card>
            <View style={styles.spacedRow}>
                <Typography variant="pageTitle">{score}″ gross</Typography>
                <View>
                    <Tag label="beta estimate" tone="warning" />
                </View>
            </View>
            <View accessible style={styles.spacedRow}>
                <Typography color="caption">Likely range</Typography>
                <Typography variant="cardTitle">
                    {low}–{high}″
                </Typography>
            </View>
            <View accessible style={styles.spacedRow}>
                <Typography color="caption">Confidence</Typography>
                <Typography variant="cardTitle">{confidencePercent}%</Typography>
            </View>
            <Meter label="Confidence" value={confidencePercent} />
            <Typography variant="caption">
                Confidence is how plainly the photo shows the rack, not how close the score is.
            </Typography>
        </Card>
    );
}
