import { DatabaseError } from 'pg';
import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** The SQLSTATEs of a lost connection and of a stopped backend, and socket errors. */
const CODE_PATTERN = /^(08...|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND)$/;
/** node-postgres gives these errors no code. */
const MESSAGE_PATTERN = /Connection terminated|trying to connect|is not queryable/;

/** Whether `error` means that the database was unreachable, so that a retry can succeed. */
export function isConnectionError(error: unknown): boolean {
    // TypeORM releases the query runner of a transaction whose connection fails.
    if (error instanceof QueryRunnerAlreadyReleasedError) return true;
    if (error instanceof QueryRunnerProviderAlreadyReleasedError) return true;
    // PostgreSQL refuses a connection with this severity, whatever the reason.
    if (error instanceof DatabaseError && error.severity === 'FATAL') return true;
    const { code = '', message = '' } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
    return CODE_PATTERN.test(code) || MESSAGE_PATTERN.test(message);
}
