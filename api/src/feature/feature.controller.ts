import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { PropertyFilterInput } from '../record/interfaces/record.input';
import { RecordController } from '../record/record.controller';
import { FeatureService } from './feature.service';
import { FeatureDto } from './interfaces/feature.dto';
import { CreateFeatureInput, UpdateFeatureInput } from './interfaces/feature.input';

@Controller('features')
export class FeatureController extends RecordController({
    dto: FeatureDto,
    createInput: CreateFeatureInput,
    updateInput: UpdateFeatureInput,
}) {
    constructor(private readonly featureService: FeatureService) {
        super(featureService);
    }

    @Get()
    @ApiOkResponse({ type: [FeatureDto] })
    listFeatures(
        @CurrentUser() user: AuthenticatedUser,
        @Query() filter: PropertyFilterInput
    ): Promise<FeatureDto[]> {
        return this.featureService.listFeatures(user.id, filter.propertyId);
    }
}
