import { MODEL_IDS, type ModelId } from '@leeside/core/terrain';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsIn, IsInt, Max, Min } from 'class-validator';
import { IdField } from '../../http/field.decorators';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

export class StartRunInput {
    @IdField('run', { isOptional: true })
    id?: string;
}

export class ListCellsInput {
    @ApiProperty({ enum: MODEL_IDS })
    @IsIn(MODEL_IDS, { message: `Choose a model: ${MODEL_IDS.join(', ')}.` })
    model!: ModelId;

    @ApiPropertyOptional({ type: Number, default: 0 })
    @Type(() => Number)
    @Min(0)
    @IsInt()
    offset = 0;

    @ApiPropertyOptional({ type: Number, default: DEFAULT_PAGE_SIZE, maximum: MAX_PAGE_SIZE })
    @Type(() => Number)
    @Min(1)
    @Max(MAX_PAGE_SIZE)
    @IsInt()
    limit = DEFAULT_PAGE_SIZE;
}
