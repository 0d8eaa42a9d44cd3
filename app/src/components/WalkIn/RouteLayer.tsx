import type { WalkLeg } from '@leeside/core/route';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { CasedLine } from '../Map';

const ROUTE_WIDTH = 6;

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
        </>
    );
}
