// Copies MapLibre's web worker into an Expo project's public directory, since Metro does not
// bundle it. Usage: node copy-map-worker.mjs PROJECT_DIRECTORY
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

const [projectDirectory] = process.argv.slice(2);
if (!projectDirectory) {
    console.error('Usage: node copy-map-worker.mjs PROJECT_DIRECTORY');
    process.exit(2);
}

const workerPath = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`);
const publicDirectory = path.resolve(projectDirectory, 'public');
await mkdir(publicDirectory, { recursive: true });
await copyFile(workerPath, path.join(publicDirectory, WORKER_FILE_NAME));
