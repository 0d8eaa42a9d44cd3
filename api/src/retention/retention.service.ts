import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS } from '@leeside/core/time';
import { DataSource } from 'typeorm';
import { PollingLoop } from '../polling/polling-loop';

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
    private readonly deletionLoop = new PollingLoop(
        HOUR_MS,
        () => this.deleteExpiredRows(),
        (error) => this.logger.error(error)
    );

    constructor(private readonly dataSource: DataSource) {}

    onModuleInit(): void {
        this.deletionLoop.start();
    }

    onModuleDestroy(): Promise<void> {
        return this.deletionLoop.stop();
    }

    async deleteExpiredRows(): Promise<void> {
        for (const statement of DELETE_STATEMENTS) await this.dataSource.query(statement);
    }
}
