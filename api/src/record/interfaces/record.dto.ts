import { ApiProperty } from '@nestjs/swagger';
import type { VersionedRecord } from '@leeside/core/model';

export abstract class RecordDto implements VersionedRecord {
    @ApiProperty({ format: 'uuid' }) id: string;
    @ApiProperty() version: number;

    protected constructor(record: VersionedRecord) {
        this.id = record.id;
        this.version = record.version;
    }
}
