import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';

export type Environment = Record<string, string | undefined>;

@Module({})
export class SettingsModule {
    /** Backs `ConfigService` with `environment` alone, so apps in one process share no settings. */
    static register(environment: Environment): DynamicModule {
        return {
            module: SettingsModule,
            imports: [
                ConfigModule.forRoot({
                    isGlobal: true,
                    ignoreEnvFile: true,
                    skipProcessEnv: true,
                    load: [() => ({ ...environment })],
                }),
            ],
        };
    }
}
