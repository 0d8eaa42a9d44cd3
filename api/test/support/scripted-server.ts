import type { IncomingMessage, ServerResponse } from 'node:http';
import { startHttpServer } from '../../../dev/src/network';

export type Responder = (response: ServerResponse, url: URL) => void;

export interface ScriptedServer {
    url: string;
    requests: { url: URL; headers: IncomingMessage['headers'] }[];
    respond: Responder;
    close(): Promise<void>;
}

/** Starts a loopback server that records each request and passes it to its `respond` property. */
export async function startScriptedServer(): Promise<ScriptedServer> {
    const { url, close } = await startHttpServer((request, response) => {
        const requestUrl = new URL(request.url ?? '', url);
        server.requests.push({ url: requestUrl, headers: request.headers });
        server.respond(response, requestUrl);
    });
    const server: ScriptedServer = { url, close, requests: [], respond: respondWithStatus(404) };
    return server;
}

export function respondWithStatus(status: number): Responder {
    return (response) => response.writeHead(status).end();
}

export function respondWithBody(body: string | Buffer): Responder {
    return (response) => response.end(body);
}
