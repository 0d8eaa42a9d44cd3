import { ForbiddenException, Injectable } from '@nestjs/common';
import { hasPermission, type Permission } from '@leeside/core/access';
import type { Role } from '@leeside/core/model';
import type { EntityManager } from 'typeorm';
import { MembershipEntity } from '../membership/interfaces/membership.entity';
import { PropertyEntity } from '../property/interfaces/property.entity';
import { RecordNotFoundException } from '../record/record.exceptions';

export interface PropertyAccess {
    property: PropertyEntity;
    role: Role;
}

/** Enforces the policy of `@leeside/core/access` for everything that belongs to a property. */
@Injectable()
export class AccessService {
    async authorize(
        manager: EntityManager,
        userId: string,
        propertyId: string,
        permission: Permission
    ): Promise<PropertyAccess> {
        const property = await manager.findOneBy(PropertyEntity, { id: propertyId });
        if (!property) throw new RecordNotFoundException('property');
        const membership = await manager.findOneBy(MembershipEntity, { propertyId, userId });
        if (!membership) {
            throw new ForbiddenException('That is not allowed. You are not on this property.');
        }
        if (!hasPermission(membership.role, permission)) {
            throw new ForbiddenException('That is not allowed. Only the owner can do it.');
        }
        return { property, role: membership.role };
    }

    /**
     * Authorizes after locking the property until the transaction ends. Every write to a property
     * takes this lock, so its members, boundary and records cannot change under the caller.
     */
    async authorizeWrite(
        manager: EntityManager,
        userId: string,
        propertyId: string,
        permission: Permission
    ): Promise<PropertyAccess> {
        await manager.findOne(PropertyEntity, {
            select: { id: true },
            where: { id: propertyId },
            lock: { mode: 'for_no_key_update' },
        });
        return this.authorize(manager, userId, propertyId, permission);
    }

    /** Returns `[propertyId]` if the user may read it, or without one, every id that they may. */
    async listReadablePropertyIds(
        manager: EntityManager,
        userId: string,
        propertyId?: string
    ): Promise<string[]> {
        if (propertyId !== undefined) {
            await this.authorize(manager, userId, propertyId, 'read');
            return [propertyId];
        }
        const memberships = await manager.findBy(MembershipEntity, { userId });
        return memberships.map((membership) => membership.propertyId);
    }
}
