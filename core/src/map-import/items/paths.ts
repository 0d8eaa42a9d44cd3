import { getPathLengthM } from '../../geo';
import type { Position } from '../../model';
import type { SourceShape } from '../formats/source-feature';
import type { Task } from '../task';
import { appendPosition, parsePositions } from './positions';

/** A recording that resumes within this distance continues the same line. */
const MAX_SEGMENT_GAP_M = 100;

export interface Path {
    type: SourceShape['type'];
    positions: Position[];
    holeCount: number;
}

function isContinuation(previous: Path, next: Path): boolean {
    if (previous.type !== 'line' || next.type !== 'line') return false;
    const gap = [...previous.positions.slice(-1), ...next.positions.slice(0, 1)];
    return getPathLengthM(gap) <= MAX_SEGMENT_GAP_M;
}

/**
 * Checks the shapes of one feature, and joins the segments of a paused recording.
 * @throws ShapeError for a vertex that is not a position in degrees.
 */
export function* createPaths(shapes: SourceShape[]): Task<Path[]> {
    const paths: Path[] = [];
    for (const { type, vertices, holeCount = 0 } of shapes) {
        const path = { type, positions: yield* parsePositions(vertices), holeCount };
        const previous = paths.at(-1);
        if (previous && isContinuation(previous, path)) {
            for (const position of path.positions) appendPosition(previous.positions, position);
        } else {
            paths.push(path);
        }
    }
    return paths;
}
