import { MODEL_LABELS, type ModelId } from '@leeside/core/terrain';
import { View } from 'react-native';
import { useRunsLeftLabel } from '../../../hooks/useRunsLeftLabel';
import { useStyles } from '../../../theme';
import { Icon, Touchable, Typography } from '../../Common';
import { createStyles } from '../style';
import { ScoreLegend } from './ScoreLegend';

export interface LayerSummaryProps {
    modelId: ModelId | null;
    bandMinimums: number[] | undefined;
    onOpenLayers: () => void;
    /** Omitted while a run is queued. */
    onRunScouting?: () => void;
}

export function LayerSummary({
    modelId,
    bandMinimums,
    onOpenLayers,
    onRunScouting,
}: LayerSummaryProps) {
    const styles = useStyles(createStyles);
    const runsLeftLabel = useRunsLeftLabel();
    return (
        <View style={styles.row}>
            <Touchable onPress={onOpenLayers} style={styles.layerSummary}>
                <Typography variant="label">
                    {modelId ? MODEL_LABELS[modelId] : 'Map only'}
                </Typography>
                {bandMinimums && <ScoreLegend bandMinimums={bandMinimums} />}
            </Touchable>
            {onRunScouting && (
                <Touchable
                    aria-label="Run scouting"
                    accessibilityHint={runsLeftLabel}
                    onPress={onRunScouting}
                    style={styles.rerunButton}
                >
                    <Icon name="radar" size={18} />
                    <View>
                        <Typography variant="chip" color="heading" maxFontSizeMultiplier={1.2}>
                            Run scouting
                        </Typography>
                        {runsLeftLabel !== undefined && (
                            <Typography variant="caption" maxFontSizeMultiplier={1.2}>
                                {runsLeftLabel}
                            </Typography>
                        )}
                    </View>
                </Touchable>
            )}
        </View>
    );
}
