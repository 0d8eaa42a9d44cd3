import type { Position } from '../model';
import { getPathLengthM } from './distance';

/**
 * Returns the index at which inserting `position` lengthens the shape least. An open line can also
 * grow at either end.
 */
export function findInsertionIndex(
    vertices: Position[],
    position: Position,
    isClosed: boolean
): number {
    let bestIndex = 0;
    let minAddedLengthM = Infinity;
    for (let index = isClosed ? 1 : 0; index <= vertices.length; index++) {
        const nextIndex = isClosed ? index % vertices.length : index;
        const previous = index > 0 ? [vertices[index - 1]] : [];
        const next = nextIndex < vertices.length ? [vertices[nextIndex]] : [];
        const addedLengthM =
            getPathLengthM([...previous, position, ...next]) -
            getPathLengthM([...previous, ...next]);
        if (addedLengthM <= minAddedLengthM) {
            bestIndex = index;
            minAddedLengthM = addedLengthM;
        }
    }
    return bestIndex;
}
