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
        super({
            jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
            secretOrKey: readSettings(config, AUTH_SETTINGS_SCHEMA).JWT_SECRET,
            algorithms: ['HS256'],
        });
    }

    validate({ sid }: TokenPayload): Promise<AuthenticatedUser> {
        return this.sessionService.resumeSession(sid);
    }
}
