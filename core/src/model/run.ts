import type { Timestamp } from './common';
import type { Forecast } from './weather';

export const RUN_STATUSES = ['queued', 'running', 'done', 'failed'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

/** The steps of a running run, in order. */
export const RUN_STAGES = ['weather', 'terrain', 'models'] as const;
export type RunStage = (typeof RUN_STAGES)[number];

export interface RunSummary {
    id: string;
    propertyId: string;
    /** The user who started it, or null once that account is deleted. */
    userId: string | null;
    status: RunStatus;
    /** Null unless `status` is `running`. */
    stage: RunStage | null;
    startedAt: Timestamp;
    finishedAt: Timestamp | null;
    /** Why the run failed, as display text. */
    failureReason: string | null;
    /** Display text for each optional input that was unavailable. */
    notices: string[];
    /** Display names of the data providers. */
    sources: string[];
    /** Digest of the boundary and features that the run read; null until it has read them. */
    inputsDigest: string | null;
}

export interface ScoutingRun extends RunSummary {
    weatherSnapshot: Forecast | null;
}
