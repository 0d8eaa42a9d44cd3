import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { runTransaction } from '../database/transaction';
import { PhotoFileService } from '../photo-file/photo-file.service';
import { UserDto } from './interfaces/user.dto';
import { UserService } from './user.service';

@Controller('account')
export class AccountController {
    constructor(
        private readonly dataSource: DataSource,
        private readonly userService: UserService,
        private readonly photoFileService: PhotoFileService
    ) {}

    @Get()
    @ApiOkResponse({ type: UserDto })
    getAccount(@CurrentUser() user: AuthenticatedUser): Promise<UserDto> {
        return this.userService.getUser(this.dataSource.manager, user.id);
    }

    @Delete()
    @HttpCode(HttpStatus.NO_CONTENT)
    async deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<void> {
        await runTransaction(this.dataSource, (manager) =>
            this.userService.deleteUser(manager, user.id)
        );
        await this.photoFileService.deleteDueFiles();
    }
}
