import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/decorators';
import { AuthDto } from '../auth/interfaces/auth.dto';
import { EmailInput } from '../auth/interfaces/auth.input';
import { ThrottleService } from '../throttle/throttle.service';
import { RecoveryInput } from './interfaces/recovery.input';
import { RecoveryService } from './recovery.service';

@Public()
@Controller('auth/recovery')
export class RecoveryController {
    constructor(
        private readonly recoveryService: RecoveryService,
        private readonly throttleService: ThrottleService
    ) {}

    @Post()
    @HttpCode(HttpStatus.NO_CONTENT)
    async requestCode(@Ip() address: string, @Body() { email }: EmailInput): Promise<void> {
        await this.throttleService.countAttempt({
            recoveryMailByEmail: email,
            recoveryMailByAddress: address,
        });
        this.recoveryService.requestCode(email);
    }

    @Post('confirm')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: AuthDto })
    async redeemCode(@Ip() address: string, @Body() input: RecoveryInput): Promise<AuthDto> {
        const { email } = input;
        const session = await this.throttleService.limitFailures(
            { recoveryCodeByEmailAndAddress: [email, address], recoveryCodeByAddress: address },
            () => this.recoveryService.redeemCode(input)
        );
        // Failed guesses at the forgotten password must not lock out the new one.
        await this.throttleService.clearCounts({
            loginByEmailAndAddress: [email, address],
            loginByEmail: email,
        });
        return session;
    }
}
