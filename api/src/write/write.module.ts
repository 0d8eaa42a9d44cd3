import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UserEntity } from '../user/interfaces/user.entity';
import { IdempotencyKeyEntity } from './interfaces/idempotency-key.entity';
import { TombstoneEntity } from './interfaces/tombstone.entity';
import { WriteService } from './write.service';

@Module({
    imports: [TypeOrmModule.forFeature([IdempotencyKeyEntity, TombstoneEntity, UserEntity])],
    providers: [WriteService],
    exports: [WriteService],
})
export class WriteModule {}
