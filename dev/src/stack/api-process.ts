import { isResponding } from '../network';
import { waitUntil } from '../wait-until';
import type { Supervisor } from './supervisor';

interface ApiProcessOptions {
    host: string;
    port: number;
    environment: NodeJS.ProcessEnv;
}

/** Starts the API, which migrates its database and works the run queue, and returns its URL. */
export async function startApiProcess(
    supervisor: Supervisor,
    { host, port, environment }: ApiProcessOptions
): Promise<string> {
    supervisor.startService({
        name: 'The API',
        scriptPath: require.resolve('../cli/api'),
        env: { LOG_LEVEL: 'warn', ...process.env, ...environment, HOST: host, PORT: String(port) },
    });
    const apiUrl = `http://${host}:${port}`;
    const isReady = () => isResponding(`${apiUrl}/health/ready`);
    await waitUntil('the API is ready', isReady, supervisor.signal);
    return apiUrl;
}
