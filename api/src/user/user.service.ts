import { randomUUID } from 'node:crypto';
import { ConflictException, Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { SignedOutException } from '../auth/signed-out.exception';
import { EntitlementService } from '../entitlement/entitlement.service';
import { UserDto } from './interfaces/user.dto';
import { UserEntity } from './interfaces/user.entity';

@Injectable()
export class UserService {
    constructor(private readonly entitlementService: EntitlementService) {}

    async createUser(
        manager: EntityManager,
        fields: Pick<UserEntity, 'email' | 'displayName' | 'passwordHash'>
    ): Promise<string> {
        if (await manager.existsBy(UserEntity, { email: fields.email })) {
            throw new ConflictException('That e-mail already has an account. Sign in instead.');
        }
        const id = randomUUID();
        await manager.insert(UserEntity, { ...fields, id });
        return id;
    }

    async getUser(manager: EntityManager, id: string): Promise<UserDto> {
        const user = await manager.findOneBy(UserEntity, { id });
        if (!user) throw new SignedOutException();
        return new UserDto(user, await this.entitlementService.findProExpiry(manager, id));
    }

    /** Foreign keys cascade to everything that the user owns. */
    async deleteUser(manager: EntityManager, id: string): Promise<void> {
        await manager.delete(UserEntity, { id });
    }
}
