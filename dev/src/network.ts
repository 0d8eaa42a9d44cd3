import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
const PROBE_TIMEOUT_MS = 5000;

export interface HttpServer {
    port: number;
    url: string;
    close(): Promise<void>;
}

/** Starts an HTTP server. With `port` 0 the operating system assigns a free port. */
export async function startHttpServer(
    listener: RequestListener,
    port = 0,
    host = LOOPBACK_HOST
): Promise<HttpServer> {
    const server = createServer(listener).listen(port, host);
    await once(server, 'listening');
    const boundPort = (server.address() as AddressInfo).port;
    return {
        port: boundPort,
        url: `http://${host}:${boundPort}`,
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}

/** Binds and releases `port`, and returns the port that was bound. Rejects if it is in use. */
export async function probePort(port = 0, host = LOOPBACK_HOST): Promise<number> {
    const server = await startHttpServer((_, response) => response.end(), port, host);
    await server.close();
    return server.port;
}

export async function isResponding(url: string): Promise<boolean> {
    try {
        const response = await fetch(url, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) });
        await response.arrayBuffer();
        return response.ok;
    } catch {
        return false;
    }
}
