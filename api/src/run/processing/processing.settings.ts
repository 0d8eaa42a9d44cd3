import { MINUTE_MS } from '@leeside/core/time';
import Joi from 'joi';

export interface ProcessingSettings {
    /** How many runs this process executes at once. With 0 it only enqueues them. */
    RUN_CONCURRENCY: number;
    /** How many cores the runs may occupy. A run mostly waits on outside services. */
    RUN_THREAD_COUNT: number;
    /** A running run without a heartbeat for this long has lost its worker. */
    RUN_HEARTBEAT_TIMEOUT_MS: number;
    /** A run that stays queued for this long fails. */
    RUN_QUEUE_TIMEOUT_MS: number;
    /** How long shutdown waits for active runs before it requeues them. */
    RUN_SHUTDOWN_TIMEOUT_MS: number;
}

export const PROCESSING_SETTINGS_SCHEMA = Joi.object<ProcessingSettings>({
    RUN_CONCURRENCY: Joi.number().integer().min(0).max(64).default(2),
    RUN_THREAD_COUNT: Joi.number().integer().min(1).max(64).default(1),
    RUN_HEARTBEAT_TIMEOUT_MS: Joi.number().integer().min(1000).default(20_000),
    RUN_QUEUE_TIMEOUT_MS: Joi.number()
        .integer()
        .min(1000)
        .default(30 * MINUTE_MS),
    RUN_SHUTDOWN_TIMEOUT_MS: Joi.number().integer().min(0).default(5000),
});
