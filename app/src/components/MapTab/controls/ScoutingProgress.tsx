import { RUN_STAGES, type RunStage } from '@leeside/core/model';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Button, Meter, Typography } from '../../Common';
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

/** Results in a format that this version cannot read never load, so another run is offered. */
export const DOWNLOAD_TIMEOUT_MS = 8000;

interface ScoutingProgressProps {
    step: ScoutingStep;
    onRunScouting: () => void;
}

export function ScoutingProgress({ step, onRunScouting }: ScoutingProgressProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (step !== 'download') return undefined;
        const timerId = setTimeout(() => setHasTimedOut(true), DOWNLOAD_TIMEOUT_MS);
        return () => {
            clearTimeout(timerId);
            setHasTimedOut(false);
        };
    }, [step]);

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
            {hasTimedOut && (
                <>
                    <Typography variant="caption">
                        This is taking longer than usual. Keep waiting, or scout again.
                    </Typography>
                    <Button title="Run scouting" icon="radar" onPress={onRunScouting} />
                </>
            )}
        </View>
    );
}
