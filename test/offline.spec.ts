import type { Snapshot, Stand } from '@leeside/core/model';
import type { Page } from '@playwright/test';
import { createStand, expect, openProperty, signIn, test } from './support';
import { disconnectApi, RECONNECT, reconnectApi } from './support/connection';
import { StandDetailPage } from './support/stand-detail';

async function logSit(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Log a sit' }).click();
    await page.getByRole('button', { name: 'Save sit' }).click();
}

async function renameStand(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name: 'Edit stand' }).click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByRole('button', { name: 'Save stand' }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('work done offline survives a reload and reaches the server exactly once', async ({
    page,
    urls,
    user,
    property,
}) => {
    const stand = await createStand(user, property);
    await user.api.completeRun(property.id);
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await expect(page.getByText(/^Weather: /)).toBeVisible();

    await disconnectApi(page, urls.api);
    await page.reload();
    await StandDetailPage.open(page, property, stand);
    await detail.selectTomorrow();
    await logSit(page);
    await expect(detail.getFactor('Pressure')).toContainText('85 × 10%');
    await renameStand(page, 'Creek Crossing');
    await page.reload();
    await openProperty(page, property, 'Map');
    await page.getByRole('button', { name: 'Run scouting' }).click();
    await expect(page.getByText('It starts when you are back online.')).toBeVisible();
    await page.reload();
    await expect(page.getByText('No connection · 3 to send')).toBeVisible();

    await reconnectApi(page);
    await expect(page.getByText(/^No connection/)).toBeHidden(RECONNECT);
    expect(await user.api.get<Snapshot>('/sync')).toMatchObject({
        stands: [{ name: 'Creek Crossing', version: 2 }],
        hunts: [{ standId: stand.id }],
        runUsage: { runCount: 2 },
    });
});

test('the terrain and weather scores are the same after a cold start offline', async ({
    page,
    urls,
    user,
    property,
}) => {
    const stand = await createStand(user, property);
    await user.api.completeRun(property.id);
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await expect(page.getByText(/^Weather: /)).toBeVisible();
    await expect(detail.getFactor('Terrain')).not.toContainText(/scouting/i);
    await detail.selectTomorrow();
    const factors = detail.getFactor('Terrain').or(detail.getFactor('Weather'));
    const onlineTexts = await factors.allTextContents();

    await disconnectApi(page, urls.api);
    await page.reload();
    await StandDetailPage.open(page, property, stand);
    await detail.selectTomorrow();

    await expect(factors).toHaveText(onlineTexts);
});

test('a sit whose response is lost is stored once', async ({ page, urls, user, property }) => {
    const stand = await createStand(user, property);
    await signIn(page, user);
    await StandDetailPage.open(page, property, stand);
    await page.route(
        `${urls.api}/hunts`,
        async (route) => {
            await route.fetch();
            await route.abort('connectionreset');
        },
        { times: 1 }
    );

    await Promise.all([page.waitForResponse(`${urls.api}/hunts`), logSit(page)]);

    expect(await user.api.get(`/hunts?standId=${stand.id}`)).toHaveLength(1);
});

test('a conflict shows both copies, and "Keep mine" sends the user’s', async ({
    page,
    urls,
    user,
    property,
}) => {
    const stand = await createStand(user, property);
    await signIn(page, user);
    await StandDetailPage.open(page, property, stand);
    await disconnectApi(page, urls.api);
    await renameStand(page, 'Creek Crossing');
    await user.api.sendRequest('PUT', `/stands/${stand.id}`, { version: 1, name: 'North Bench' });

    await reconnectApi(page);
    await page.reload();
    await page.getByRole('button', { name: 'Review' }).click();
    await expect(page.getByLabel('Yours, Name: Creek Crossing')).toBeVisible();
    await expect(page.getByLabel('On the server, Name: North Bench')).toBeVisible();
    await page.getByRole('button', { name: 'Keep mine' }).click();

    await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
    expect(await user.api.get<Stand>(`/stands/${stand.id}`)).toMatchObject({
        name: 'Creek Crossing',
    });
});
