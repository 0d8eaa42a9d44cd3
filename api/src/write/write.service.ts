import { BadRequestException, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SignedOutException } from '../auth/signed-out.exception';
import { runTransaction } from '../database/transaction';
import { UserEntity } from '../user/interfaces/user.entity';
import { IdempotencyKeyEntity } from './interfaces/idempotency-key.entity';
import type { WriteContext } from './write-context';

/** Both functions must query through `manager` only: a second connection can exhaust the pool. */
export interface Write<Result> {
    /** Authorizes and performs the write. It is called again if the transaction is retried. */
    apply(manager: EntityManager): Promise<Result>;
    /** Handles a repeated key: reads the record, and throws if the user may no longer see it. */
    replay(manager: EntityManager, recordId: string): Promise<Result>;
}

/**
 * The path of every write by a signed-in user: one transaction that also stores the idempotency
 * key. It locks the user's row first, so concurrent repeats and per-user limits cannot race.
 */
@Injectable()
export class WriteService {
    constructor(private readonly dataSource: DataSource) {}

    /** Executes a write that returns a record. */
    execute<Result extends { id: string }>(
        context: WriteContext,
        write: Write<Result>
    ): Promise<Result> {
        return this.runWithUserLock(context.userId, async (manager) => {
            const previousWrite = await this.findPreviousWrite(manager, context);
            if (previousWrite?.recordId) {
                const current = await write.replay(manager, previousWrite.recordId);
                // A newer version would let the client's next edit overwrite unseen changes.
                return (previousWrite.response as Result | null) ?? current;
            }
            const result = await write.apply(manager);
            await this.storeKey(manager, context, result);
            return result;
        });
    }

    /** Executes a write that returns no content. */
    executeCommand(
        context: WriteContext,
        apply: (manager: EntityManager) => Promise<void>
    ): Promise<void> {
        return this.runWithUserLock(context.userId, async (manager) => {
            if (await this.findPreviousWrite(manager, context)) return;
            await apply(manager);
            await this.storeKey(manager, context, null);
        });
    }

    /** Runs a transaction that no other write by `userId` overlaps. */
    runWithUserLock<Result>(
        userId: string,
        operation: (manager: EntityManager) => Promise<Result>
    ): Promise<Result> {
        return runTransaction(this.dataSource, async (manager) => {
            const user = await manager.findOne(UserEntity, {
                select: { id: true },
                where: { id: userId },
                lock: { mode: 'for_no_key_update' },
            });
            if (!user) throw new SignedOutException();
            return operation(manager);
        });
    }

    private async findPreviousWrite(
        manager: EntityManager,
        { userId, idempotency }: WriteContext
    ): Promise<IdempotencyKeyEntity | null> {
        if (!idempotency) return null;
        const { key, requestDigest } = idempotency;
        const previousWrite = await manager.findOneBy(IdempotencyKeyEntity, { userId, key });
        if (previousWrite && previousWrite.requestDigest !== requestDigest) {
            throw new BadRequestException('That Idempotency-Key was used for a different request.');
        }
        return previousWrite;
    }

    private async storeKey(
        manager: EntityManager,
        { userId, idempotency }: WriteContext,
        response: { id: string } | null
    ): Promise<void> {
        if (!idempotency) return;
        const recordId = response?.id ?? null;
        await manager.insert(IdempotencyKeyEntity, { userId, ...idempotency, recordId, response });
    }
}
