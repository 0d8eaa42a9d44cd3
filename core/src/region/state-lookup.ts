import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/states-10m.json';
import { getDestination, toPosition } from '../geo';
import type { LatLon } from '../model';
import { US_STATES, type UsState } from './states';

type StateOutline = Feature<Polygon | MultiPolygon>;

/** The outlines are simplified, so coastal ground can lie outside them by a few kilometers. */
const SEARCH_RADII_M = [2000, 5000, 10_000, 20_000];
const SEARCH_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

let cachedOutlines: StateOutline[] | undefined;

function getStateOutlines(): StateOutline[] {
    const topology = atlas as unknown as Topology<{ states: GeometryCollection }>;
    cachedOutlines ??= feature(topology, topology.objects.states).features as StateOutline[];
    return cachedOutlines;
}

/** Returns the state that contains `point`, or else the nearest one within 20 km. */
export function findStateAt(point: LatLon): UsState | undefined {
    const nearbyPoints = SEARCH_RADII_M.flatMap((radiusM) =>
        SEARCH_BEARINGS_DEG.map((bearingDeg) => getDestination(point, bearingDeg, radiusM))
    );
    for (const position of [point, ...nearbyPoints].map(toPosition)) {
        const match = getStateOutlines().find((outline) =>
            booleanPointInPolygon(position, outline)
        );
        if (match) return US_STATES.find((state) => state.fipsCode === match.id);
    }
    return undefined;
}
