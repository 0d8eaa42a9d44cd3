import { ApiProperty } from '@nestjs/swagger';
import {
    type Feature,
    FEATURE_KINDS,
    type FeatureKind,
    type LineString,
    type Polygon,
} from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { FeatureEntity } from './feature.entity';

export class FeatureDto extends RecordDto implements Feature {
    @ApiProperty() propertyId: string;
    @ApiProperty({ type: String, nullable: true }) userId: string | null;
    @ApiProperty({ enum: FEATURE_KINDS }) kind: FeatureKind;
    @ApiProperty() name: string;
    @ApiProperty({ type: Object }) geometry: LineString | Polygon;

    constructor(feature: FeatureEntity) {
        super(feature);
        this.propertyId = feature.propertyId;
        this.userId = feature.userId;
        this.kind = feature.kind;
        this.name = feature.name;
        this.geometry = feature.geometry;
    }
}
