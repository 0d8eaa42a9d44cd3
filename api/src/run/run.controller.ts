import { Body, Controller, Get, Post, Query, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiCreatedResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { IdParam } from '../http/id-param';
import { CurrentWrite, type WriteContext } from '../write/write-context';
import { RunCellDto } from './interfaces/run-cell.dto';
import { RunDto } from './interfaces/run.dto';
import { ListCellsInput, StartRunInput } from './interfaces/run.input';
import { RunCellService } from './run-cell.service';
import { RunService } from './run.service';

const BINARY_MEDIA_TYPE = 'application/octet-stream';

@Controller()
export class RunController {
    constructor(
        private readonly runService: RunService,
        private readonly runCellService: RunCellService
    ) {}

    @Post('properties/:id/runs')
    @ApiBody({ type: StartRunInput, required: false })
    @ApiCreatedResponse({ type: RunDto })
    startRun(
        @CurrentWrite() context: WriteContext,
        @IdParam() propertyId: string,
        @Body() input?: StartRunInput
    ): Promise<RunDto> {
        return this.runService.startRun(context, propertyId, input?.id);
    }

    @Get('runs/:id')
    @ApiOkResponse({ type: RunDto })
    getRun(@CurrentUser() user: AuthenticatedUser, @IdParam() id: string): Promise<RunDto> {
        return this.runService.getRun(user.id, id);
    }

    @Get('runs/:id/cells')
    @ApiOkResponse({ type: [RunCellDto] })
    listCells(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() id: string,
        @Query() input: ListCellsInput
    ): Promise<RunCellDto[]> {
        return this.runCellService.listCells(user.id, id, input);
    }

    @Get('runs/:id/terrain')
    @ApiProduces(BINARY_MEDIA_TYPE)
    @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
    async getTerrain(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() id: string
    ): Promise<StreamableFile> {
        const run = await this.runService.getRun(user.id, id);
        const bytes = await this.runService.getTerrainBytes(run);
        return new StreamableFile(bytes, { type: BINARY_MEDIA_TYPE });
    }
}
