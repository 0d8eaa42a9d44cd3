import express from 'express';
import { pinoHttp } from 'pino-http';
import supertest from 'supertest';
import { QueryFailedError } from 'typeorm';
import { HTTP_LOG_OPTIONS } from '../src/logging/logging.module';

const SECRET = 'do-not-log-this';

/** Sends a request that has `SECRET` in every part, and returns what was logged. */
async function captureLog(): Promise<string[]> {
    const lines: string[] = [];
    const app = express()
        .use(pinoHttp(HTTP_LOG_OPTIONS, { write: (line) => lines.push(line) }), express.json())
        .post('/stands/:id', (request, response) => {
            request.log.error(new QueryFailedError('INSERT', [request.body], new Error('failed')));
            response.set('ETag', SECRET).sendStatus(201);
        });
    await supertest(app)
        .post(`/stands/${SECRET}?code=${SECRET}`)
        .auth(SECRET, { type: 'bearer' })
        .send({ lat: SECRET });
    return lines;
}

test('logs each request as JSON with its route pattern and status', async () => {
    const lines = await captureLog();

    expect(lines.map((line) => JSON.parse(line).msg)).toEqual(['failed', 'POST /stands/:id 201']);
});

test('logs no URL, header, body or query parameter', async () => {
    expect((await captureLog()).join('')).not.toContain(SECRET);
});
