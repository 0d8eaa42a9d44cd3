/** Runs the whole product against loopback stand-ins, with a test login and a sample farm. */
import { SAMPLE_LOGIN, SAMPLE_MEMBER_LOGIN } from '../sample/sample-farm';
import { seedSampleData } from '../sample/seed';
import { checkPorts, loadConfiguredSites } from '../stack/preflight';
import { startProduct } from '../stack/product';
import { readDevSettings } from '../stack/settings';
import { Supervisor } from '../stack/supervisor';
import { printMailMessage, startStandIns } from '../stand-ins';

const supervisor = new Supervisor();

void supervisor.runUntilStopped(async () => {
    const settings = readDevSettings('sample');
    await checkPorts(settings, ['PORT', 'STAND_IN_PORT', 'APP_PORT']);
    const sites = await loadConfiguredSites(settings);
    const standIns = await startStandIns({
        port: settings.ports.STAND_IN_PORT,
        tileHost: settings.host,
        sites,
        onMail: printMailMessage,
    });
    supervisor.resources.add(standIns);
    const { apiUrl, appUrl } = await startProduct(supervisor, settings, standIns.environment);

    // A changed password or a spent run limit on the test login must not prevent development.
    await seedSampleData(apiUrl, supervisor.signal).catch((error: Error) => {
        supervisor.signal.throwIfAborted();
        console.warn(`The sample data is incomplete. ${error.message}`);
    });

    const siteNote = sites.length > 0 ? `, with real ground from ${settings.sitesDirectory}` : '';
    console.log(`
Leeside is ready. Press Ctrl-C to stop.

  App       ${appUrl}
  E-mail    ${SAMPLE_LOGIN.email} (owner) or ${SAMPLE_MEMBER_LOGIN.email} (member)
  Password  ${SAMPLE_LOGIN.password}

  API       ${apiUrl} (reference at /docs)
  Data      Generated weather, ground and maps${siteNote}
  Mail      Printed here
`);
});
