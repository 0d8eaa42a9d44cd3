import { BadRequestException, Injectable } from '@nestjs/common';
import { validateStandLocation } from '@leeside/core/validation';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { AccessService } from '../access/access.service';
import { ClaimEntity } from '../claim/interfaces/claim.entity';
import { EntitlementService } from '../entitlement/entitlement.service';
import { HuntEntity } from '../hunt/interfaces/hunt.entity';
import { PropertyEntity } from '../property/interfaces/property.entity';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import { assertValid, RecordNotFoundException } from '../record/record.exceptions';
import { RecordService, type Scope } from '../record/record.service';
import { StandDto } from './interfaces/stand.dto';
import { StandEntity } from './interfaces/stand.entity';
import type { StandInput } from './interfaces/stand.input';

@Injectable()
export class StandService extends RecordService<StandEntity, StandInput, StandDto> {
    constructor(
        private readonly accessService: AccessService,
        private readonly entitlementService: EntitlementService
    ) {
        super(StandEntity, 'stand');
    }

    async listUnarchivedStands(userId: string, propertyId?: string): Promise<StandDto[]> {
        const { manager } = this.dataSource;
        const ids = await this.accessService.listReadablePropertyIds(manager, userId, propertyId);
        const stands = await this.listByProperties(manager, ids);
        return stands.filter((stand) => stand.archivedAt === null);
    }

    /** Includes archived stands. The caller has checked access to `propertyIds`. */
    async listByProperties(manager: EntityManager, propertyIds: string[]): Promise<StandDto[]> {
        const stands = await manager.find(StandEntity, {
            where: { propertyId: Any(propertyIds) },
            order: CREATION_ORDER,
        });
        return stands.map((stand) => new StandDto(stand));
    }

    protected async authorizeRead({ manager, userId }: Scope, stand: StandEntity) {
        await this.accessService.authorize(manager, userId, stand.propertyId, 'read');
        return new StandDto(stand);
    }

    protected async authorizeChange({ manager, userId }: Scope, stand: StandEntity) {
        await this.accessService.authorizeWrite(manager, userId, stand.propertyId, 'manage');
        if (stand.archivedAt) throw new RecordNotFoundException('stand');
    }

    protected async prepareInsert({ manager, userId }: Scope, fields: StandInput) {
        const { propertyId } = fields;
        const { property } = await this.accessService.authorizeWrite(
            manager,
            userId,
            propertyId,
            'manage'
        );
        assertValid(validateStandLocation(fields, property.boundary));
        const standCount = await manager.countBy(StandEntity, { propertyId, archivedAt: IsNull() });
        await this.entitlementService.assertWithinLimit(
            manager,
            property.ownerId,
            'stands',
            standCount
        );
        return fields;
    }

    protected async prepareUpdate(
        { manager }: Scope,
        stand: StandEntity,
        changes: Partial<StandInput>
    ) {
        const { propertyId = stand.propertyId, lat = stand.lat, lon = stand.lon } = changes;
        if (propertyId !== stand.propertyId) {
            throw new BadRequestException('A stand can’t move to another property.');
        }
        // A stand that a boundary edit left outside stays editable where it is.
        if (lat !== stand.lat || lon !== stand.lon) {
            const { boundary } = await manager.findOneByOrFail(PropertyEntity, { id: propertyId });
            assertValid(validateStandLocation({ lat, lon }, boundary));
        }
        return changes;
    }

    /** Archives a stand that has hunt logs, so that its history stays. */
    protected override async removeEntity(scope: Scope, stand: StandEntity): Promise<void> {
        if (await scope.manager.existsBy(HuntEntity, { standId: stand.id })) {
            const changes = { archivedAt: new Date(), version: stand.version + 1 };
            await scope.manager.update(StandEntity, stand.id, changes);
            await scope.manager.delete(ClaimEntity, { standId: stand.id });
        } else {
            await super.removeEntity(scope, stand);
        }
    }
}
