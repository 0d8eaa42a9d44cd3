import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { THROTTLE_RULES, type ThrottleName } from './throttle.rules';
import { ThrottledException } from './throttled.exception';

/** An e-mail address, user id or network address. Express has no address for a closed socket. */
type Identifier = string | undefined;

/** The rules to apply, each with the subject whose attempts it counts. */
export type ThrottleSubjects = Partial<Record<ThrottleName, Identifier | Identifier[]>>;

interface Counter {
    limiter: RateLimiterPostgres;
    key: string;
}

async function refundAttempt(counters: Counter[]): Promise<void> {
    for (const { limiter, key } of counters) await limiter.reward(key);
}

/**
 * Counts attempts in PostgreSQL, so that limits hold across processes. It takes its own
 * connection, so it must not be called inside a transaction.
 */
@Injectable()
export class ThrottleService {
    constructor(private readonly dataSource: DataSource) {}

    /** Counts one attempt under every rule, or throws and counts it under none. */
    async countAttempt(subjects: ThrottleSubjects): Promise<void> {
        const incrementedCounters: Counter[] = [];
        try {
            for (const counter of this.listCounters(subjects)) {
                // `consume` increments the count even when it rejects the attempt.
                incrementedCounters.push(counter);
                await counter.limiter.consume(counter.key);
            }
        } catch (error) {
            if (!(error instanceof RateLimiterRes)) throw error;
            await refundAttempt(incrementedCounters);
            throw new ThrottledException(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
        }
    }

    /** Counts `attempt` up front and refunds it on success, so parallel guesses gain nothing. */
    async limitFailures<Result>(
        subjects: ThrottleSubjects,
        attempt: () => Promise<Result>
    ): Promise<Result> {
        await this.countAttempt(subjects);
        const result = await attempt();
        await refundAttempt(this.listCounters(subjects));
        return result;
    }

    async clearCounts(subjects: ThrottleSubjects): Promise<void> {
        for (const { limiter, key } of this.listCounters(subjects)) await limiter.delete(key);
    }

    private listCounters(subjects: ThrottleSubjects): Counter[] {
        return Object.entries(subjects).map(([name, subject]) => ({
            limiter: this.createLimiter(name as ThrottleName),
            // Hashing bounds the key's length and keeps addresses out of the table.
            key: createHash('sha256').update(String(subject)).digest('base64url'),
        }));
    }

    private createLimiter(name: ThrottleName): RateLimiterPostgres {
        return new RateLimiterPostgres({
            storeClient: this.dataSource,
            storeType: 'typeorm',
            tableName: 'throttles',
            tableCreated: true,
            clearExpiredByTimeout: false,
            keyPrefix: name,
            points: THROTTLE_RULES[name].maxCount,
            duration: THROTTLE_RULES[name].windowMinutes * 60,
        });
    }
}
