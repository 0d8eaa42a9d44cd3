/** The API's development entry point. Its parent process supplies the settings. */
import { createApp } from '@leeside/api/create-app';
import { exitOnStartupError } from '@leeside/api/settings/exit-on-startup-error';
import { LOOPBACK_HOST } from '../network';

async function startApi(): Promise<void> {
    const app = await createApp({ environment: process.env });
    app.enableShutdownHooks();
    await app.listen(Number(process.env.PORT), process.env.HOST ?? LOOPBACK_HOST);
}

startApi().catch(exitOnStartupError);
