import { ApiProperty } from '@nestjs/swagger';
import type { HuntLog, WeatherHour } from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { HuntEntity } from './hunt.entity';

export class HuntDto extends RecordDto implements HuntLog {
    @ApiProperty() standId: string;
    @ApiProperty() userId: string;
    @ApiProperty() start: string;
    @ApiProperty() end: string;
    @ApiProperty() deerSeen: number;
    @ApiProperty({ type: String, nullable: true }) notes: string | null;
    @ApiProperty({ type: Object, nullable: true }) forecast: WeatherHour | null;
    @ApiProperty({ type: Number, nullable: true }) predictedScore: number | null;

    constructor(hunt: HuntEntity) {
        super(hunt);
        this.standId = hunt.standId;
        this.userId = hunt.userId;
        this.start = hunt.start.toISOString();
        this.end = hunt.end.toISOString();
        this.deerSeen = hunt.deerSeen;
        this.notes = hunt.notes;
        this.forecast = hunt.forecast;
        this.predictedScore = hunt.predictedScore;
    }
}
