import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { RecordController } from '../record/record.controller';
import { PropertyDto } from './interfaces/property.dto';
import { CreatePropertyInput, UpdatePropertyInput } from './interfaces/property.input';
import { PropertyService } from './property.service';

@Controller('properties')
export class PropertyController extends RecordController({
    dto: PropertyDto,
    createInput: CreatePropertyInput,
    updateInput: UpdatePropertyInput,
}) {
    constructor(private readonly propertyService: PropertyService) {
        super(propertyService);
    }

    @Get()
    @ApiOkResponse({ type: [PropertyDto] })
    listProperties(@CurrentUser() user: AuthenticatedUser): Promise<PropertyDto[]> {
        return this.propertyService.listProperties(user.id);
    }
}
