import { containsPoint } from '../geo';
import { COMPASS_POINTS, type CompassPoint, type LatLon, type Polygon } from '../model';

export function validateGoodWinds(value: unknown): string | undefined {
    if (!Array.isArray(value) || value.length === 0) return 'Choose at least one good wind.';
    if (!value.every((point) => COMPASS_POINTS.includes(point as CompassPoint))) {
        return 'Each good wind must be one of the 16 compass points, such as NW.';
    }
    return new Set(value).size < value.length ? 'List each good wind once.' : undefined;
}

export function validateStandLocation(location: LatLon, boundary: Polygon): string | undefined {
    return containsPoint(boundary, location) ? undefined : 'Place the stand inside the boundary.';
}
