import type { ReliefGrid } from '@leeside/core/raster';
import { contours } from 'd3-contour';

const CONTOUR_INTERVALS_M = [2, 5, 10, 20, 50, 100];
const MAX_CONTOUR_INTERVAL_M = 200;
const MAX_CONTOUR_COUNT = 24;
/** As on a topo sheet, every fifth contour is an index contour, which is drawn heavier. */
const INDEX_CONTOUR_STEP = 5;

/** Path coordinates are integers, which are shorter and far faster to format than decimals. */
export const PATH_UNITS_PER_CELL = 100;

export interface ContourPath {
    elevationM: number;
    isIndex: boolean;
    /** SVG path data, in units of `1 / PATH_UNITS_PER_CELL` cell. */
    pathData: string;
}

function formatPoint(x: number, y: number): string {
    return `${Math.round(x * PATH_UNITS_PER_CELL)} ${Math.round(y * PATH_UNITS_PER_CELL)}`;
}

/** Rounds the corners of a closed ring by curving between the midpoints of its edges. */
function formatSmoothRing(ring: number[][]): string {
    const vertexCount = ring.length - 1;
    const commands = ring.map(([x, y], index) => {
        const [nextX, nextY] = ring[(index + 1) % vertexCount];
        const midpoint = formatPoint((x + nextX) / 2, (y + nextY) / 2);
        return index === 0 ? `M${midpoint}` : `Q${formatPoint(x, y)} ${midpoint}`;
    });
    return commands.join('');
}

/** Yields after each contour, so that the caller can spread the work over several frames. */
export function* traceContourPaths({
    spec,
    elevationM,
}: ReliefGrid): Generator<void, ContourPath[]> {
    let minM = Infinity;
    let maxM = -Infinity;
    for (const value of elevationM) {
        // Both comparisons are false for a gap, which is NaN.
        if (value < minM) minM = value;
        if (value > maxM) maxM = value;
    }
    const intervalM =
        CONTOUR_INTERVALS_M.find((interval) => (maxM - minM) / interval <= MAX_CONTOUR_COUNT) ??
        MAX_CONTOUR_INTERVAL_M;

    const generator = contours().size([spec.columnCount, spec.rowCount]);
    const values = Array.from(elevationM);
    const paths: ContourPath[] = [];
    for (let step = Math.floor(minM / intervalM) + 1; step * intervalM < maxM; step++) {
        const rings = generator.contour(values, step * intervalM).coordinates.flat();
        paths.push({
            elevationM: step * intervalM,
            isIndex: step % INDEX_CONTOUR_STEP === 0,
            pathData: rings.map(formatSmoothRing).join(''),
        });
        yield;
    }
    return paths;
}
