/** Serves the product for browser tests, on free ports and a database that is dropped at exit. */
import { startExportedProduct } from '../stack/exported-product';
import { Supervisor } from '../stack/supervisor';

const supervisor = new Supervisor();

void supervisor.runUntilStopped(async () => {
    const { app, api, standIns } = await startExportedProduct(supervisor, { isMinified: false });

    // playwright.config.ts reads the addresses from this line.
    console.log(`Test server ready: app=${app} api=${api} stand-ins=${standIns}`);
});
