import { ApiProperty } from '@nestjs/swagger';

/** A style in the MapLibre style specification. */
export class MapStyleDto {
    @ApiProperty() version!: number;
    @ApiProperty({ type: Object }) sources!: Record<string, object>;
    @ApiProperty({ type: [Object] }) layers!: object[];
}
