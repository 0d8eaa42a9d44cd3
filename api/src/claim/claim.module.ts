import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { StandModule } from '../stand/stand.module';
import { WriteModule } from '../write/write.module';
import { ClaimController } from './claim.controller';
import { ClaimService } from './claim.service';
import { ClaimEntity } from './interfaces/claim.entity';

@Module({
    imports: [TypeOrmModule.forFeature([ClaimEntity]), AccessModule, StandModule, WriteModule],
    controllers: [ClaimController],
    providers: [ClaimService],
    exports: [ClaimService],
})
export class ClaimModule {}
