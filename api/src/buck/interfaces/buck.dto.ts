import { ApiProperty } from '@nestjs/swagger';
import { type Buck, BUCK_SOURCES, type BuckSource } from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { BuckEntity } from './buck.entity';

export class BuckDto extends RecordDto implements Buck {
    @ApiProperty() userId: string;
    @ApiProperty() name: string;
    @ApiProperty({ enum: BUCK_SOURCES }) source: BuckSource;

    constructor(buck: BuckEntity) {
        super(buck);
        this.userId = buck.userId;
        this.name = buck.name;
        this.source = buck.source;
    }
}
