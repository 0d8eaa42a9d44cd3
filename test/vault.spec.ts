import type { Snapshot } from '@leeside/core/model';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, signIn, test } from './support';
import { disconnectApi, RECONNECT, reconnectApi } from './support/connection';

const PHOTO_WIDTH = 320;

async function createPhotoFile(year: number) {
    const buffer = await sharp({
        create: { width: PHOTO_WIDTH, height: 240, channels: 3, background: 'olive' },
    })
        .withExif({ IFD2: { DateTimeOriginal: `${year}:11:08 06:40:00` } })
        .jpeg()
        .toBuffer();
    return { name: 'buck.jpg', mimeType: 'image/jpeg', buffer };
}

async function addBuck(page: Page, name: string, photoYears: number[]): Promise<void> {
    await page.getByRole('tab', { name: 'Vault' }).click();
    await page.getByRole('button', { name: 'Add buck' }).click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose photos' }).click();
    await (await fileChooser).setFiles(await Promise.all(photoYears.map(createPhotoFile)));
    await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(
        photoYears.length
    );
    await page.getByRole('button', { name: 'Save buck' }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function openBuck(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name: 'Vault' }).click();
    await page.getByRole('button', { name }).click();
}

function expectLoadedImage(tile: Locator): Promise<void> {
    return expect(tile.locator('img').last()).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

test('the growth timeline of a buck with 2023 and 2025 opens on 2025', async ({ page, user }) => {
    await signIn(page, user);
    await addBuck(page, 'Tank', [2023, 2025]);
    await page.reload();

    await openBuck(page, 'Tank');

    await expect(page.getByRole('radio', { name: '2025' })).toBeChecked();
    await expect(page.getByRole('radio', { name: '2023' })).not.toBeChecked();
    await expectLoadedImage(page.getByRole('button', { name: 'Photo 1 of 2025' }));
});

test('a photo added offline survives a reload and reaches another phone', async ({
    page,
    urls,
    user,
    openSecondDevice,
}) => {
    await signIn(page, user);
    await expect(page.getByText('Draw your first property')).toBeVisible();
    await disconnectApi(page, urls.api);

    await addBuck(page, 'Tank', [2024]);
    await page.reload();
    await openBuck(page, 'Tank');
    const pendingTile = page.getByRole('button', { name: 'Photo 1 of 2024, waiting to send' });
    await expectLoadedImage(pendingTile);

    await reconnectApi(page);
    await expect(pendingTile).toBeHidden(RECONNECT);
    expect((await user.api.get<Snapshot>('/sync')).photos).toHaveLength(1);

    const secondPage = await openSecondDevice();
    await signIn(secondPage, user);
    await openBuck(secondPage, 'Tank');
    await expectLoadedImage(secondPage.getByRole('button', { name: 'Photo 1 of 2024' }));
});
