import { containsPoint } from '../geo';
import { COMPASS_POINTS, type CompassPoint, type LatLon, type Polygon } from '../model';
import { isNumberInRange } from './number';

export function validateGoodWinds(value: unknown): string | undefined {
    if (!Array.isArray(value) || value.length === 0) return 'Choose at least one good wind.';
    if (!value.every((point) => COMPASS_POINTS.includes(point as CompassPoint))) {
        return 'Each good wind must be one of the 16 compass points, such as NW.';
    }
    return new Set(value).size < value.length ? 'List each good wind once.' : undefined;
}

export function validateLatitude(value: unknown): string | undefined {
    return isNumberInRange(value, -90, 90) ? undefined : 'Enter a latitude from -90 to 90.';
}

export function validateLongitude(value: unknown): string | undefined {
    return isNumberInRange(value, -180, 180) ? undefined : 'Enter a longitude from -180 to 180.';
}

export function validateStandLocation(location: LatLon, boundary: Polygon): string | undefined {
    return containsPoint(boundary, location) ? undefined : 'Place the stand inside the boundary.';
}
