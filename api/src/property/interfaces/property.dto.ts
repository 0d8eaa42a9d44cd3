import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { hasPermission } from '@leeside/core/access';
import type { Polygon, Property, Role } from '@leeside/core/model';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { PropertyEntity } from './property.entity';

export class PropertyDto extends RecordDto implements Property {
    @ApiProperty() ownerId: string;
    @ApiProperty() name: string;
    @ApiProperty() state: string;
    @ApiProperty({ type: Object }) boundary: Polygon;
    @ApiProperty() acres: number;
    @ApiProperty() timeZone: string;
    @ApiProperty({ type: String, nullable: true }) rutRegion: string | null;
    @ApiProperty({ type: String, nullable: true }) rutPeakDate: string | null;
    @ApiProperty() minutesBeforeSunrise: number;
    @ApiProperty() minutesAfterSunset: number;
    @ApiProperty({ enum: ['owner', 'member'] }) role: Role;
    @ApiPropertyOptional() inviteCode?: string;
    @ApiProperty() createdAt: string;
    @ApiProperty() updatedAt: string;

    constructor(property: PropertyEntity, role: Role) {
        super(property);
        this.ownerId = property.ownerId;
        this.name = property.name;
        this.state = property.state;
        this.boundary = property.boundary;
        this.acres = property.acres;
        this.timeZone = property.timeZone;
        this.rutRegion = property.rutRegion;
        this.rutPeakDate = property.rutPeakDate;
        this.minutesBeforeSunrise = property.minutesBeforeSunrise;
        this.minutesAfterSunset = property.minutesAfterSunset;
        this.role = role;
        if (hasPermission(role, 'manage')) this.inviteCode = property.inviteCode;
        this.createdAt = property.createdAt.toISOString();
        this.updatedAt = property.updatedAt.toISOString();
    }
}
