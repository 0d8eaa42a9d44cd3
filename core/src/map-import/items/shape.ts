import { getBounds, MAX_FEATURE_VERTICES } from '../../geo';
import type { Position } from '../../model';
import { ShapeError } from '../errors';
import { runSubtask, type Task } from '../task';
import type { MapItem } from '../types';
import { closeRing, encloseRing, findTrackRing } from './outline';
import type { Path } from './paths';
import { thinPath } from './simplify';

export type ItemShape = Pick<MapItem, 'geometry' | 'bounds' | 'vertexCount' | 'enclosure'>;

export const NO_POSITION_REASON = 'It has no position on the map.';

function* createLine(positions: Position[]): Task<ItemShape> {
    if (positions.length < 2) throw new ShapeError('This line has only one point.');
    const coordinates = yield* runSubtask(thinPath(positions, MAX_FEATURE_VERTICES), 0, 0.5);
    const ring = yield* findTrackRing(positions, coordinates);
    const enclosed = ring && (yield* runSubtask(encloseRing(ring), 0.5, 1));
    return {
        geometry: { type: 'LineString', coordinates },
        bounds: getBounds(coordinates),
        vertexCount: positions.length,
        enclosure: enclosed?.enclosure,
    };
}

function* createArea(positions: Position[]): Task<ItemShape> {
    const ring = closeRing(positions);
    if (ring.length < 4) throw new ShapeError('This area has fewer than 3 corners.');
    const { polygon, enclosure } = yield* encloseRing(ring);
    if (!enclosure.asZone.polygon && !enclosure.asBoundary.polygon) {
        throw new ShapeError('Its outline crosses or touches itself. Fix it and export again.');
    }
    return {
        geometry: polygon,
        bounds: getBounds(polygon.coordinates[0]),
        vertexCount: enclosure.vertexCount,
        enclosure,
    };
}

/** @throws ShapeError if `path` is of no use as a stand, a trail, a zone or a boundary. */
export function* createShape({ type, positions }: Path): Task<ItemShape> {
    if (positions.length === 0) throw new ShapeError(NO_POSITION_REASON);
    if (type === 'line') return yield* createLine(positions);
    if (type === 'area') return yield* createArea(positions);
    if (positions.length > 1) throw new ShapeError('This pin has more than one position.');
    return {
        geometry: { type: 'Point', coordinates: positions[0] },
        bounds: getBounds(positions),
        vertexCount: 1,
    };
}
