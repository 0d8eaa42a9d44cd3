import { ApiProperty } from '@nestjs/swagger';
import type { BuckYear, RackMeasurements } from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { BuckYearEntity } from './buck-year.entity';

export class BuckYearDto extends RecordDto implements BuckYear {
    @ApiProperty() buckId: string;
    @ApiProperty() year: number;
    @ApiProperty({ type: [String] }) photoPaths: string[];
    @ApiProperty({ type: Number, nullable: true }) estScore: number | null;
    @ApiProperty({ type: Number, nullable: true }) estLow: number | null;
    @ApiProperty({ type: Number, nullable: true }) estHigh: number | null;
    @ApiProperty({ type: Number, nullable: true }) confidence: number | null;
    @ApiProperty({ type: Object, nullable: true }) measurements: RackMeasurements | null;

    constructor(buckYear: BuckYearEntity, photoPaths: string[]) {
        super(buckYear);
        this.buckId = buckYear.buckId;
        this.year = buckYear.year;
        this.photoPaths = photoPaths;
        this.estScore = buckYear.estScore;
        this.estLow = buckYear.estLow;
        this.estHigh = buckYear.estHigh;
        this.confidence = buckYear.confidence;
        this.measurements = buckYear.measurements;
    }
}
