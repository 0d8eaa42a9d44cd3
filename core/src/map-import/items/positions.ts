import { isPosition } from '../../geo';
import type { Position } from '../../model';
import { findStateAt } from '../../region';
import { ShapeError, shortenQuote } from '../errors';
import { type Task, VERTICES_PER_STEP } from '../task';

/** Read as a latitude, every US longitude is south of this. */
const SWAPPED_LATITUDE_DEG = -60;

function isScalar(value: unknown): value is string | number {
    return typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');
}

function quoteVertex(values: unknown[]): string {
    const texts = values.slice(0, 2).filter(isScalar).map(String);
    return texts.map(shortenQuote).join(', ') || 'blank';
}

function parsePosition(vertex: unknown): Position {
    const values: unknown[] = Array.isArray(vertex) ? vertex : [vertex];
    const lon = isScalar(values[0]) ? Number(values[0]) : NaN;
    const lat = isScalar(values[1]) ? Number(values[1]) : NaN;
    const position = [lon, lat];
    if (Number.isNaN(lon + lat)) {
        throw new ShapeError(
            `A position (${quoteVertex(values)}) isn’t two numbers like -91.226, 43.412.`
        );
    }
    if (lat < SWAPPED_LATITUDE_DEG && findStateAt({ lat: lon, lon: lat })) {
        throw new ShapeError(`Its latitude and longitude are swapped (${quoteVertex(values)}).`);
    }
    if (!isPosition(position)) {
        throw new ShapeError(
            `Its coordinates (${quoteVertex(values)}) aren’t degrees. Export it in WGS 84 latitude and longitude.`
        );
    }
    return position;
}

export function isSamePosition(first: Position, second: Position): boolean {
    return first[0] === second[0] && first[1] === second[1];
}

/** Appends `position` unless it repeats the last one. */
export function appendPosition(positions: Position[], position: Position): void {
    const last = positions.at(-1);
    if (!last || !isSamePosition(last, position)) positions.push(position);
}

/**
 * Returns checked positions, without altitudes, consecutive repeats, or the 0, 0 that a receiver
 * logs while it has no fix.
 * @throws ShapeError for a vertex that is not a position in degrees.
 */
export function* parsePositions(vertices: readonly unknown[]): Task<Position[]> {
    const positions: Position[] = [];
    for (let index = 0; index < vertices.length; index++) {
        const position = parsePosition(vertices[index]);
        if (!isSamePosition(position, [0, 0])) appendPosition(positions, position);
        if (index % VERTICES_PER_STEP === 0) yield;
    }
    return positions;
}
