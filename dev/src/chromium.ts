import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first because it needs far less CPU than the full browser. */
const EXECUTABLE_NAMES = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    'chrome.exe',
];

/** Turns WebGL draw calls into no-ops, which a machine with no GPU would run in software. */
export const SKIP_GL_DRAWING_FLAG = '--disable-gl-drawing-for-tests';

export function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name))
    );
    const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return executablePath;
}
