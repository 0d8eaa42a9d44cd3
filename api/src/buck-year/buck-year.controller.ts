import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { RecordController } from '../record/record.controller';
import { BuckYearService } from './buck-year.service';
import { BuckYearDto } from './interfaces/buck-year.dto';
import {
    BuckFilterInput,
    CreateBuckYearInput,
    UpdateBuckYearInput,
} from './interfaces/buck-year.input';

@Controller('buck-years')
export class BuckYearController extends RecordController({
    dto: BuckYearDto,
    createInput: CreateBuckYearInput,
    updateInput: UpdateBuckYearInput,
}) {
    constructor(private readonly buckYearService: BuckYearService) {
        super(buckYearService);
    }

    @Get()
    @ApiOkResponse({ type: [BuckYearDto] })
    listBuckYears(
        @CurrentUser() user: AuthenticatedUser,
        @Query() filter: BuckFilterInput
    ): Promise<BuckYearDto[]> {
        return this.buckYearService.listBuckYears(user.id, filter.buckId);
    }
}
