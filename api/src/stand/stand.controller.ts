import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { PropertyFilterInput } from '../record/interfaces/record.input';
import { RecordController } from '../record/record.controller';
import { StandDto } from './interfaces/stand.dto';
import { CreateStandInput, UpdateStandInput } from './interfaces/stand.input';
import { StandService } from './stand.service';

@Controller('stands')
export class StandController extends RecordController({
    dto: StandDto,
    createInput: CreateStandInput,
    updateInput: UpdateStandInput,
}) {
    constructor(private readonly standService: StandService) {
        super(standService);
    }

    @Get()
    @ApiOkResponse({ type: [StandDto] })
    listStands(
        @CurrentUser() user: AuthenticatedUser,
        @Query() filter: PropertyFilterInput
    ): Promise<StandDto[]> {
        return this.standService.listUnarchivedStands(user.id, filter.propertyId);
    }
}
