import { parseScoutOptions } from '../scout/options';
import { scoutSite } from '../scout/scout';

async function main(): Promise<void> {
    // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
    const options = parseScoutOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
    const cellCount = await scoutSite(options);
    console.log(`Wrote ${cellCount} cells to ${options.outputDirectory}`);
}

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
