import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS } from '@leeside/core/time';
import { type EntityManager, MoreThan, Repository } from 'typeorm';
import { UserService } from '../user/user.service';
import type { AuthenticatedUser } from './decorators';
import type { AuthDto } from './interfaces/auth.dto';
import { SessionEntity } from './interfaces/session.entity';
import { SignedOutException } from './signed-out.exception';

/** Longer than any state's deer season. */
const IDLE_TIMEOUT_MS = 200 * DAY_MS;
/** Renewing at most this often keeps reads from causing writes. */
const RENEWAL_INTERVAL_MS = DAY_MS;

/** The token has no expiry of its own, because its session is renewed by use. */
export interface TokenPayload {
    sid: string;
}

@Injectable()
export class SessionService {
    constructor(
        @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
        private readonly jwtService: JwtService,
        private readonly userService: UserService
    ) {}

    async startSession(manager: EntityManager, userId: string): Promise<AuthDto> {
        const user = await this.userService.getUser(manager, userId);
        const payload: TokenPayload = { sid: randomUUID() };
        const expiresAt = new Date(Date.now() + IDLE_TIMEOUT_MS);
        await manager.insert(SessionEntity, { id: payload.sid, userId, expiresAt });
        return { token: await this.jwtService.signAsync(payload), user };
    }

    async resumeSession(id: string): Promise<AuthenticatedUser> {
        const session = await this.sessions.findOneBy({ id, expiresAt: MoreThan(new Date()) });
        if (!session) throw new SignedOutException();
        const expiresAt = new Date(Date.now() + IDLE_TIMEOUT_MS);
        if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
            await this.sessions.update({ id }, { expiresAt });
        }
        return { id: session.userId, sessionId: id };
    }

    async endSession(id: string): Promise<void> {
        await this.sessions.delete({ id });
    }

    async endAllSessions(manager: EntityManager, userId: string): Promise<void> {
        await manager.delete(SessionEntity, { userId });
    }
}
