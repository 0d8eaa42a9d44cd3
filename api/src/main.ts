import { ConfigService } from '@nestjs/config';
import { createApp } from './create-app';
import { HTTP_SETTINGS_SCHEMA } from './http/http.settings';
import { exitOnStartupError } from './settings/exit-on-startup-error';
import { readSettings } from './settings/read-settings';

async function startApi(): Promise<void> {
    const app = await createApp({ environment: process.env });
    const { PORT, HOST } = readSettings(app.get(ConfigService), HTTP_SETTINGS_SCHEMA);
    app.enableShutdownHooks();
    await app.listen(PORT, HOST);
}

startApi().catch(exitOnStartupError);
