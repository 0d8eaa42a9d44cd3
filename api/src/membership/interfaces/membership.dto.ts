import { ApiProperty } from '@nestjs/swagger';
import type { Membership, Role } from '@leeside/core/model';
import type { MembershipEntity } from './membership.entity';

export type NamedMembership = MembershipEntity & { displayName: string };

export class MembershipDto implements Membership {
    @ApiProperty() propertyId: string;
    @ApiProperty() userId: string;
    @ApiProperty() displayName: string;
    @ApiProperty({ enum: ['owner', 'member'] }) role: Role;
    @ApiProperty() joinedAt: string;

    constructor(membership: NamedMembership) {
        this.propertyId = membership.propertyId;
        this.userId = membership.userId;
        this.displayName = membership.displayName;
        this.role = membership.role;
        this.joinedAt = membership.joinedAt.toISOString();
    }
}
