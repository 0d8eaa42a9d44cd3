import { getCompassBearing } from '../geo';
import { COMPASS_POINTS, type CompassPoint, type Stand } from '../model';
import { matchWind } from '../score';

export interface WindCoverage {
    point: CompassPoint;
    /** The number of stands whose D is 100 in this wind. */
    standCount: number;
}

/** Lists all 16 winds, clockwise from north. */
export function computeWindCoverage(stands: readonly Pick<Stand, 'goodWinds'>[]): WindCoverage[] {
    return COMPASS_POINTS.map((point) => {
        const windFromDeg = getCompassBearing(point);
        const matches = stands.filter(
            (stand) => matchWind(windFromDeg, stand.goodWinds) === 'good'
        );
        return { point, standCount: matches.length };
    });
}
