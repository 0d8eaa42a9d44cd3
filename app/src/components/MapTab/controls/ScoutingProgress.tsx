import { RUN_STAGES, type RunStage } from '@leeside/core/model';
import { ActivityIndicator, View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Meter, Typography } from '../../Common';
import { createStyles } from '../style';

export type ScoutingStep = 'queued' | RunStage | 'download';

const STEPS: ScoutingStep[] = ['queued', ...RUN_STAGES, 'download'];
const STEP_LABELS: Record<ScoutingStep, string> = {
    queued: 'Waiting to start…',
    weather: 'Checking the weather…',
    terrain: 'Reading hills and timber…',
    models: 'Finding bedding and travel…',
    download: 'Loading the results…',
};

export function ScoutingProgress({ step }: { step: ScoutingStep }) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View style={styles.stack}>
            <View style={styles.row}>
                <Typography variant="label" aria-live="polite" style={styles.fill}>
                    {STEP_LABELS[step]}
                </Typography>
                <ActivityIndicator aria-hidden color={palette.selection} />
            </View>
            <Meter
                label="Scouting progress"
                value={((STEPS.indexOf(step) + 0.5) / STEPS.length) * 100}
            />
        </View>
    );
}
