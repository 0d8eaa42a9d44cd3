import type { Frame } from '@leeside/core/antler';

import type { Tube } from '../scene/tube';
import { createVector, type Vector } from '../scene/vector';

/** A pinhole camera on +z that looks at the origin. */
export interface Camera {
    /** In inches. */
    distance: number;
    pixelsPerInch: number;
    /** Pixel width over height. Photos are often resized without keeping their shape. */
    aspect: number;
    originX: number;
    originY: number;
}

/** The side of a frame over the longer side of the head and rack inside it. */
const FRAME_MARGIN = 1.12;
const NEAR_DISTANCE = 12;

/** Returns pixel coordinates in x and y, and keeps z as the depth. */
export function projectPoint(camera: Camera, { x, y, z }: Vector): Vector {
    const scale =
        (camera.pixelsPerInch * camera.distance) / Math.max(camera.distance - z, NEAR_DISTANCE);
    return createVector(camera.originX + x * scale * camera.aspect, camera.originY - y * scale, z);
}

/** Returns the camera that fits the head and rack of `tubes` to `frame`. */
export function fitCamera(tubes: Tube[], frame: Frame, distance: number, aspect: number): Camera {
    const unitCamera = { distance, aspect, pixelsPerInch: 1, originX: 0, originY: 0 };
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { rings } of tubes.filter(({ part }) => part === 'head' || part === 'rack')) {
        for (const { center, halfHeight } of rings) {
            const { x, y } = projectPoint(unitCamera, center);
            left = Math.min(left, x - halfHeight);
            right = Math.max(right, x + halfHeight);
            top = Math.min(top, y - halfHeight);
            bottom = Math.max(bottom, y + halfHeight);
        }
    }
    const pixelsPerInch = frame.side / (FRAME_MARGIN * Math.max(right - left, bottom - top));
    return {
        distance,
        aspect,
        pixelsPerInch,
        originX: frame.centerX - (pixelsPerInch * (left + right)) / 2,
        originY: frame.centerY - (pixelsPerInch * (top + bottom)) / 2,
    };
}
