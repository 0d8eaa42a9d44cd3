import { ApiProperty } from '@nestjs/swagger';
import type { User } from '@leeside/core/model';
import type { UserEntity } from './user.entity';

export class UserDto implements User {
    @ApiProperty() id: string;
    @ApiProperty() email: string;
    @ApiProperty() displayName: string;
    @ApiProperty() createdAt: string;
    @ApiProperty() isPro: boolean;
    @ApiProperty({ type: String, nullable: true }) proExpiresAt: string | null;

    constructor(user: UserEntity, proExpiresAt: Date | null) {
        this.id = user.id;
        this.email = user.email;
        this.displayName = user.displayName;
        this.createdAt = user.createdAt.toISOString();
        this.isPro = proExpiresAt !== null;
        this.proExpiresAt = proExpiresAt?.toISOString() ?? null;
    }
}
