import { Module } from '@nestjs/common';
import { FeatureModule } from '../feature/feature.module';
import { HuntModule } from '../hunt/hunt.module';
import { MembershipModule } from '../membership/membership.module';
import { PropertyModule } from '../property/property.module';
import { RunModule } from '../run/run.module';
import { StandModule } from '../stand/stand.module';
import { UserModule } from '../user/user.module';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
    imports: [
        UserModule,
        PropertyModule,
        MembershipModule,
        StandModule,
        HuntModule,
        FeatureModule,
        RunModule,
    ],
    controllers: [SyncController],
    providers: [SyncService],
})
export class SyncModule {}
