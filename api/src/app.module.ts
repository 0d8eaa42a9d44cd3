import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { BuckYearModule } from './buck-year/buck-year.module';
import { BuckModule } from './buck/buck.module';
import { ClaimModule } from './claim/claim.module';
import { DatabaseModule } from './database/database.module';
import type { ReceiptVerifier } from './entitlement/receipt-verifier';
import { ReceiptModule } from './entitlement/receipt.module';
import { FeatureModule } from './feature/feature.module';
import { HealthModule } from './health/health.module';
import { ConnectionDrainer } from './http/connection-drainer';
import { HuntModule } from './hunt/hunt.module';
import { LoggingModule } from './logging/logging.module';
import { MapModule } from './map/map.module';
import { MembershipModule } from './membership/membership.module';
import { PhotoModule } from './photo/photo.module';
import { PropertyModule } from './property/property.module';
import { RecoveryModule } from './recovery/recovery.module';
import { RetentionModule } from './retention/retention.module';
import { RunModule } from './run/run.module';
import { RutModule } from './rut/rut.module';
import { type Environment, SettingsModule } from './settings/settings.module';
import { StandModule } from './stand/stand.module';
import { SyncModule } from './sync/sync.module';
import { WeatherModule } from './weather/weather.module';

export interface AppOptions {
    environment: Environment;
    /** Without one, every receipt is refused. */
    receiptVerifier?: ReceiptVerifier;
}

@Module({})
export class AppModule {
    static register({ environment, receiptVerifier }: AppOptions): DynamicModule {
        return {
            module: AppModule,
            imports: [
                SettingsModule.register(environment),
                LoggingModule,
                DatabaseModule,
                HealthModule,
                AuthModule,
                RecoveryModule,
                ReceiptModule.register(receiptVerifier),
                PropertyModule,
                WeatherModule,
                RunModule,
                RutModule,
                MapModule,
                MembershipModule,
                StandModule,
                HuntModule,
                ClaimModule,
                FeatureModule,
                BuckModule,
                BuckYearModule,
                PhotoModule,
                SyncModule,
                RetentionModule,
            ],
            // Nest destroys the root module first, so requests end before any service stops.
            providers: [ConnectionDrainer],
        };
    }
}
