import type { Region, Size } from './image';

/** A square around a head and its rack, in pixels. It may extend beyond the photo. */
export interface Frame {
    centerX: number;
    centerY: number;
    side: number;
}

const MIN_SIDE_FRACTION = 0.04;
const MAX_SIDE_FRACTION = 1.2;

export function getFrameRegion({ centerX, centerY, side }: Frame): Region {
    return { left: centerX - side / 2, top: centerY - side / 2, width: side, height: side };
}

export function getFrameSideLimits(photo: Size): { min: number; max: number } {
    const longSide = Math.max(photo.width, photo.height);
    return { min: longSide * MIN_SIDE_FRACTION, max: longSide * MAX_SIDE_FRACTION };
}

/** Keeps the frame's center on the photo and its side within the limits. */
export function clampFrame(frame: Frame, photo: Size): Frame {
    const { min, max } = getFrameSideLimits(photo);
    return {
        centerX: Math.min(Math.max(frame.centerX, 0), photo.width),
        centerY: Math.min(Math.max(frame.centerY, 0), photo.height),
        side: Math.min(Math.max(frame.side, min), max),
    };
}

export function intersectRegions(first: Region, second: Region): Region {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const right = Math.min(first.left + first.width, second.left + second.width);
    const bottom = Math.min(first.top + first.height, second.top + second.height);
    return { left, top, width: Math.max(right - left, 0), height: Math.max(bottom - top, 0) };
}

/** Intersection over union, from 0 to 1. */
export function computeFrameOverlap(first: Frame, second: Frame): number {
    const { width, height } = intersectRegions(getFrameRegion(first), getFrameRegion(second));
    return (width * height) / (first.side ** 2 + second.side ** 2 - width * height);
}
