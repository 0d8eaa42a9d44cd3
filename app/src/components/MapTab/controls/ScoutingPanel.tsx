import { useState } from 'react';
import { useLimitGate } from '../../../hooks/useLimitGate';
import { useRunsLeftLabel } from '../../../hooks/useRunsLeftLabel';
import { useScouting } from '../../../hooks/useScouting';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getErrorMessage } from '../../../services/errors';
import { Button, ErrorNotice, Typography } from '../../Common';
import { LayerSummary, type LayerSummaryProps } from './LayerSummary';
import { ScoutingProgress } from './ScoutingProgress';
import { StatusLine } from './StatusLine';

interface ScoutingPanelProps extends Omit<LayerSummaryProps, 'onRunScouting'> {
    propertyId: string;
    hasAnalysis: boolean;
}

/** The state of scouting: the way to start a run, its progress, then the layer that it made. */
export function ScoutingPanel({ propertyId, hasAnalysis, ...summaryProps }: ScoutingPanelProps) {
    const { latestRun, doneRun, isActive, isOutdated, startRun } = useScouting(propertyId);
    const { connection } = useSyncStatus();
    const checkLimit = useLimitGate();
    const runsLeftLabel = useRunsLeftLabel();
    const [startError, setStartError] = useState<string | null>(null);
    const errorMessage = startError ?? latestRun?.failureReason ?? undefined;
    const isDownloading = doneRun !== undefined && !hasAnalysis;

    function handleStart() {
        setStartError(null);
        checkLimit('runs')
            .then((isAllowed) => (isAllowed ? startRun() : undefined))
            .catch((error: unknown) => setStartError(getErrorMessage(error)));
    }

    if (isActive || isDownloading) {
        if (connection === 'online' || connection === 'connecting') {
            const activeStep = latestRun?.stage ?? 'queued';
            return (
                <ScoutingProgress
                    step={isActive ? activeStep : 'download'}
                    onRunScouting={handleStart}
                />
            );
        }
        const message =
            latestRun?.syncState === 'pending'
                ? 'Scouting is queued. It starts when you are back online.'
                : 'Scouting results will load when you are back online.';
        return (
            <>
                <StatusLine icon="cloud-off-outline" message={message} />
                {hasAnalysis && <LayerSummary {...summaryProps} />}
            </>
        );
    }

    return (
        <>
            <ErrorNotice message={errorMessage} />
            {isOutdated && (
                <StatusLine
                    icon="alert-outline"
                    message="Out of date: the map changed since this run."
                />
            )}
            {!hasAnalysis && !errorMessage && (
                <Typography variant="chip" color="caption" align="center">
                    Find likely bedding, travel and stand sites.
                </Typography>
            )}
            {hasAnalysis ? (
                <LayerSummary {...summaryProps} onRunScouting={handleStart} />
            ) : (
                <Button title="Run scouting" icon="radar" onPress={handleStart} />
            )}
            {!hasAnalysis && runsLeftLabel !== undefined && (
                <Typography variant="caption" align="center">
                    {runsLeftLabel} this month
                </Typography>
            )}
        </>
    );
}
