import Joi from 'joi';

export interface MapSettings {
    TOPO_TILE_URL: string;
    /** Displayed as the map's attribution. */
    TOPO_TILE_NAME: string;
    SATELLITE_TILE_URL: string;
    SATELLITE_TILE_NAME: string;
}

const USGS_SERVICES_URL = 'https://basemap.nationalmap.gov/arcgis/rest/services';
const USGS_ATTRIBUTION = 'USGS The National Map';

const TILE_URL_SCHEMA = Joi.string()
    .pattern(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/)
    .message('{{#label}} must be an http or https URL with z, x and y placeholders in braces');

export const MAP_SETTINGS_SCHEMA = Joi.object<MapSettings>({
    TOPO_TILE_URL: TILE_URL_SCHEMA.default(
        `${USGS_SERVICES_URL}/USGSTopo/MapServer/tile/{z}/{y}/{x}`
    ),
    TOPO_TILE_NAME: Joi.string().default(USGS_ATTRIBUTION),
    SATELLITE_TILE_URL: TILE_URL_SCHEMA.default(
        `${USGS_SERVICES_URL}/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}`
    ),
    SATELLITE_TILE_NAME: Joi.string().default(USGS_ATTRIBUTION),
});
