import { DatabaseError } from 'pg';
import { type DataSource, type EntityManager, QueryFailedError } from 'typeorm';

const MAX_ATTEMPT_COUNT = 3;

/** Errors caused by a concurrent transaction. A retry sees what that transaction committed. */
const RETRYABLE_ERROR_CODES = [
    '23503', // foreign_key_violation
    '23505', // unique_violation
    '40P01', // deadlock_detected
];

function isRetryable(error: unknown): boolean {
    return (
        error instanceof QueryFailedError &&
        error.driverError instanceof DatabaseError &&
        RETRYABLE_ERROR_CODES.includes(error.driverError.code ?? '')
    );
}

/** Runs `operation` in a transaction, and retries it when it loses a race. */
export async function runTransaction<Result>(
    dataSource: DataSource,
    operation: (manager: EntityManager) => Promise<Result>
): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
        try {
            return await dataSource.transaction(operation);
        } catch (error) {
            if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryable(error)) throw error;
        }
    }
}
