import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req, UseGuards } from '@nestjs/common';
import { ApiBody, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { ThrottleService } from '../throttle/throttle.service';
import type { UserEntity } from '../user/interfaces/user.entity';
import { AuthService } from './auth.service';
import { type AuthenticatedUser, CurrentUser, Public } from './decorators';
import { LocalAuthGuard } from './guards/local-auth.guard';
import { AuthDto } from './interfaces/auth.dto';
import { LoginInput, RegisterInput } from './interfaces/auth.input';
import { SessionService } from './session.service';

@Controller('auth')
export class AuthController {
    constructor(
        private readonly authService: AuthService,
        private readonly sessionService: SessionService,
        private readonly throttleService: ThrottleService
    ) {}

    @Public()
    @Post('register')
    @ApiCreatedResponse({ type: AuthDto })
    async register(@Ip() address: string, @Body() input: RegisterInput): Promise<AuthDto> {
        await this.throttleService.countAttempt({ registrationByAddress: address });
        return this.throttleService.limitFailures({ duplicateRegistrationByAddress: address }, () =>
            this.authService.register(input)
        );
    }

    @Public()
    @UseGuards(LocalAuthGuard)
    @Post('login')
    @HttpCode(HttpStatus.OK)
    @ApiBody({ type: LoginInput })
    @ApiOkResponse({ type: AuthDto })
    logIn(@Req() request: { user: UserEntity }): Promise<AuthDto> {
        return this.authService.logIn(request.user);
    }

    @Post('logout')
    @HttpCode(HttpStatus.NO_CONTENT)
    logOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
        return this.sessionService.endSession(user.sessionId);
    }
}
