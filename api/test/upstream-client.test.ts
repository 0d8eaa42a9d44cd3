import { gzipSync } from 'node:zlib';
import Joi from 'joi';
import {
    createJsonFormat,
    MAX_RESPONSE_BYTES,
    UpstreamClient,
} from '../src/upstream/upstream-client';
import {
    type Responder,
    respondWithBody,
    respondWithStatus,
    type ScriptedServer,
    startScriptedServer,
} from './support/scripted-server';

const FORMAT = createJsonFormat(Joi.object<{ count: number }>({ count: Joi.number() }));
const VALID_BODY = '{"count":7}';

let server: ScriptedServer;

beforeEach(async () => {
    server = await startScriptedServer();
});
afterEach(() => server.close());

function sendRequest(timeoutMs = 30_000) {
    const settings = {
        url: server.url,
        name: 'Test',
        timeoutMs,
        retryDelayMs: 0,
        userAgent: 'Agent',
    };
    return new UpstreamClient('weather', settings).get({ path: '/points/43.61,-90.92' }, FORMAT);
}

describe('UpstreamClient', () => {
    it('identifies itself with the configured User-Agent', async () => {
        server.respond = respondWithBody(VALID_BODY);
        await sendRequest();
        expect(server.requests[0].headers['user-agent']).toBe('Agent');
    });

    it.each<[string, Responder]>([
        ['status 500', respondWithStatus(500)],
        ['status 429', respondWithStatus(429)],
        ['status 403', respondWithStatus(403)],
        ['an error page with status 200', respondWithBody('<h1>Maintenance</h1>')],
        ['a reset connection', (response) => response.destroy()],
        ['a truncated body', (response) => response.write('{"cou', () => response.destroy())],
    ])('retries after %s', async (_fault, respondFirst) => {
        server.respond = (response, url) => {
            server.respond = respondWithBody(VALID_BODY);
            respondFirst(response, url);
        };
        await expect(sendRequest()).resolves.toEqual({ count: 7 });
    });

    it('gives up after three attempts', async () => {
        server.respond = respondWithStatus(503);
        await expect(sendRequest()).rejects.toMatchObject({ failure: 'unavailable' });
        expect(server.requests).toHaveLength(3);
    });

    it('does not retry a rejected request', async () => {
        server.respond = respondWithStatus(400);
        await expect(sendRequest()).rejects.toMatchObject({ failure: 'unavailable' });
        expect(server.requests).toHaveLength(1);
    });

    it('times out when no response arrives', async () => {
        server.respond = () => undefined;
        await expect(sendRequest(200)).rejects.toMatchObject({ failure: 'timeout' });
    });

    it('times out on a body that never ends', async () => {
        server.respond = (response) => {
            const timer = setInterval(() => response.write(' '), 10);
            response.on('close', () => clearInterval(timer));
        };
        await expect(sendRequest(300)).rejects.toMatchObject({ failure: 'timeout' });
    });

    it.each(['', 'null', '{"count":', '{"count":"many"}', '{"error":{"code":500}}'])(
        'reports the body %j as invalid',
        async (body) => {
            server.respond = respondWithBody(body);
            await expect(sendRequest()).rejects.toMatchObject({ failure: 'invalid' });
        }
    );

    it('applies the size limit to the decompressed body', async () => {
        const body = gzipSync(VALID_BODY + ' '.repeat(MAX_RESPONSE_BYTES));
        server.respond = (response) => response.setHeader('Content-Encoding', 'gzip').end(body);
        await expect(sendRequest()).rejects.toMatchObject({ failure: 'invalid' });
        expect(server.requests).toHaveLength(1);
    });

    it.each([
        ['an outage', respondWithStatus(503)],
        ['malformed JSON', respondWithBody('{"lat":[43.61,x]}')],
    ])('keeps coordinates out of the error message for %s', async (_, responder) => {
        server.respond = responder;
        await expect(sendRequest()).rejects.toMatchObject({
            message: expect.not.stringContaining('43.61'),
        });
    });
});
