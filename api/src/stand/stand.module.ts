import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { ClaimEntity } from '../claim/interfaces/claim.entity';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { HuntEntity } from '../hunt/interfaces/hunt.entity';
import { WriteModule } from '../write/write.module';
import { StandEntity } from './interfaces/stand.entity';
import { StandController } from './stand.controller';
import { StandService } from './stand.service';

@Module({
    imports: [
        TypeOrmModule.forFeature([StandEntity, HuntEntity, ClaimEntity]),
        AccessModule,
        EntitlementModule,
        WriteModule,
    ],
    controllers: [StandController],
    providers: [StandService],
    exports: [StandService],
})
export class StandModule {}
