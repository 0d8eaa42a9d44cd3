import { BadRequestException, ConflictException, Injectable } from '@nestjs/common';
import { getEditPermission } from '@leeside/core/access';
import { validateClaimInterval } from '@leeside/core/validation';
import { Any, type EntityManager, LessThan, MoreThan } from 'typeorm';
import { AccessService } from '../access/access.service';
import { assertValid, RecordNotFoundException } from '../record/record.exceptions';
import { RecordService, type Scope } from '../record/record.service';
import { StandService } from '../stand/stand.service';
import { UserEntity } from '../user/interfaces/user.entity';
import { ClaimDto } from './interfaces/claim.dto';
import { ClaimEntity } from './interfaces/claim.entity';
import type { ClaimInput, NewClaimInput } from './interfaces/claim.input';

function buildOverlapFilter({ start, end }: ClaimInput) {
    return { start: LessThan(end), end: MoreThan(start) };
}

@Injectable()
export class ClaimService extends RecordService<ClaimEntity, NewClaimInput, ClaimDto> {
    constructor(
        private readonly accessService: AccessService,
        private readonly standService: StandService
    ) {
        super(ClaimEntity, 'claim');
    }

    async listClaims(userId: string, propertyId?: string): Promise<ClaimDto[]> {
        const { manager } = this.dataSource;
        const ids = await this.accessService.listReadablePropertyIds(manager, userId, propertyId);
        return this.listByProperties(manager, ids);
    }

    /** Lists the earliest first. The caller has checked access to `propertyIds`. */
    async listByProperties(manager: EntityManager, propertyIds: string[]): Promise<ClaimDto[]> {
        const claims = await manager.find(ClaimEntity, {
            where: { propertyId: Any(propertyIds) },
            order: { start: 'ASC', id: 'ASC' },
        });
        return claims.map((claim) => new ClaimDto(claim));
    }

    protected async authorizeRead({ manager, userId }: Scope, claim: ClaimEntity) {
        await this.accessService.authorize(manager, userId, claim.propertyId, 'read');
        return new ClaimDto(claim);
    }

    protected async authorizeChange({ manager, userId }: Scope, claim: ClaimEntity) {
        const permission = getEditPermission(userId, claim.userId);
        await this.accessService.authorizeWrite(manager, userId, claim.propertyId, permission);
    }

    protected async prepareInsert(scope: Scope, { isSwitch, ...fields }: NewClaimInput) {
        const { manager, userId } = scope;
        const { propertyId } = await this.standService.getEntity(manager, fields.standId);
        await this.accessService.authorizeWrite(manager, userId, propertyId, 'contribute');
        // A refusal rolls the transaction back, which restores these claims.
        if (isSwitch) await manager.delete(ClaimEntity, { userId, ...buildOverlapFilter(fields) });
        await this.assertClaimable(scope, fields);
        return { ...fields, propertyId, userId };
    }

    protected async prepareUpdate(scope: Scope, claim: ClaimEntity, changes: Partial<ClaimInput>) {
        const { standId = claim.standId, start = claim.start, end = claim.end } = changes;
        if (standId !== claim.standId) {
            throw new BadRequestException('A claim can’t move to another stand.');
        }
        await this.assertClaimable(scope, { standId, start, end }, claim.id);
        return changes;
    }

    /** The caller holds the property's lock, so no claim or archival can race with this check. */
    private async assertClaimable(
        { manager, userId }: Scope,
        fields: ClaimInput,
        editedClaimId?: string
    ): Promise<void> {
        const { standId, start, end } = fields;
        const interval = { startMs: start.getTime(), endMs: end.getTime() };
        assertValid(validateClaimInterval(interval, Date.now()));
        const stand = await this.standService.getEntity(manager, standId);
        if (stand.archivedAt) throw new RecordNotFoundException('stand');

        const overlappingClaims = await manager.findBy(ClaimEntity, {
            standId,
            ...buildOverlapFilter(fields),
        });
        const conflict = overlappingClaims.find((claim) => claim.id !== editedClaimId);
        if (!conflict) return;

        const holder = await manager.findOneByOrFail(UserEntity, { id: conflict.userId });
        const subject = holder.id === userId ? 'You have' : `${holder.displayName} has`;
        throw new ConflictException({
            message: `${subject} already claimed ${stand.name} for that time.`,
            current: new ClaimDto(conflict),
        });
    }
}
