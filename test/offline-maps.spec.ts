import { MODEL_LABELS } from '@leeside/core/terrain';
import type { Page } from '@playwright/test';
import { expect, openProperty, signIn, test } from './support';
import {
    countPixels,
    expectBaseMap,
    pickMapOption,
    PROPERTY_CLIP,
    selectLayer,
    servePlainTiles,
    TILE_COLORS,
} from './support/map';

const PAGE_RGB = [0xe4, 0xec, 0xea];
const FINEST_TILE_PATTERN = '**/tiles/topo/16/**';
const DOWNLOAD = { timeout: 60_000 };

async function blockRequests(page: Page, urlPattern: string): Promise<void> {
    await page.context().route(urlPattern, (route) => route.abort('internetdisconnected'));
}

async function openOfflineMaps(page: Page): Promise<void> {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Offline maps/ }).click();
}

function listStoredTileUrls(page: Page): Promise<string[]> {
    return page.evaluate(
        () =>
            new Promise<string[]>((resolve) => {
                const openRequest = indexedDB.open('leeside-tiles');
                openRequest.onsuccess = () => {
                    const store = openRequest.result.transaction('tiles').objectStore('tiles');
                    const keysRequest = store.getAllKeys();
                    keysRequest.onsuccess = () => resolve(keysRequest.result as string[]);
                };
            })
    );
}

test(
    'a cold start offline shows the map, all five layers and an explanation',
    { tag: '@pixels' },
    async ({ page, urls, user, property }) => {
        await user.api.completeRun(property.id);
        await servePlainTiles(page);
        await signIn(page, user);
        // The property is never opened with a connection.
        await openOfflineMaps(page);
        await expect(page.getByRole('heading', { name: 'Ready for no signal' })).toBeVisible(
            DOWNLOAD
        );

        await blockRequests(page, `${urls.api}/**`);
        await blockRequests(page, '**/tiles/**');
        await page.reload();
        await openProperty(page, property, 'Map');

        await pickMapOption(page, 'Map only');
        await expectBaseMap(page, 'topo');
        const bareTilePixelCount = await countPixels(page, TILE_COLORS.topo);
        for (const label of Object.values(MODEL_LABELS)) {
            await selectLayer(page, label);
            await expect
                .poll(() => countPixels(page, TILE_COLORS.topo), `${label} covers part of the map`)
                .toBeLessThan(0.9 * bareTilePixelCount);
        }

        await selectLayer(page, 'Deer Bedding');
        await page.mouse.move(PROPERTY_CLIP.x, PROPERTY_CLIP.y);
        await page.mouse.down();
        const dialog = page.getByRole('dialog', { name: 'Deer Bedding' });
        await expect(dialog.getByRole('group', { name: 'Slope', exact: true })).toContainText(
            'weight'
        );
    }
);

test(
    'relief fills the map where no tile is stored',
    { tag: '@pixels' },
    async ({ page, user, property }) => {
        await user.api.completeRun(property.id);
        await blockRequests(page, '**/tiles/**');
        await signIn(page, user);
        await openProperty(page, property, 'Map');

        await pickMapOption(page, 'Map only');

        await expect(page.getByRole('dialog')).toBeHidden();
        await expect.poll(() => countPixels(page, PAGE_RGB, PROPERTY_CLIP)).toBeLessThan(100);
    }
);

test('an interrupted download goes on from the tiles that it has', async ({
    page,
    user,
    property,
}) => {
    const card = page.getByRole('group', { name: property.name });
    await blockRequests(page, FINEST_TILE_PATTERN);
    await signIn(page, user);
    await openOfflineMaps(page);
    await expect(card).toContainText(/[1-9]\d% saved\. Retrying soon/, DOWNLOAD);
    const storedUrls = await listStoredTileUrls(page);
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await page.context().unroute(FINEST_TILE_PATTERN);
    await page.reload();
    await openOfflineMaps(page);

    await expect(card.getByText('Saved', { exact: true })).toBeVisible(DOWNLOAD);
    expect(requestedUrls.filter((url) => storedUrls.includes(url))).toEqual([]);
});

test('signing out during a download leaves no tile behind', async ({ page, user, property }) => {
    // Never answered, so the download is still running at sign-out.
    await page.route(FINEST_TILE_PATTERN, () => undefined);
    await signIn(page, user);
    await openOfflineMaps(page);
    await expect(page.getByRole('group', { name: property.name })).toContainText(/[1-9]\d?% saved/);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect.poll(() => listStoredTileUrls(page)).toEqual([]);
});
