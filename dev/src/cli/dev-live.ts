/** Runs the whole product against the public weather, terrain and map services. */
import { getDatabaseName } from '../database';
import { checkPorts } from '../stack/preflight';
import { startProduct } from '../stack/product';
import { readDevSettings } from '../stack/settings';
import { Supervisor } from '../stack/supervisor';
import { printMailMessage, startMailServer } from '../stand-ins/mail-server';

const supervisor = new Supervisor();

void supervisor.runUntilStopped(async () => {
    const settings = readDevSettings('live');
    await checkPorts(settings, ['PORT', 'APP_PORT']);
    const mailServer = supervisor.resources.add(await startMailServer(printMailMessage));
    const { apiUrl, appUrl } = await startProduct(supervisor, settings, mailServer.environment);

    console.log(`
Leeside is ready. Create an account in the app. Press Ctrl-C to stop.

  App       ${appUrl}
  API       ${apiUrl} (reference at /docs)
  Data      The public services, stored in "${getDatabaseName(settings.databaseUrl)}"
  Mail      Printed here
`);
});
