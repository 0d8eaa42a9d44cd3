import { CALLER_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';
import { parseScoutOptions } from '../scout/options';
import { scoutSite } from '../scout/scout';

async function main(): Promise<void> {
    const options = parseScoutOptions(process.argv.slice(2), CALLER_DIRECTORY);
    const cellCount = await scoutSite(options);
    console.log(`Wrote ${cellCount} cells to ${options.outputDirectory}`);
}

runCommand(main);
