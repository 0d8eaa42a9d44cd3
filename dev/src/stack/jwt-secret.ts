import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../paths';

export function createJwtSecret(): string {
    return randomBytes(32).toString('hex');
}

/** Returns this checkout's secret, which is kept on disk so that sign-ins survive a restart. */
export function loadJwtSecret(): string {
    const filePath = path.join(DATA_DIRECTORY, 'jwt-secret');
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    if (!existsSync(filePath)) writeFileSync(filePath, createJwtSecret(), { mode: 0o600 });
    return readFileSync(filePath, 'utf8');
}
