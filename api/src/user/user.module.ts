import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { PhotoFileModule } from '../photo-file/photo-file.module';
import { AccountController } from './account.controller';
import { UserEntity } from './interfaces/user.entity';
import { UserService } from './user.service';

@Module({
    imports: [TypeOrmModule.forFeature([UserEntity]), EntitlementModule, PhotoFileModule],
    controllers: [AccountController],
    providers: [UserService],
    exports: [UserService],
})
export class UserModule {}
