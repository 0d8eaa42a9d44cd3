import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { PropertyFilterInput } from '../record/interfaces/record.input';
import { RecordController } from '../record/record.controller';
import { ClaimService } from './claim.service';
import { ClaimDto } from './interfaces/claim.dto';
import { CreateClaimInput, UpdateClaimInput } from './interfaces/claim.input';

@Controller('claims')
export class ClaimController extends RecordController({
    dto: ClaimDto,
    createInput: CreateClaimInput,
    updateInput: UpdateClaimInput,
}) {
    constructor(private readonly claimService: ClaimService) {
        super(claimService);
    }

    @Get()
    @ApiOkResponse({ type: [ClaimDto] })
    listClaims(
        @CurrentUser() user: AuthenticatedUser,
        @Query() filter: PropertyFilterInput
    ): Promise<ClaimDto[]> {
        return this.claimService.listClaims(user.id, filter.propertyId);
    }
}
