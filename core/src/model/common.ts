/** A UTC instant in ISO 8601 form, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

/** `[longitude, latitude]` in WGS 84 degrees, in GeoJSON order. */
export type Position = [number, number];

export interface LatLon {
    lat: number;
    lon: number;
}

/** A GeoJSON Polygon with one closed ring and no holes. */
export interface Polygon {
    type: 'Polygon';
    coordinates: Position[][];
}

export interface LineString {
    type: 'LineString';
    coordinates: Position[];
}

/** A record that a client can create offline. `version` starts at 1 and grows by 1 per update. */
export interface VersionedRecord {
    id: string;
    version: number;
}

export type UnitSystem = 'imperial' | 'metric';

/** The body of every error response. */
export interface ErrorBody {
    statusCode: number;
    /** One sentence that can be displayed to the user. */
    message: string;
    /** With status 409: the server's copy of the record. */
    current?: unknown;
    /** With status 402: the free limit that was reached. */
    limit?: 'properties' | 'stands' | 'runs' | 'satellite';
}
