/** Red, green, blue and straight alpha, each from 0 to 255. */
export type Rgba = readonly [number, number, number, number];

/** Whether the image is drawn for a light or a dark map. */
export type RasterTheme = 'light' | 'dark';

export interface RgbaImage {
    width: number;
    height: number;
    /** Four bytes per pixel, from the top left. */
    data: Uint8Array;
}

export interface IndexedImage {
    width: number;
    height: number;
    /** One index into `palette` per pixel, from the top left. */
    data: Uint8Array;
    palette: readonly Rgba[];
}

export function formatCssColor([red, green, blue, alpha]: Rgba): string {
    return `rgba(${red}, ${green}, ${blue}, ${(alpha / 255).toFixed(2)})`;
}
