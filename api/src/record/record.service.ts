import { randomUUID } from 'node:crypto';
import { Inject, type Type } from '@nestjs/common';
import type { VersionedRecord } from '@leeside/core/model';
import { DataSource, type EntityManager } from 'typeorm';
import { TombstoneEntity } from '../write/interfaces/tombstone.entity';
import type { WriteContext } from '../write/write-context';
import { WriteService } from '../write/write.service';
import type { RecordEntity } from './interfaces/record.entity';
import type { CreateInput, UpdateInput } from './interfaces/record.input';
import { assertWithinQuota } from './record-quotas';
import { RecordNotFoundException, VersionConflictException } from './record.exceptions';

/** The requesting user, and the manager through which the request must query. */
export interface Scope {
    manager: EntityManager;
    userId: string;
}

/**
 * The protocol that every collection shares: client-made ids, versions, tombstones and idempotency
 * keys. A subclass supplies the access checks and the rules of its own fields.
 */
export abstract class RecordService<
    Entity extends RecordEntity,
    Fields extends object,
    Dto extends VersionedRecord,
> {
    @Inject(DataSource) protected readonly dataSource!: DataSource;
    @Inject(WriteService) private readonly writeService!: WriteService;

    /** @param noun What the user calls one record, for error messages. */
    protected constructor(
        private readonly entityClass: Type<Entity>,
        private readonly noun: string
    ) {}

    /** Throws unless the user may read `entity`, and returns it as they may see it. */
    protected abstract authorizeRead(scope: Scope, entity: Entity): Promise<Dto>;

    /** Throws unless the user may update or delete `entity`, and locks out other writers. */
    protected abstract authorizeChange(scope: Scope, entity: Entity): Promise<void>;

    /** Checks access, rules and limits for a new record, and returns the columns to insert. */
    protected abstract prepareInsert(scope: Scope, fields: Fields): Promise<Partial<Entity>>;

    /** Checks the rules for `changes` applied to `entity`, and returns the columns to update. */
    protected abstract prepareUpdate(
        scope: Scope,
        entity: Entity,
        changes: Partial<Fields>
    ): Partial<Entity> | Promise<Partial<Entity>>;

    protected async insertEntity({ manager }: Scope, columns: Partial<Entity> & VersionedRecord) {
        await manager.insert<RecordEntity>(this.entityClass, columns);
    }

    protected async removeEntity({ manager }: Scope, { id }: Entity): Promise<void> {
        await manager.delete(this.entityClass, { id });
    }

    async getRecord(userId: string, id: string, manager = this.dataSource.manager): Promise<Dto> {
        return this.authorizeRead({ manager, userId }, await this.getEntity(manager, id));
    }

    createRecord(context: WriteContext, input: CreateInput<Fields>): Promise<Dto> {
        const id = input.id ?? randomUUID();
        return this.writeRecord(context, async (scope) => {
            if (!(await this.isIdUsed(scope.manager, id))) {
                const columns = await this.prepareInsert(scope, input);
                await assertWithinQuota(scope.manager, this.tableName, columns);
                await this.insertEntity(scope, { ...columns, id, version: 1 });
            }
            return id;
        });
    }

    updateRecord(context: WriteContext, id: string, input: UpdateInput<Fields>): Promise<Dto> {
        return this.writeRecord(context, async (scope) => {
            const entity = await this.lockEntity(scope, id);
            if (entity.version !== input.version) {
                const current = await this.authorizeRead(scope, entity);
                throw new VersionConflictException(this.noun, current);
            }
            const columns = await this.prepareUpdate(scope, entity, input);
            await assertWithinQuota(scope.manager, this.tableName, columns, entity);
            const version = entity.version + 1;
            await scope.manager.update<RecordEntity>(this.entityClass, id, { ...columns, version });
            return id;
        });
    }

    deleteRecord(context: WriteContext, id: string): Promise<void> {
        return this.writeService.executeCommand(context, async (manager) => {
            const scope = { manager, userId: context.userId };
            await this.removeEntity(scope, await this.lockEntity(scope, id));
        });
    }

    /** Runs `apply` on the write path, then reads the record whose id it returns. */
    writeRecord(context: WriteContext, apply: (scope: Scope) => Promise<string>): Promise<Dto> {
        const { userId } = context;
        return this.writeService.execute(context, {
            apply: async (manager) =>
                this.getRecord(userId, await apply({ manager, userId }), manager),
            replay: (manager, id) => this.getRecord(userId, id, manager),
        });
    }

    /** Loads a record without checking access. */
    async getEntity(manager: EntityManager, id: string): Promise<Entity> {
        const entity = await manager.findOneBy<RecordEntity>(this.entityClass, { id });
        if (!entity) throw new RecordNotFoundException(this.noun);
        return entity as Entity;
    }

    private get tableName(): string {
        return this.dataSource.getMetadata(this.entityClass).tableName;
    }

    /** The record is checked before the tombstone, so that a concurrent delete shows in one. */
    private async isIdUsed(manager: EntityManager, id: string): Promise<boolean> {
        return (
            (await manager.existsBy<RecordEntity>(this.entityClass, { id })) ||
            (await manager.existsBy(TombstoneEntity, { tableName: this.tableName, id }))
        );
    }

    /** Starts over if the record changed, and so may have moved, while waiting for the lock. */
    private async lockEntity(scope: Scope, id: string): Promise<Entity> {
        const unlockedEntity = await this.getEntity(scope.manager, id);
        await this.authorizeChange(scope, unlockedEntity);
        const entity = await this.getEntity(scope.manager, id);
        return entity.version === unlockedEntity.version ? entity : this.lockEntity(scope, id);
    }
}
