import { Controller, Get, HttpStatus, Req, Res } from '@nestjs/common';
import { ApiNotModifiedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { AuthenticatedRequest } from '../auth/decorators';
import { SyncService } from './sync.service';

const ETAG_PATTERN = /^W\/"(.+)"$/;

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
        const knownDigest = request.header('If-None-Match')?.match(ETAG_PATTERN)?.[1];
        const { digest, snapshot } = await this.syncService.readChanges(
            request.user.id,
            knownDigest
        );
        response.setHeader('ETag', `W/"${digest}"`);
        if (snapshot) {
            response.json(snapshot);
        } else {
            response.status(HttpStatus.NOT_MODIFIED).end();
        }
    }
}
