import { isRunOutdated } from '@leeside/core/run';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { isRunActive, selectPropertyRuns } from '../store/selectors';
import { useAppSelector } from './useAppSelector';
import { useFeatures } from './useFeatures';
import { useProperty } from './useProperty';
import { useWrites } from './useWrites';

/**
 * `latestRun` has `syncState` pending while it waits for a connection. A run that the server
 * refused is never `latestRun`, and `startRun` retries it instead of queueing another.
 */
export function useScouting(propertyId: string) {
    const { createRecord, retryWrite } = useWrites();
    const boundary = useProperty(propertyId)?.boundary;
    const features = useFeatures(propertyId);
    const runs = useAppSelector((state) => selectPropertyRuns(state, propertyId), shallowEqual);
    const latestRun = runs.find((run) => run.syncState !== 'refused');
    const doneRun = runs.find((run) => run.status === 'done');
    const refusedRun = runs.find((run) => run.syncState === 'refused');
    const refusedWriteId = useAppSelector(
        (state) => state.records.queue.find((write) => write.record.id === refusedRun?.id)?.id
    );

    const isOutdated = useMemo(
        () => Boolean(doneRun && boundary && isRunOutdated(doneRun, boundary, features)),
        [doneRun, boundary, features]
    );

    const startRun = useCallback(async () => {
        if (refusedWriteId) await retryWrite(refusedWriteId);
        else await createRecord('runs', { propertyId });
    }, [createRecord, retryWrite, propertyId, refusedWriteId]);

    return { latestRun, doneRun, isActive: runs.some(isRunActive), isOutdated, startRun };
}
