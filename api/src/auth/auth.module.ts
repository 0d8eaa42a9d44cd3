import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { TypeOrmModule } from '@nestjs/typeorm';
import { readSettings } from '../settings/read-settings';
import { ThrottleModule } from '../throttle/throttle.module';
import { UserModule } from '../user/user.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { AUTH_SETTINGS_SCHEMA } from './auth.settings';
import { JwtAuthGuard } from './guards/jwt-auth.guard';
import { SessionEntity } from './interfaces/session.entity';
import { SessionService } from './session.service';
import { JwtStrategy } from './strategy/jwt.strategy';
import { LocalStrategy } from './strategy/local.strategy';

@Module({
    imports: [
        TypeOrmModule.forFeature([SessionEntity]),
        JwtModule.registerAsync({
            inject: [ConfigService],
            useFactory: (config: ConfigService) => ({
                secret: readSettings(config, AUTH_SETTINGS_SCHEMA).JWT_SECRET,
            }),
        }),
        ThrottleModule,
        UserModule,
    ],
    controllers: [AuthController],
    providers: [
        AuthService,
        SessionService,
        JwtStrategy,
        LocalStrategy,
        { provide: APP_GUARD, useClass: JwtAuthGuard },
    ],
    exports: [SessionService],
})
export class AuthModule {}
