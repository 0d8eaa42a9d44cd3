import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { startHttpServer } from '../network';
import { DEV_DIRECTORY } from '../paths';
import { type ExportOptions, exportWebApp } from './expo-process';
import type { Supervisor } from './supervisor';

/**
 * Metro caches a module together with the `EXPO_PUBLIC_` values inlined into it. Exporting with a
 * constant address, and replacing that afterward, keeps the cache valid as the API's port changes.
 */
const API_URL_PLACEHOLDER = 'http://api.leeside.invalid';

export interface WebExportServer {
    url: string;
    setApiUrl(apiUrl: string): Promise<void>;
}

async function replacePlaceholder(outputDirectory: string, apiUrl: string): Promise<void> {
    const fileNames = await readdir(outputDirectory, { recursive: true });
    for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
        const filePath = path.join(outputDirectory, fileName);
        const source = await readFile(filePath, 'utf8');
        await writeFile(filePath, source.replaceAll(API_URL_PLACEHOLDER, apiUrl));
    }
}

/** Exports the development app for the web into a temporary directory, and serves it. */
export async function serveWebExport(
    supervisor: Supervisor,
    options: ExportOptions
): Promise<WebExportServer> {
    const parentDirectory = path.join(DEV_DIRECTORY, '.expo');
    await mkdir(parentDirectory, { recursive: true });
    const outputDirectory = await mkdtemp(path.join(parentDirectory, 'export-'));
    supervisor.resources.add({
        close: () => rm(outputDirectory, { recursive: true, force: true }),
    });
    await exportWebApp(supervisor, outputDirectory, API_URL_PLACEHOLDER, options);

    const server = await startHttpServer(express().use(express.static(outputDirectory)));
    supervisor.resources.add(server);
    return { url: server.url, setApiUrl: (apiUrl) => replacePlaceholder(outputDirectory, apiUrl) };
}
