import { ForbiddenException, Injectable, NotFoundException } from '@nestjs/common';
import { getEditPermission } from '@leeside/core/access';
import { DataSource, type EntityManager } from 'typeorm';
import { AccessService } from '../access/access.service';
import { generateCode } from '../auth/code';
import type { PropertyDto } from '../property/interfaces/property.dto';
import { PropertyEntity } from '../property/interfaces/property.entity';
import { PropertyService } from '../property/property.service';
import { UserEntity } from '../user/interfaces/user.entity';
import type { WriteContext } from '../write/write-context';
import { WriteService } from '../write/write.service';
import { MembershipDto, type NamedMembership } from './interfaces/membership.dto';
import { MembershipEntity } from './interfaces/membership.entity';

@Injectable()
export class MembershipService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly accessService: AccessService,
        private readonly propertyService: PropertyService,
        private readonly writeService: WriteService
    ) {}

    async listMembers(userId: string, propertyId: string): Promise<MembershipDto[]> {
        const { manager } = this.dataSource;
        await this.accessService.authorize(manager, userId, propertyId, 'read');
        return this.listByProperties(manager, [propertyId]);
    }

    /** The caller has checked access to `propertyIds`. */
    async listByProperties(
        manager: EntityManager,
        propertyIds: string[]
    ): Promise<MembershipDto[]> {
        const memberships = await manager
            .createQueryBuilder(MembershipEntity, 'membership')
            .innerJoin(UserEntity, 'member', 'member.id = membership.userId')
            .select('membership.*')
            .addSelect('member.displayName', 'displayName')
            .where('membership.propertyId = ANY(:propertyIds)', { propertyIds })
            .orderBy({ 'membership.joinedAt': 'ASC', 'membership.userId': 'ASC' })
            .getRawMany<NamedMembership>();
        return memberships.map((membership) => new MembershipDto(membership));
    }

    joinProperty(context: WriteContext, inviteCode: string): Promise<PropertyDto> {
        return this.propertyService.writeRecord(context, async ({ manager, userId }) => {
            // With the lock, a code that is being reset no longer matches.
            const property = await manager.findOne(PropertyEntity, {
                where: { inviteCode },
                lock: { mode: 'for_no_key_update' },
            });
            if (!property) {
                throw new NotFoundException('No property has that code. Check it with the owner.');
            }
            const membership = { propertyId: property.id, userId };
            if (!(await manager.existsBy(MembershipEntity, membership))) {
                await manager.insert(MembershipEntity, { ...membership, role: 'member' });
            }
            return property.id;
        });
    }

    resetInviteCode(context: WriteContext, propertyId: string): Promise<PropertyDto> {
        return this.propertyService.writeRecord(context, async ({ manager, userId }) => {
            await this.accessService.authorizeWrite(manager, userId, propertyId, 'manage');
            await this.replaceInviteCode(manager, propertyId);
            return propertyId;
        });
    }

    /** A member may leave. Removal by the owner also resets the code that the member knows. */
    removeMember(context: WriteContext, propertyId: string, memberId: string): Promise<void> {
        const { userId } = context;
        return this.writeService.executeCommand(context, async (manager) => {
            const permission = getEditPermission(userId, memberId);
            const { property } = await this.accessService.authorizeWrite(
                manager,
                userId,
                propertyId,
                permission
            );
            if (memberId === property.ownerId) {
                throw new ForbiddenException('The owner can’t leave. Delete the property instead.');
            }
            const { affected } = await manager.delete(MembershipEntity, {
                propertyId,
                userId: memberId,
            });
            if (affected === 0) throw new NotFoundException('That person is not on this property.');
            if (memberId !== userId) await this.replaceInviteCode(manager, propertyId);
        });
    }

    /** Leaves `version` alone, so that the owner's queued edits do not conflict with a reset. */
    private async replaceInviteCode(manager: EntityManager, propertyId: string): Promise<void> {
        await manager.update(PropertyEntity, propertyId, { inviteCode: generateCode() });
    }
}
