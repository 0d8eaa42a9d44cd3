import { Logger, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import Joi from 'joi';
import { DataSource, type DataSourceOptions, MigrationExecutor } from 'typeorm';
import { MIGRATIONS } from '../../migrations';
import { readSettings, SettingsError } from '../settings/read-settings';
import { runWithSchemaLock } from './schema-lock';

const CONNECTION_TIMEOUT_MS = 30_000;

const DATABASE_SETTINGS_SCHEMA = Joi.object<{ DATABASE_URL: string; DATABASE_POOL_SIZE: number }>({
    DATABASE_URL: Joi.string()
        .pattern(/^postgres(ql)?:\/\//)
        // Joi's own message would print the value, which can hold a password.
        .message('"DATABASE_URL" must start with postgres://')
        .required(),
    DATABASE_POOL_SIZE: Joi.number().integer().min(1).default(10),
});

function createOptions(config: ConfigService): TypeOrmModuleOptions {
    const settings = readSettings(config, DATABASE_SETTINGS_SCHEMA);
    return {
        type: 'postgres',
        url: settings.DATABASE_URL,
        poolSize: settings.DATABASE_POOL_SIZE,
        connectTimeoutMS: CONNECTION_TIMEOUT_MS,
        poolErrorHandler: (error: Error) => new Logger('Database').warn(error.message),
        installExtensions: false,
        autoLoadEntities: true,
        migrations: MIGRATIONS,
        retryAttempts: 3,
    };
}

/** A refused connection to a host name with several addresses has a code but no message. */
function throwConnectionFailure({ message, code }: NodeJS.ErrnoException): never {
    throw new SettingsError(`Cannot connect to "DATABASE_URL": ${message || code}`);
}

async function createDataSource(options: DataSourceOptions): Promise<DataSource> {
    const dataSource = await new DataSource(options).initialize().catch(throwConnectionFailure);
    try {
        await runWithSchemaLock(dataSource, ({ queryRunner }) =>
            new MigrationExecutor(dataSource, queryRunner).executePendingMigrations()
        );
        return dataSource;
    } catch (error) {
        await dataSource.destroy();
        throw error;
    }
}

@Module({
    imports: [
        TypeOrmModule.forRootAsync({
            inject: [ConfigService],
            useFactory: createOptions,
            dataSourceFactory: (options) => createDataSource(options!),
        }),
    ],
})
export class DatabaseModule {}
