import { ApiProperty } from '@nestjs/swagger';
import type { Claim } from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { ClaimEntity } from './claim.entity';

export class ClaimDto extends RecordDto implements Claim {
    @ApiProperty() standId: string;
    @ApiProperty() userId: string;
    @ApiProperty() start: string;
    @ApiProperty() end: string;

    constructor(claim: ClaimEntity) {
        super(claim);
        this.standId = claim.standId;
        this.userId = claim.userId;
        this.start = claim.start.toISOString();
        this.end = claim.end.toISOString();
    }
}
