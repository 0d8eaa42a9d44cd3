import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import type { Request } from 'express';
import { Strategy } from 'passport-local';
import { ThrottleService } from '../../throttle/throttle.service';
import type { UserEntity } from '../../user/interfaces/user.entity';
import { AuthService } from '../auth.service';

@Injectable()
export class LocalStrategy extends PassportStrategy(Strategy) {
    constructor(
        private readonly authService: AuthService,
        private readonly throttleService: ThrottleService
    ) {
        super({ usernameField: 'email', passReqToCallback: true });
    }

    validate({ ip }: Request, email: string, password: string): Promise<UserEntity> {
        return this.throttleService.limitFailures(
            { loginByEmailAndAddress: [email, ip], loginByEmail: email, loginByAddress: ip },
            () => this.authService.verifyCredentials(email, password)
        );
    }
}
