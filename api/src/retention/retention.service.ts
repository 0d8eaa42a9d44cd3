import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS } from '@leeside/core/time';
import { DataSource } from 'typeorm';

const DELETE_STATEMENTS = [
    `DELETE FROM sessions WHERE "expiresAt" < now()`,
    `DELETE FROM recovery_codes WHERE "expiresAt" < now()`,
    `DELETE FROM throttles WHERE expire < extract(epoch FROM now()) * 1000`,
    // A phone can hold an unconfirmed write for a whole season.
    `DELETE FROM idempotency_keys WHERE "createdAt" < now() - interval '200 days'`,
    // A past claim stays so that the app can offer to log its sit.
    `DELETE FROM claims WHERE "end" < now() - interval '7 days'`,
];

/** Deletes expired rows. Every API process runs it, which is safe because it is idempotent. */
@Injectable()
export class RetentionService implements OnModuleInit, OnModuleDestroy {
    private readonly logger = new Logger(RetentionService.name);
    private timer?: NodeJS.Timeout;

    constructor(private readonly dataSource: DataSource) {}

    onModuleInit(): void {
        this.timer = setInterval(() => {
            this.deleteExpiredRows().catch((error: unknown) => this.logger.error(error));
        }, HOUR_MS).unref();
    }

    onModuleDestroy(): void {
        clearInterval(this.timer);
    }

    async deleteExpiredRows(): Promise<void> {
        for (const statement of DELETE_STATEMENTS) await this.dataSource.query(statement);
    }
}
