import { createHash } from 'node:crypto';
import { Controller, Get, HttpStatus, Req, Res } from '@nestjs/common';
import { ApiNotModifiedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { AuthenticatedRequest } from '../auth/decorators';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
    constructor(private readonly syncService: SyncService) {}

    @Get()
    @ApiOkResponse({ description: 'Every record that the user may read, at one instant.' })
    @ApiNotModifiedResponse({ description: 'Nothing has changed since `If-None-Match`.' })
    async getSnapshot(
        @Req() request: AuthenticatedRequest,
        @Res() response: Response
    ): Promise<void> {
        const body = JSON.stringify(await this.syncService.readSnapshot(request.user.id));
        const etag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
        response.setHeader('ETag', etag);
        // Express skips its own comparison for `Cache-Control: no-cache`, which fetch adds to every
        // request whose caller sets `If-None-Match`.
        if (request.header('If-None-Match') === etag) {
            response.status(HttpStatus.NOT_MODIFIED).end();
        } else {
            response.type('json').send(body);
        }
    }
}
