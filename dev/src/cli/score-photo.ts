import path from 'node:path';

import { scorePhotoFile } from '../antler/score-file';
import { CALLER_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';

async function main(): Promise<void> {
    const files = process.argv.slice(2);
    if (files.length === 0) {
        throw new Error('Usage: npm run -s score-photo -- FILE...');
    }
    for (const file of files) {
        const result = await scorePhotoFile(path.resolve(CALLER_DIRECTORY, file));
        console.log(JSON.stringify({ file, ...result }));
        if ('error' in result) {
            process.exitCode = 1;
        }
    }
}

runCommand(main);
