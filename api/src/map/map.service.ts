import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DataSource } from 'typeorm';
import { EntitlementService } from '../entitlement/entitlement.service';
import { FreeLimitException } from '../entitlement/free-limit.exception';
import { readSettings } from '../settings/read-settings';
import type { MapStyleDto } from './interfaces/map-style.dto';
import type { MapTheme } from './interfaces/map-style.input';
import { MAP_SETTINGS_SCHEMA, type MapSettings } from './map.settings';

/** USGS returns 404 beyond this zoom. MapLibre stretches the last level instead. */
const MAX_TILE_ZOOM = 16;

/** Visible where a tile has not loaded. */
const BACKGROUND_COLORS: Record<MapTheme, string> = { light: '#E4ECEA', dark: '#171A1A' };

type RasterPaint = Record<`raster-${string}`, number>;

const TOPO_PAINTS: Record<MapTheme, RasterPaint> = {
    // Muted, so that the score layers drawn over it carry the color.
    light: { 'raster-saturation': -0.2 },
    // A minimum above the maximum inverts the colors, and half a turn restores their hues.
    dark: {
        'raster-brightness-min': 0.85,
        'raster-brightness-max': 0.08,
        'raster-hue-rotate': 180,
        'raster-saturation': -0.3,
    },
};

const SATELLITE_PAINTS: Record<MapTheme, RasterPaint> = {
    light: {},
    dark: { 'raster-brightness-max': 0.75 },
};

@Injectable()
export class MapService {
    private readonly settings: MapSettings;

    constructor(
        configService: ConfigService,
        private readonly dataSource: DataSource,
        private readonly entitlementService: EntitlementService
    ) {
        this.settings = readSettings(configService, MAP_SETTINGS_SCHEMA);
    }

    getTopoStyle(theme: MapTheme): MapStyleDto {
        const { TOPO_TILE_URL, TOPO_TILE_NAME } = this.settings;
        return createStyle(TOPO_TILE_URL, TOPO_TILE_NAME, theme, TOPO_PAINTS[theme]);
    }

    async getSatelliteStyle(userId: string, theme: MapTheme): Promise<MapStyleDto> {
        if (!(await this.entitlementService.isPro(this.dataSource.manager, userId))) {
            throw new FreeLimitException('satellite');
        }
        const { SATELLITE_TILE_URL, SATELLITE_TILE_NAME } = this.settings;
        return createStyle(SATELLITE_TILE_URL, SATELLITE_TILE_NAME, theme, SATELLITE_PAINTS[theme]);
    }
}

function createStyle(
    tileUrl: string,
    attribution: string,
    theme: MapTheme,
    paint: RasterPaint
): MapStyleDto {
    return {
        version: 8,
        sources: {
            base: {
                type: 'raster',
                tiles: [tileUrl],
                tileSize: 256,
                maxzoom: MAX_TILE_ZOOM,
                attribution,
            },
        },
        layers: [
            {
                id: 'background',
                type: 'background',
                paint: { 'background-color': BACKGROUND_COLORS[theme] },
            },
            { id: 'base', type: 'raster', source: 'base', paint },
        ],
    };
}
