import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { IdParam } from '../http/id-param';
import { PropertyDto } from '../property/interfaces/property.dto';
import { ThrottleService } from '../throttle/throttle.service';
import { CurrentWrite, type WriteContext } from '../write/write-context';
import { MembershipDto } from './interfaces/membership.dto';
import { JoinInput } from './interfaces/membership.input';
import { MembershipService } from './membership.service';

@Controller('properties')
export class MembershipController {
    constructor(
        private readonly membershipService: MembershipService,
        private readonly throttleService: ThrottleService
    ) {}

    @Post('join')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: PropertyDto })
    joinProperty(
        @CurrentWrite() context: WriteContext,
        @Ip() address: string,
        @Body() input: JoinInput
    ): Promise<PropertyDto> {
        return this.throttleService.limitFailures(
            { joinByUser: context.userId, joinByAddress: address },
            () => this.membershipService.joinProperty(context, input.code)
        );
    }

    @Post(':id/invite/reset')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: PropertyDto })
    resetInviteCode(
        @CurrentWrite() context: WriteContext,
        @IdParam() id: string
    ): Promise<PropertyDto> {
        return this.membershipService.resetInviteCode(context, id);
    }

    @Get(':id/members')
    @ApiOkResponse({ type: [MembershipDto] })
    listMembers(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() id: string
    ): Promise<MembershipDto[]> {
        return this.membershipService.listMembers(user.id, id);
    }

    @Delete(':id/members/:userId')
    @HttpCode(HttpStatus.NO_CONTENT)
    removeMember(
        @CurrentWrite() context: WriteContext,
        @IdParam() id: string,
        @IdParam('userId') memberId: string
    ): Promise<void> {
        return this.membershipService.removeMember(context, id, memberId);
    }
}
