import { Injectable, UnauthorizedException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runTransaction } from '../database/transaction';
import { UserEntity } from '../user/interfaces/user.entity';
import { UserService } from '../user/user.service';
import type { AuthDto } from './interfaces/auth.dto';
import type { RegisterInput } from './interfaces/auth.input';
import { hashSecret, verifySecret } from './secrets';
import { SessionService } from './session.service';

const WRONG_CREDENTIALS_MESSAGE = 'That e-mail or password is not right.';

@Injectable()
export class AuthService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly sessionService: SessionService,
        private readonly userService: UserService
    ) {}

    async register({ password, ...profile }: RegisterInput): Promise<AuthDto> {
        const passwordHash = await hashSecret(password);
        return runTransaction(this.dataSource, async (manager) => {
            const userId = await this.userService.createUser(manager, { ...profile, passwordHash });
            return this.sessionService.startSession(manager, userId);
        });
    }

    async verifyCredentials(email: string, password: string): Promise<UserEntity> {
        const user = await this.dataSource.manager.findOneBy(UserEntity, { email });
        const isMatch = await verifySecret(password, user?.passwordHash);
        if (!user || !isMatch) throw new UnauthorizedException(WRONG_CREDENTIALS_MESSAGE);
        return user;
    }

    logIn({ id, passwordHash }: UserEntity): Promise<AuthDto> {
        return runTransaction(this.dataSource, async (manager) => {
            // A password reset since the verification must not leave this session signed in.
            const user = await manager.findOne(UserEntity, {
                where: { id, passwordHash },
                lock: { mode: 'pessimistic_read' },
            });
            if (!user) throw new UnauthorizedException(WRONG_CREDENTIALS_MESSAGE);
            return this.sessionService.startSession(manager, id);
        });
    }
}
