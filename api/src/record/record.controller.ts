import { Body, Delete, Get, HttpCode, HttpStatus, Post, Put, type Type } from '@nestjs/common';
import { ApiBody, ApiCreatedResponse, ApiHeader, ApiOkResponse } from '@nestjs/swagger';
import type { VersionedRecord } from '@leeside/core/model';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { IdParam } from '../http/id-param';
import { InputPipe } from '../http/input.pipe';
import { CurrentWrite, type WriteContext } from '../write/write-context';
import type { RecordEntity } from './interfaces/record.entity';
import type { CreateInput, UpdateInput } from './interfaces/record.input';
import type { RecordService } from './record.service';

interface RecordTypes<Fields, Dto> {
    dto: Type<Dto>;
    createInput: Type<CreateInput<Fields>>;
    updateInput: Type<UpdateInput<NoInfer<Fields>>>;
}

type RecordOperations<Fields extends object, Dto extends VersionedRecord> = Pick<
    RecordService<RecordEntity, Fields, Dto>,
    'createRecord' | 'getRecord' | 'updateRecord' | 'deleteRecord'
>;

const IDEMPOTENCY_HEADER = { name: 'Idempotency-Key', required: false };

/** Returns a base class with the routes of every collection. A subclass adds its list route. */
export function RecordController<Fields extends object, Dto extends VersionedRecord>({
    dto,
    createInput,
    updateInput,
}: RecordTypes<Fields, Dto>) {
    abstract class BaseRecordController {
        constructor(readonly recordService: RecordOperations<Fields, Dto>) {}

        @Post()
        @ApiHeader(IDEMPOTENCY_HEADER)
        @ApiBody({ type: createInput })
        @ApiCreatedResponse({ type: dto })
        createRecord(
            @CurrentWrite() context: WriteContext,
            @Body(new InputPipe(createInput)) input: CreateInput<Fields>
        ): Promise<Dto> {
            return this.recordService.createRecord(context, input);
        }

        @Get(':id')
        @ApiOkResponse({ type: dto })
        getRecord(@CurrentUser() user: AuthenticatedUser, @IdParam() id: string): Promise<Dto> {
            return this.recordService.getRecord(user.id, id);
        }

        @Put(':id')
        @ApiHeader(IDEMPOTENCY_HEADER)
        @ApiBody({ type: updateInput })
        @ApiOkResponse({ type: dto })
        updateRecord(
            @CurrentWrite() context: WriteContext,
            @IdParam() id: string,
            @Body(new InputPipe(updateInput)) input: UpdateInput<Fields>
        ): Promise<Dto> {
            return this.recordService.updateRecord(context, id, input);
        }

        @Delete(':id')
        @HttpCode(HttpStatus.NO_CONTENT)
        @ApiHeader(IDEMPOTENCY_HEADER)
        deleteRecord(@CurrentWrite() context: WriteContext, @IdParam() id: string): Promise<void> {
            return this.recordService.deleteRecord(context, id);
        }
    }
    return BaseRecordController;
}
