import { getDistanceM, toLatLon } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import type { RiskyStretch, WalkLeg } from '@leeside/core/route';
import { getMetersPerPoint, MapMarker, type MapViewport } from '../Map';
import { RiskBadge } from './RiskBadge';

/** The distance in points at which a badge clears the pin of the stand or the truck. */
const PIN_CLEARANCE = 30;

function getBadgeLocation({ paths }: RiskyStretch): LatLon {
    const longestPath = paths.reduce((longest, path) =>
        path.length > longest.length ? path : longest
    );
    return toLatLon(longestPath[Math.floor(longestPath.length / 2)]);
}

export function RiskMarkers({ leg, viewport }: { leg: WalkLeg; viewport: MapViewport }) {
    const [southEnd, northEnd] = [leg.path[0], leg.path[leg.path.length - 1]]
        .map(toLatLon)
        .sort((first, second) => first.lat - second.lat);

    /** Moves a badge out from under a pin, on the side opposite to the pin's name. */
    function getOffsetY(location: LatLon): number {
        const clearanceM = PIN_CLEARANCE * getMetersPerPoint(viewport);
        if (getDistanceM(location, northEnd) < clearanceM) return PIN_CLEARANCE;
        return getDistanceM(location, southEnd) < clearanceM ? -PIN_CLEARANCE : 0;
    }

    return leg.riskyStretches.map(getBadgeLocation).map((location, index) => (
        <MapMarker
            key={index}
            location={location}
            offsetY={getOffsetY(location)}
            accessibilityLabel={`Risky stretch ${index + 1}`}
        >
            <RiskBadge stretchIndex={index} />
        </MapMarker>
    ));
}
