import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { DatabaseModule } from './database/database.module';
import type { ReceiptVerifier } from './entitlement/receipt-verifier';
import { HealthModule } from './health/health.module';
import { LoggingModule } from './logging/logging.module';
import { PropertyModule } from './property/property.module';
import { type Environment, SettingsModule } from './settings/settings.module';

export interface AppOptions {
    environment: Environment;
    /** Without one, every receipt is refused. */
    receiptVerifier?: ReceiptVerifier;
}

@Module({})
export class AppModule {
    static register({ environment }: AppOptions): DynamicModule {
        return {
            module: AppModule,
            imports: [
                SettingsModule.register(environment),
                LoggingModule,
                DatabaseModule,
                HealthModule,
                AuthModule,
                PropertyModule,
            ],
        };
    }
}
