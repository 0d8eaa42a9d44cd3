import type { LatLon } from '@leeside/core/model';
import { expect, type Page } from '@playwright/test';

/** Four screen points that lie on the editor's map at 390 x 844. */
export const CORNER_POINTS = [
    [110, 220],
    [280, 210],
    [290, 380],
    [100, 390],
];

/** Taps each point on the shape editor's map, and waits for its handle. */
export async function tapVertices(page: Page, points: number[][]): Promise<void> {
    const handles = page.getByRole('button', { name: /^(Corner|Point) \d+$/ });
    for (const [x, y] of points) {
        const handleCount = await handles.count();
        await page.mouse.click(x, y);
        await expect(handles).toHaveCount(handleCount + 1);
    }
}

/** From the Properties screen, opens the editor with its map on `location`. */
export async function startNewProperty(page: Page, { lat, lon }: LatLon): Promise<void> {
    await page.getByRole('button', { name: 'New property' }).click();
    await page.getByRole('button', { name: 'Enter coordinates' }).click();
    await page.getByLabel('Latitude, longitude').fill(`${lat}, ${lon}`);
    await page.getByRole('button', { name: 'Go there' }).click();
    await expect(page.getByRole('heading', { name: 'Draw the boundary' })).toBeVisible();
}

/** From the Properties screen, draws and saves a four-vertex property, ending on its map. */
export async function drawProperty(page: Page, location: LatLon, name: string): Promise<void> {
    await startNewProperty(page, location);
    await tapVertices(page, CORNER_POINTS);
    await page.getByLabel('Property name').fill(name);
    await page.getByRole('button', { name: 'Save property' }).click();
    await expect(page.getByRole('tab', { name: 'Stands' })).toBeVisible();
}
