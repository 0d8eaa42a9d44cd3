import { ForbiddenException, Inject } from '@nestjs/common';
import type { VersionedRecord } from '@leeside/core/model';
import type { EntityManager } from 'typeorm';
import { PhotoFileService } from '../photo-file/photo-file.service';
import { RecordService, type Scope } from '../record/record.service';
import type { WriteContext } from '../write/write-context';
import type { VaultRecordEntity } from './interfaces/vault-record.entity';

function assertOwner({ userId }: Scope, entity: VaultRecordEntity): void {
    if (entity.userId !== userId) {
        throw new ForbiddenException('That is not allowed. It is in another hunter’s Vault.');
    }
}

/** A collection that only its owner can see, and whose deletes can cascade to photos. */
export abstract class VaultRecordService<
    Entity extends VaultRecordEntity,
    Fields extends object,
    Dto extends VersionedRecord,
> extends RecordService<Entity, Fields, Dto> {
    @Inject(PhotoFileService) protected readonly photoFileService!: PhotoFileService;

    protected abstract buildDto(manager: EntityManager, entity: Entity): Dto | Promise<Dto>;

    async getOwnEntity(scope: Scope, id: string): Promise<Entity> {
        const entity = await this.getEntity(scope.manager, id);
        assertOwner(scope, entity);
        return entity;
    }

    override async deleteRecord(context: WriteContext, id: string): Promise<void> {
        await super.deleteRecord(context, id);
        await this.photoFileService.deleteDueFiles();
    }

    protected async authorizeRead(scope: Scope, entity: Entity): Promise<Dto> {
        assertOwner(scope, entity);
        return this.buildDto(scope.manager, entity);
    }

    /** The write path already holds the owner's lock, and nobody else may write. */
    protected authorizeChange(scope: Scope, entity: Entity): Promise<void> {
        assertOwner(scope, entity);
        return Promise.resolve();
    }
}
