import { MODEL_LABELS, type ModelId } from '@leeside/core/terrain';
import { useState } from 'react';
import { View } from 'react-native';
import { useScouting } from '../../../hooks/useScouting';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getErrorMessage } from '../../../services/errors';
import { useStyles } from '../../../theme';
import { Button, Icon, Notice, Touchable, Typography } from '../../Common';
import { createStyles } from '../style';
import { ScoreLegend } from './ScoreLegend';
import { ScoutingProgress } from './ScoutingProgress';

interface ScoutingPanelProps {
    propertyId: string;
    hasAnalysis: boolean;
    modelId: ModelId | null;
    bandMinimums: number[] | undefined;
    onOpenLayers: () => void;
}

/** The state of scouting: the way to start a run, its progress, then the layer that it made. */
export function ScoutingPanel({
    propertyId,
    hasAnalysis,
    modelId,
    bandMinimums,
    onOpenLayers,
}: ScoutingPanelProps) {
    const styles = useStyles(createStyles);
    const { latestRun, doneRun, isActive, isOutdated, startRun } = useScouting(propertyId);
    const isOffline = useSyncStatus().connection === 'offline';
    const [startError, setStartError] = useState<string | null>(null);
    const errorMessage = startError ?? latestRun?.failureReason;

    function handleStart() {
        setStartError(null);
        startRun().catch((error: unknown) => setStartError(getErrorMessage(error)));
    }

    const isDownloading = doneRun !== undefined && !hasAnalysis;
    if (!isOffline && (isActive || isDownloading)) {
        return <ScoutingProgress step={isActive ? (latestRun?.stage ?? 'queued') : 'download'} />;
    }
    if (isActive || isDownloading) {
        return (
            <Notice
                tone="info"
                icon="cloud-off-outline"
                message={
                    latestRun?.syncState === 'pending'
                        ? 'Scouting is queued. It starts when you are back online.'
                        : 'Scouting results will load when you are back online.'
                }
            />
        );
    }

    return (
        <>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
            {isOutdated && !errorMessage && (
                <Notice message="Out of date: the boundary, a trail or a zone has changed." />
            )}
            {hasAnalysis ? (
                <View style={styles.row}>
                    <Touchable onPress={onOpenLayers} style={styles.layerSummary}>
                        <Typography variant="label" numberOfLines={1}>
                            {modelId ? MODEL_LABELS[modelId] : 'Map only'}
                        </Typography>
                        {bandMinimums && <ScoreLegend bandMinimums={bandMinimums} />}
                    </Touchable>
                    <Touchable
                        aria-label="Run scouting"
                        onPress={handleStart}
                        style={styles.rerunButton}
                    >
                        <Icon name="radar" size={18} />
                        <Typography variant="caption" color="heading" maxFontSizeMultiplier={1.2}>
                            Run scouting
                        </Typography>
                    </Touchable>
                </View>
            ) : (
                <>
                    {!errorMessage && (
                        <Typography variant="chip" color="caption" align="center">
                            Find likely bedding, travel and stand sites.
                        </Typography>
                    )}
                    <Button title="Run scouting" icon="radar" onPress={handleStart} />
                </>
            )}
        </>
    );
}
