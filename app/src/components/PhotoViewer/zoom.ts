import type { Size } from '@leeside/core/antler';

/** A scale about the viewport's center, followed by a translation in points. */
export interface Zoom {
    scale: number;
    x: number;
    y: number;
}

/** The midpoint of the touches, from the viewport's center. `span` is 0 for a single touch. */
export interface Pinch {
    x: number;
    y: number;
    span: number;
}

const MAX_SCALE = 6;

/** The viewport must start at the top left corner of the window. */
export function measurePinch(touches: { pageX: number; pageY: number }[], viewport: Size): Pinch {
    const [first, second = first] = touches;
    return {
        x: (first.pageX + second.pageX - viewport.width) / 2,
        y: (first.pageY + second.pageY - viewport.height) / 2,
        span: Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY),
    };
}

/** Returns the zoom that keeps the same point of the photo under the midpoint of the touches. */
export function applyPinch(zoom: Zoom, from: Pinch, to: Pinch): Zoom {
    const spanRatio = from.span > 0 && to.span > 0 ? to.span / from.span : 1;
    const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * spanRatio));
    return {
        scale,
        x: to.x + ((zoom.x - from.x) * scale) / zoom.scale,
        y: to.y + ((zoom.y - from.y) * scale) / zoom.scale,
    };
}

/** Limits the translation to how far a photo that was fitted to `viewport` overflows it. */
export function clampTranslation({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
    const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
    function clampOffset(offset: number, side: keyof Size): number {
        const maxOffset = Math.max(0, photo[side] * fitScale * scale - viewport[side]) / 2;
        return Math.min(maxOffset, Math.max(-maxOffset, offset));
    }
    return { scale, x: clampOffset(x, 'width'), y: clampOffset(y, 'height') };
}
