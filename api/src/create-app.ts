import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type AppOptions } from './app.module';
import { AUTH_SETTINGS_SCHEMA } from './auth/auth.settings';
import { ErrorFilter } from './http/error.filter';
import { HTTP_SETTINGS_SCHEMA } from './http/http.settings';
import { InputPipe } from './http/input.pipe';
import { useJsonBody } from './http/json-body';
import { MAIL_SETTINGS_SCHEMA } from './mail/mail.settings';
import { parseSettings } from './settings/read-settings';

const CORS_MAX_AGE_SECONDS = 7200;

/** Keeps stand locations and tokens out of HTTP caches. A cacheable route sets its own header. */
const disableCaching: RequestHandler = (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
};

function serveOpenApi(app: NestExpressApplication): void {
    const config = new DocumentBuilder()
        .setTitle('Leeside API')
        .addBearerAuth()
        .addSecurityRequirements('bearer')
        .build();
    SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, config), {
        jsonDocumentUrl: 'openapi.json',
        raw: ['json'],
    });
}

/** Validates the settings, migrates the database and builds the API. The caller calls `listen`. */
export async function createApp(options: AppOptions): Promise<NestExpressApplication> {
    const settings = parseSettings(options.environment, HTTP_SETTINGS_SCHEMA);
    // Nest builds modules concurrently, so it would start migrating before it refused these.
    parseSettings(options.environment, AUTH_SETTINGS_SCHEMA);
    parseSettings(options.environment, MAIL_SETTINGS_SCHEMA);

    const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
        // A start-up error is thrown to the caller, which reports it.
        abortOnError: false,
        logger: false,
        bodyParser: false,
    });
    app.useLogger(app.get(Logger));
    app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
    app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
    app.enableCors({
        origin: settings.CORS_ORIGINS.split(',').map((origin) => origin.trim()),
        exposedHeaders: ['ETag', 'Retry-After'],
        maxAge: CORS_MAX_AGE_SECONDS,
    });
    app.use(compression(), disableCaching);
    useJsonBody(app);
    app.useGlobalPipes(new InputPipe());
    app.useGlobalFilters(new ErrorFilter());
    serveOpenApi(app);
    return app;
}
