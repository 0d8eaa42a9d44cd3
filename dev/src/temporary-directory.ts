import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Creates an empty directory, which `close` deletes with its contents. */
export async function createTemporaryDirectory(purpose: string) {
    const path = await mkdtemp(join(tmpdir(), `leeside-${purpose}-`));
    return { path, close: () => rm(path, { recursive: true, force: true }) };
}
