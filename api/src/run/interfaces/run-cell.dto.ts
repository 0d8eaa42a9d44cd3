import { ApiProperty } from '@nestjs/swagger';

class CellFactorDto {
    @ApiProperty() name!: string;
    @ApiProperty() value!: number;
    @ApiProperty() weight!: number;
}

export class RunCellDto {
    @ApiProperty() row!: number;
    @ApiProperty() col!: number;
    @ApiProperty() lat!: number;
    @ApiProperty() lon!: number;
    @ApiProperty() elevM!: number;
    @ApiProperty() slopeDeg!: number;
    @ApiProperty() aspectDeg!: number;
    @ApiProperty() coverPct!: number;
    @ApiProperty() score!: number;
    @ApiProperty({ type: [CellFactorDto] }) factors!: CellFactorDto[];
}
