import type { IncomingMessage, ServerResponse } from 'node:http';
import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import Joi from 'joi';
import { LoggerModule } from 'nestjs-pino';
import type { SerializedError, SerializedRequest, SerializedResponse } from 'pino';
import type { Options } from 'pino-http';
import { readSettings } from '../settings/read-settings';

const LOGGING_SETTINGS_SCHEMA = Joi.object<{ LOG_LEVEL: string }>({
    LOG_LEVEL: Joi.string()
        .valid('trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent')
        .default('info'),
});

/** Logs the route pattern instead of the URL, because a tile's URL is a location. */
function describeRequest(request: IncomingMessage, response: ServerResponse): string {
    const { route } = request as { route?: { path: string } };
    return `${request.method} ${route?.path ?? '(no route)'} ${response.statusCode}`;
}

/** The serializers are allowlists: headers, bodies and a failed query's parameters are secret. */
export const HTTP_LOG_OPTIONS: Options = {
    customSuccessMessage: describeRequest,
    customErrorMessage: describeRequest,
    serializers: {
        req: ({ id, method }: SerializedRequest) => ({ id, method }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: ({ type, message, stack }: SerializedError) => ({ type, message, stack }),
    },
};

@Module({
    imports: [
        LoggerModule.forRootAsync({
            inject: [ConfigService],
            useFactory: (config: ConfigService) => ({
                forRoutes: ['{*path}'],
                pinoHttp: {
                    ...HTTP_LOG_OPTIONS,
                    level: readSettings(config, LOGGING_SETTINGS_SCHEMA).LOG_LEVEL,
                },
            }),
        }),
    ],
})
export class LoggingModule {}
