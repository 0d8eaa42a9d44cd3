import { createSecretKey } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { readSettings } from '../../settings/read-settings';
import { AUTH_SETTINGS_SCHEMA } from '../auth.settings';
import type { AuthenticatedUser } from '../decorators';
import { SessionService, type TokenPayload } from '../session.service';

@Injectable()
export class JwtStrategy extends PassportStrategy(Strategy) {
    constructor(
        config: ConfigService,
        private readonly sessionService: SessionService
    ) {
        const { JWT_SECRET } = readSettings(config, AUTH_SETTINGS_SCHEMA);
        super({
            jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
            // jsonwebtoken tries to parse a string as a public key on every request, which is slow.
            // It accepts a KeyObject, although the types of passport-jwt do not.
            secretOrKey: createSecretKey(JWT_SECRET, 'utf8') as unknown as Buffer,
            algorithms: ['HS256'],
        });
    }

    validate({ sid }: TokenPayload): Promise<AuthenticatedUser> {
        return this.sessionService.resumeSession(sid);
    }
}
