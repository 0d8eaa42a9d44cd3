import type { Server } from 'node:http';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { HttpAdapterHost } from '@nestjs/core';
import { readSettings } from '../settings/read-settings';
import { HTTP_SETTINGS_SCHEMA } from './http.settings';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Finishes the requests in flight at shutdown. `server.close` alone keeps serving a keep-alive
 * connection that is in use, and waits without limit for a stalled upload.
 */
@Injectable()
export class ConnectionDrainer implements OnModuleDestroy {
    private readonly timeoutMs: number;

    constructor(
        config: ConfigService,
        private readonly adapterHost: HttpAdapterHost
    ) {
        this.timeoutMs = readSettings(config, HTTP_SETTINGS_SCHEMA).HTTP_SHUTDOWN_TIMEOUT_MS;
    }

    async onModuleDestroy(): Promise<void> {
        const server = this.adapterHost.httpAdapter.getHttpServer() as Server;
        server.prependListener('request', (_request, response) => {
            response.setHeader('Connection', 'close');
        });
        const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        const deadlineTimer = setTimeout(() => server.closeAllConnections(), this.timeoutMs);
        await new Promise((resolve) => server.close(resolve));
        clearInterval(idleTimer);
        clearTimeout(deadlineTimer);
    }
}
