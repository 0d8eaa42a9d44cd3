import { toLatLon } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import type { RiskyStretch, WalkLeg } from '@leeside/core/route';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { CasedLine, MapMarker } from '../Map';
import { RiskBadge } from './RiskBadge';

const ROUTE_WIDTH = 6;

function getBadgeLocation({ paths }: RiskyStretch): LatLon {
    const longestPath = paths.reduce((longest, path) =>
        path.length > longest.length ? path : longest
    );
    return toLatLon(longestPath[Math.floor(longestPath.length / 2)]);
}

export function RouteLayer({ leg: { path, riskyStretches } }: { leg: WalkLeg }) {
    const route = useMemo(() => ({ type: 'LineString' as const, coordinates: path }), [path]);
    const riskyLines = useMemo(
        () => ({
            type: 'MultiLineString' as const,
            coordinates: riskyStretches.flatMap(({ paths }) => paths),
        }),
        [riskyStretches]
    );
    return (
        <>
            <CasedLine shape={route} color={MAP_COLORS.route} width={ROUTE_WIDTH} />
            <CasedLine
                shape={riskyLines}
                color={MAP_COLORS.routeRisk}
                width={ROUTE_WIDTH}
                level="cones"
                isDashed
            />
            {riskyStretches.map((stretch, index) => (
                <MapMarker
                    key={`${stretch.kind} ${stretch.groundName}`}
                    location={getBadgeLocation(stretch)}
                    accessibilityLabel={`Risky stretch ${index + 1}`}
                >
                    <RiskBadge stretchIndex={index} />
                </MapMarker>
            ))}
        </>
    );
}
