import { Module } from '@nestjs/common';
import { BuckYearModule } from '../buck-year/buck-year.module';
import { BuckModule } from '../buck/buck.module';
import { ClaimModule } from '../claim/claim.module';
import { FeatureModule } from '../feature/feature.module';
import { HuntModule } from '../hunt/hunt.module';
import { MembershipModule } from '../membership/membership.module';
import { PhotoModule } from '../photo/photo.module';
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
        ClaimModule,
        FeatureModule,
        RunModule,
        BuckModule,
        BuckYearModule,
        PhotoModule,
    ],
    controllers: [SyncController],
    providers: [SyncService],
})
export class SyncModule {}
