import { ApiProperty } from '@nestjs/swagger';
import type { AuthResponse } from '@leeside/core/model';
import { UserDto } from '../../user/interfaces/user.dto';

export class AuthDto implements AuthResponse {
    @ApiProperty() token!: string;
    @ApiProperty() user!: UserDto;
}
