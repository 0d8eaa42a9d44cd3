import { ApiProperty } from '@nestjs/swagger';
import {
    COMPASS_POINTS,
    type CompassPoint,
    type Stand,
    STAND_TYPES,
    type StandType,
} from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { StandEntity } from './stand.entity';

export class StandDto extends RecordDto implements Stand {
    @ApiProperty() propertyId: string;
    @ApiProperty() name: string;
    @ApiProperty() lat: number;
    @ApiProperty() lon: number;
    @ApiProperty({ enum: STAND_TYPES }) type: StandType;
    @ApiProperty({ enum: COMPASS_POINTS, isArray: true }) goodWinds: CompassPoint[];
    @ApiProperty({ type: String, nullable: true }) archivedAt: string | null;

    constructor(stand: StandEntity) {
        super(stand);
        this.propertyId = stand.propertyId;
        this.name = stand.name;
        this.lat = stand.lat;
        this.lon = stand.lon;
        this.type = stand.type;
        this.goodWinds = stand.goodWinds;
        this.archivedAt = stand.archivedAt?.toISOString() ?? null;
    }
}
