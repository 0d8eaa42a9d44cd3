import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { RecordController } from '../record/record.controller';
import { HuntService } from './hunt.service';
import { HuntDto } from './interfaces/hunt.dto';
import { CreateHuntInput, HuntFilterInput, UpdateHuntInput } from './interfaces/hunt.input';

@Controller('hunts')
export class HuntController extends RecordController({
    dto: HuntDto,
    createInput: CreateHuntInput,
    updateInput: UpdateHuntInput,
}) {
    constructor(private readonly huntService: HuntService) {
        super(huntService);
    }

    @Get()
    @ApiOkResponse({ type: [HuntDto] })
    listHunts(
        @CurrentUser() user: AuthenticatedUser,
        @Query() filter: HuntFilterInput
    ): Promise<HuntDto[]> {
        return this.huntService.listHunts(user.id, filter);
    }
}
