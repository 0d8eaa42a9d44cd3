/** The API's development entry point. Its parent process supplies the settings. */
import { createApp } from '@leeside/api/create-app';
import { exitOnStartupError } from '@leeside/api/settings/exit-on-startup-error';
import { createStoreRouter } from '../billing/store-router';
import { StoreStandIn } from '../billing/store-stand-in';
import { LOOPBACK_HOST } from '../network';

async function startApi(): Promise<void> {
    const store = new StoreStandIn(process.env.STORE_STAND_IN_FILE);
    const app = await createApp({ environment: process.env, receiptVerifier: store });
    // On the API's own port, any phone or browser that reaches the API also reaches the store.
    app.use('/store-stand-in', createStoreRouter(store));
    app.enableShutdownHooks();
    await app.listen(Number(process.env.PORT), process.env.HOST ?? LOOPBACK_HOST);
}

startApi().catch(exitOnStartupError);
