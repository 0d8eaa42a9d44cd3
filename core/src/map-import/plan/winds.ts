import {
    type Bounds,
    containsPoint,
    expandBounds,
    getBearing,
    getBearingDifference,
    getBounds,
    getBoundsCenter,
    getCompassBearing,
    getDestination,
    getDistanceM,
    getVertices,
    intersectsBounds,
    SCENT_CONE_HALF_ANGLE_DEG,
    SCENT_CONE_LENGTH_M,
    toPosition,
} from '../../geo';
import {
    COMPASS_POINTS,
    type CompassPoint,
    type FeatureFields,
    type LatLon,
    type Polygon,
} from '../../model';
import { suggestWinds, type TerrainAnalysis } from '../../terrain';

/** The winds behind a fall cold front, in compass order. */
const COLD_FRONT_WINDS: CompassPoint[] = ['N', 'W', 'WNW', 'NW', 'NNW'];
const MAX_WINDS = 7;
const PROBE_STEP_M = 30;

/** What a suggestion rests on. `coldFront` knows nothing about the stand. */
export type WindBasis = 'terrain' | 'zones' | 'coldFront';

export interface WindSuggestion {
    winds: CompassPoint[];
    basis: WindBasis;
}

export type WindSuggester = (location: LatLon) => WindSuggestion;

type FeatureShape = Pick<FeatureFields, 'kind' | 'geometry'>;

/** Returns the bearings in which `zone` lies within the reach of scent from `location`. */
function listZoneBearings(location: LatLon, zone: Polygon, bounds: Bounds): number[] {
    // Turf rejects a point outside `bbox` without walking the outline.
    const polygon = { ...zone, bbox: [bounds.west, bounds.south, bounds.east, bounds.north] };
    const bearings = COMPASS_POINTS.map(getCompassBearing).filter((bearingDeg) => {
        for (let stepM = PROBE_STEP_M; stepM <= SCENT_CONE_LENGTH_M; stepM += PROBE_STEP_M) {
            if (containsPoint(polygon, getDestination(location, bearingDeg, stepM))) return true;
        }
        return false;
    });
    // A small zone can lie between two probes.
    const center = getBoundsCenter(bounds);
    const isMissed = bearings.length === 0 && getDistanceM(location, center) <= SCENT_CONE_LENGTH_M;
    return isMissed ? [getBearing(location, center)] : bearings;
}

/** Returns the winds that carry scent farthest from `zoneBearings`, in compass order. */
function selectClearWinds(zoneBearings: number[]): CompassPoint[] {
    const clearWinds = COMPASS_POINTS.map((wind) => {
        const downwindDeg = getCompassBearing(wind) + 180;
        const angles = zoneBearings.map((bearing) => getBearingDifference(bearing, downwindDeg));
        return { wind, clearanceDeg: Math.min(...angles) };
    })
        .filter(({ clearanceDeg }) => clearanceDeg > SCENT_CONE_HALF_ANGLE_DEG)
        .sort((first, second) => second.clearanceDeg - first.clearanceDeg)
        .slice(0, MAX_WINDS);
    return COMPASS_POINTS.filter((point) => clearWinds.some(({ wind }) => wind === point));
}

function suggestFromZones(location: LatLon, features: readonly FeatureShape[]): CompassPoint[] {
    const reach = expandBounds(getBounds([toPosition(location)]), SCENT_CONE_LENGTH_M);
    const zoneBearings = features.flatMap(({ kind, geometry }) => {
        if (geometry.type !== 'Polygon' || kind === 'parking') return [];
        const bounds = getBounds(getVertices(geometry));
        return intersectsBounds(bounds, reach) ? listZoneBearings(location, geometry, bounds) : [];
    });
    return zoneBearings.length > 0 ? selectClearWinds(zoneBearings) : [];
}

/**
 * Returns a function that suggests winds from a scouting run, or else from the bedding and food
 * zones near the stand. It caches the run's answers, each of which traces 16 scent plumes.
 */
export function createWindSuggester(analysis: TerrainAnalysis | undefined) {
    const terrainWindsByLocation = new Map<string, CompassPoint[]>();

    function suggestFromTerrain(location: LatLon): CompassPoint[] {
        if (!analysis) return [];
        const key = String(toPosition(location));
        const winds = terrainWindsByLocation.get(key) ?? suggestWinds(analysis, location);
        terrainWindsByLocation.set(key, winds);
        return winds;
    }

    return (location: LatLon, features: readonly FeatureShape[]): WindSuggestion => {
        const terrainWinds = suggestFromTerrain(location);
        if (terrainWinds.length > 0) return { winds: terrainWinds, basis: 'terrain' };
        const zoneWinds = suggestFromZones(location, features);
        if (zoneWinds.length > 0) return { winds: zoneWinds, basis: 'zones' };
        return { winds: COLD_FRONT_WINDS, basis: 'coldFront' };
    };
}
