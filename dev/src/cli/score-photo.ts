import path from 'node:path';

import { scorePhotoFile } from '../antler/score-file';

async function main(): Promise<void> {
    const files = process.argv.slice(2);
    if (files.length === 0) {
        throw new Error('Usage: npm run -s score-photo -- FILE...');
    }
    // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
    const workingDirectory = process.env.INIT_CWD ?? process.cwd();
    for (const file of files) {
        const result = await scorePhotoFile(path.resolve(workingDirectory, file));
        console.log(JSON.stringify({ file, ...result }));
        if ('error' in result) {
            process.exitCode = 1;
        }
    }
}

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
