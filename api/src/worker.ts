import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { Logger } from 'nestjs-pino';
import { DatabaseModule } from './database/database.module';
import { LoggingModule } from './logging/logging.module';
import { RunProcessingModule } from './run/processing/processing.module';
import { exitOnStartupError } from './settings/exit-on-startup-error';
import { SettingsModule } from './settings/settings.module';

@Module({
    imports: [
        SettingsModule.register(process.env),
        LoggingModule,
        DatabaseModule,
        RunProcessingModule,
    ],
})
class WorkerModule {}

/** Starts a process that executes scouting runs and serves no requests. */
async function startWorker(): Promise<void> {
    const context = await NestFactory.createApplicationContext(WorkerModule, {
        abortOnError: false,
        logger: false,
    });
    const logger = context.get(Logger);
    context.useLogger(logger);
    context.enableShutdownHooks([], { useProcessExit: true });
    logger.log('Worker started.');
}

startWorker().catch(exitOnStartupError);
