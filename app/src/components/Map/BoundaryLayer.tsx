import type { Polygon } from '@leeside/core/model';
import { MAP_COLORS } from '../../theme/map-colors';
import { CasedLine } from './CasedLine';

export function BoundaryLayer({ boundary }: { boundary: Polygon }) {
    return (
        <CasedLine
            shape={boundary}
            color={MAP_COLORS.boundary}
            casingColor={MAP_COLORS.lightCasing}
            width={3}
        />
    );
}
