import { expect, type Page, test } from '@playwright/test';
import { decode, encode } from 'fast-png';

const COLOR_TOLERANCE = 3;

/** A square of the Map tab that lies inside the test property, clear of the controls. */
export const PROPERTY_CLIP = { x: 70, y: 330, width: 100, height: 100 };
/** Grays, because the topo style's saturation leaves them unchanged. */
export const TILE_COLORS = { topo: [170, 170, 170], satellite: [60, 60, 60] };

export async function readScreenPixels(page: Page, clip?: typeof PROPERTY_CLIP) {
    expect(test.info().tags, 'the map is drawn only in tagged tests').toContain('@pixels');
    return decode(await page.screenshot({ clip }));
}

/** Counts the screen's pixels of one color, within `clip` if it is given. */
export async function countPixels(
    page: Page,
    rgb: number[],
    clip?: typeof PROPERTY_CLIP
): Promise<number> {
    const { data, channels } = await readScreenPixels(page, clip);
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += channels) {
        const isMatch = rgb.every(
            (value, channel) => Math.abs(data[offset + channel] - value) <= COLOR_TOLERANCE
        );
        if (isMatch) pixelCount++;
    }
    return pixelCount;
}

/** Answers every tile request with a plain tile in its base map's color from `TILE_COLORS`. */
export async function servePlainTiles(page: Page): Promise<void> {
    for (const [baseMap, rgb] of Object.entries(TILE_COLORS)) {
        const png = encode({ width: 1, height: 1, channels: 3, data: Uint8Array.from(rgb) });
        await page
            .context()
            .route(`**/tiles/${baseMap}/**`, (route) =>
                route.fulfill({ contentType: 'image/png', body: Buffer.from(png) })
            );
    }
}

/** Expects the Map tab to draw the tiles of `servePlainTiles`, with no score layer over them. */
export async function expectBaseMap(page: Page, baseMap: keyof typeof TILE_COLORS): Promise<void> {
    await expect
        .poll(() => countPixels(page, TILE_COLORS[baseMap], PROPERTY_CLIP))
        .toBe(PROPERTY_CLIP.width * PROPERTY_CLIP.height);
}

export async function pickMapOption(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name: 'Layers' }).click();
    await page.getByRole('radio', { name }).click();
}

/** Selects a model layer, and waits for its legend. */
export async function selectLayer(page: Page, name: string): Promise<void> {
    await pickMapOption(page, name);
    await expect(page.getByRole('button', { name: new RegExp(`^${name} \\d+`) })).toBeVisible();
}
