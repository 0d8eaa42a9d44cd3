import { Injectable } from '@nestjs/common';
import { type CountedLimitName, countRemaining } from '@leeside/core/limits';
import { type EntityManager, MoreThan } from 'typeorm';
import { FreeLimitException } from './free-limit.exception';
import { EntitlementEntity } from './interfaces/entitlement.entity';

@Injectable()
export class EntitlementService {
    /** Returns when the user's Pro plan ends, or null on the free plan. */
    async findProExpiry(manager: EntityManager, userId: string): Promise<Date | null> {
        const entitlement = await manager.findOne(EntitlementEntity, {
            where: { userId, status: 'active', expiresAt: MoreThan(new Date()) },
            order: { expiresAt: 'DESC' },
        });
        return entitlement?.expiresAt ?? null;
    }

    async isPro(manager: EntityManager, userId: string): Promise<boolean> {
        return (await this.findProExpiry(manager, userId)) !== null;
    }

    /**
     * Throws unless the plan of `userId` allows one more than `usedCount`. The caller must hold a
     * lock that keeps `usedCount` from growing until its transaction ends.
     */
    async assertWithinLimit(
        manager: EntityManager,
        userId: string,
        limit: CountedLimitName,
        usedCount: number
    ): Promise<void> {
        const isPro = await this.isPro(manager, userId);
        if (countRemaining(limit, usedCount, isPro) === 0) throw new FreeLimitException(limit);
    }
}
