import { type Bounds, getBounds, getBoundsCenter, getMetersPerDegree } from '@leeside/core/geo';
import type { LatLon, Polygon, Position } from '@leeside/core/model';

/** The share of the picture that the boundary fills along its tighter axis. */
const MIN_BOUNDARY_FILL = 0.78;
const MAX_BOUNDARY_FILL = 0.9;
const MAX_SCENT_FILL = 0.65;
const FOCUS_METERS_PER_POINT = 3;
/** A tall picture is a backdrop whose lower part is covered by cards. */
const TALL_FOCUS_TOP_FRACTION = 0.16;

export interface Size {
    width: number;
    height: number;
}

/** The ground that a picture of `width` by `height` points covers. */
export interface Frame extends Size, Bounds {}

function measureBoundsM(bounds: Bounds): Size {
    const scale = getMetersPerDegree(getBoundsCenter(bounds).lat);
    return {
        width: (bounds.east - bounds.west) * scale.lon,
        height: (bounds.north - bounds.south) * scale.lat,
    };
}

function createFrame(size: Size, anchor: LatLon, metersPerPoint: number, topFraction = 0.5): Frame {
    const scale = getMetersPerDegree(anchor.lat);
    const widthDeg = (size.width * metersPerPoint) / scale.lon;
    const heightDeg = (size.height * metersPerPoint) / scale.lat;
    const west = anchor.lon - widthDeg / 2;
    const north = anchor.lat + heightDeg * topFraction;
    return { ...size, west, east: west + widthDeg, north, south: north - heightDeg };
}

/** Frames the whole boundary, with less margin where that avoids ground beyond `terrainBounds`. */
export function frameBoundary(size: Size, boundary: Polygon, terrainBounds?: Bounds): Frame {
    const bounds = getBounds(boundary.coordinates[0]);
    const boundaryM = measureBoundsM(bounds);
    const terrainM = terrainBounds && measureBoundsM(terrainBounds);
    // Both scales are in meters per point.
    const boundaryScale = Math.max(boundaryM.width / size.width, boundaryM.height / size.height);
    const terrainScale = terrainM
        ? Math.min(terrainM.width / size.width, terrainM.height / size.height)
        : Infinity;
    const metersPerPoint = Math.max(
        boundaryScale / MAX_BOUNDARY_FILL,
        Math.min(boundaryScale / MIN_BOUNDARY_FILL, terrainScale)
    );
    return createFrame(size, getBoundsCenter(bounds), metersPerPoint);
}

export function frameFocus(size: Size, focus: LatLon): Frame {
    const topFraction = size.height > size.width ? TALL_FOCUS_TOP_FRACTION : 0.5;
    return createFrame(size, focus, FOCUS_METERS_PER_POINT, topFraction);
}

/** Centers the scent's outline, and zooms out only as far as a short picture requires. */
export function frameScent(size: Size, scent: Polygon): Frame {
    const bounds = getBounds(scent.coordinates[0]);
    const fittingScale = measureBoundsM(bounds).height / (size.height * MAX_SCENT_FILL);
    return createFrame(
        size,
        getBoundsCenter(bounds),
        Math.max(FOCUS_METERS_PER_POINT, fittingScale)
    );
}

export function projectPosition(frame: Frame, [lon, lat]: Position): [x: number, y: number] {
    return [
        ((lon - frame.west) / (frame.east - frame.west)) * frame.width,
        ((frame.north - lat) / (frame.north - frame.south)) * frame.height,
    ];
}

export function projectBounds(frame: Frame, { west, south, east, north }: Bounds) {
    const [left, top] = projectPosition(frame, [west, north]);
    const [right, bottom] = projectPosition(frame, [east, south]);
    return { x: left, y: top, width: right - left, height: bottom - top };
}
