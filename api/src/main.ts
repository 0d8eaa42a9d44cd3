import { ConfigService } from '@nestjs/config';
import { createApp } from './create-app';
import { HTTP_SETTINGS_SCHEMA } from './http/http.settings';
import { exitOnStartupError } from './settings/exit-on-startup-error';
import { readSettings } from './settings/read-settings';

async function startApi(): Promise<void> {
    const app = await createApp({ environment: process.env });
    const { PORT, HOST } = readSettings(app.get(ConfigService), HTTP_SETTINGS_SCHEMA);
    // Exiting flushes the log and gives status 0. By default, Nest raises the signal again.
    app.enableShutdownHooks([], { useProcessExit: true });
    await app.listen(PORT, HOST);
}

startApi().catch(exitOnStartupError);
