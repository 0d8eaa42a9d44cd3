import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { renderBuckPhoto, renderEmptyPhoto } from '../dev/test/support/antler-photos';
import { expect, signIn, test } from './support';

const UNCLEAR_MESSAGE = 'Photo unclear — try a side profile';

async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function readScore(page: Page): Promise<number> {
    return parseInt(await page.getByText(/^\d+″ gross$/).innerText());
}

test.beforeEach(async ({ page, context, user }) => {
    await signIn(page, user);
    await page.getByRole('tab', { name: 'Vault' }).click();
    const scoreButton = page.getByRole('button', { name: 'Score a photo' });
    // The button appears after the first sync, which going offline would interrupt.
    await expect(scoreButton).toBeVisible();
    await context.setOffline(true);
    await scoreButton.click();
});

test('in airplane mode, a clear photo gets a beta estimate with a range', async ({ page }) => {
    const { jpeg, score } = await renderBuckPhoto();
    await choosePhoto(page, jpeg);
    await expect(page.getByText('beta estimate', { exact: true })).toBeVisible();
    await expect(page.getByText(/^\d+–\d+″$/)).toBeVisible();
    expect(Math.abs((await readScore(page)) / score - 1)).toBeLessThan(0.2);
});

test('a photo of empty woods is unclear and cannot be saved', async ({ page }) => {
    await choosePhoto(page, await renderEmptyPhoto());
    await expect(page.getByText(UNCLEAR_MESSAGE)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save to a buck' })).toBeHidden();
});

test('a frame moved off the buck makes the photo unclear', async ({ page }) => {
    await choosePhoto(page, (await renderBuckPhoto()).jpeg);
    await page.getByRole('button', { name: 'Adjust frame' }).click();
    await page.getByTestId('frame-canvas').click({ position: { x: 5, y: 500 } });
    await page.getByRole('button', { name: 'Smaller frame' }).click({ clickCount: 3 });
    await page.getByRole('button', { name: 'Score this frame' }).click();
    await expect(page.getByText(UNCLEAR_MESSAGE)).toBeVisible();
});

test('a refined estimate is saved to a new buck with no signal', async ({ page }) => {
    await choosePhoto(page, (await renderBuckPhoto()).jpeg);
    await page.getByRole('radio', { name: 'Well outside' }).click();
    await expect(page.getByText(/^Refined to/)).toBeVisible();
    const refinedScore = await readScore(page);
    await page.getByRole('button', { name: 'Save to a buck' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Splits');
    await page.getByRole('button', { name: 'Save estimate' }).click();
    await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
    await expect(
        page.getByText(String(refinedScore)).filter({ visible: true }).first()
    ).toBeVisible();
});

test('the estimate has no accessibility violations', async ({ page }) => {
    await choosePhoto(page, (await renderBuckPhoto()).jpeg);
    await readScore(page);
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
});
