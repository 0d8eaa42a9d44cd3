import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { RecordController } from '../record/record.controller';
import { BuckService } from './buck.service';
import { BuckDto } from './interfaces/buck.dto';
import { CreateBuckInput, UpdateBuckInput } from './interfaces/buck.input';

@Controller('bucks')
export class BuckController extends RecordController({
    dto: BuckDto,
    createInput: CreateBuckInput,
    updateInput: UpdateBuckInput,
}) {
    constructor(private readonly buckService: BuckService) {
        super(buckService);
    }

    @Get()
    @ApiOkResponse({ type: [BuckDto] })
    listBucks(@CurrentUser() user: AuthenticatedUser): Promise<BuckDto[]> {
        return this.buckService.listBucks(user.id);
    }
}
