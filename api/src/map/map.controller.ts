import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { type AuthenticatedUser, CurrentUser, Public } from '../auth/decorators';
import { MapStyleDto } from './interfaces/map-style.dto';
import { MapStyleInput } from './interfaces/map-style.input';
import { MapService } from './map.service';

const MAX_AGE_SECONDS = 3600;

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
        // `@Header` would also make a refusal cacheable.
        response.set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}`);
        return style;
    }

    @Get('satellite')
    @ApiOkResponse({ type: MapStyleDto })
    getSatelliteStyle(
        @CurrentUser() user: AuthenticatedUser,
        @Query() { theme }: MapStyleInput
    ): Promise<MapStyleDto> {
        return this.mapService.getSatelliteStyle(user.id, theme);
    }
}
