import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { type AuthenticatedUser, CurrentUser, Public } from '../auth/decorators';
import { MapStyleDto } from './interfaces/map-style.dto';
import { MapStyleInput } from './interfaces/map-style.input';
import { MapService } from './map.service';

const MAX_AGE_SECONDS = 3600;

/** Cache-Control is set after a style is built, because `@Header` would also cache a refusal. */
@Controller('map/styles')
export class MapController {
    constructor(private readonly mapService: MapService) {}

    @Public()
    @Get('topo')
    @ApiOkResponse({ type: MapStyleDto })
    getTopoStyle(
        @Query() { theme }: MapStyleInput,
        @Res({ passthrough: true }) response: Response
    ): MapStyleDto {
        const style = this.mapService.getTopoStyle(theme);
        response.set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}`);
        return style;
    }

    @Get('satellite')
    @ApiOkResponse({ type: MapStyleDto })
    async getSatelliteStyle(
        @CurrentUser() user: AuthenticatedUser,
        @Query() { theme }: MapStyleInput,
        @Res({ passthrough: true }) response: Response
    ): Promise<MapStyleDto> {
        const style = await this.mapService.getSatelliteStyle(user.id, theme);
        response.set('Cache-Control', `private, max-age=${MAX_AGE_SECONDS}`).vary('Authorization');
        return style;
    }
}
