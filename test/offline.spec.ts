import { getDestination, toPosition } from '@leeside/core/geo';
import type { Claim, Snapshot, Stand } from '@leeside/core/model';
import type { Page } from '@playwright/test';
import { createStand, expect, openProperty, signIn, test } from './support';
import { disconnectApi, RECONNECT, reconnectApi } from './support/connection';
import {
    claimAnswer,
    getAnswer,
    openPlan,
    setPropertyTime,
    STEADY_NORTHWEST_WIND,
} from './support/plan';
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

test('a claim, a sit, a trail edit and a run made offline each reach the server exactly once', async ({
    page,
    urls,
    user,
    property,
    location,
    standIns,
}) => {
    await standIns.setForecast(STEADY_NORTHWEST_WIND);
    const stand = await createStand(user, property);
    const coordinates = [location, getDestination(location, 60, 300)].map(toPosition);
    await user.api.post('/features', {
        propertyId: property.id,
        kind: 'trail',
        name: 'Logging Road',
        geometry: { type: 'LineString', coordinates },
    });
    await user.api.completeRun(property.id);
    // The hunt is set yesterday, because the server refuses a sit that ends in its own future.
    await setPropertyTime(page, property, '03:00', -1);
    await signIn(page, user);
    await openPlan(page);
    await expect(getAnswer(page)).toContainText('carries your scent over');
    await disconnectApi(page, urls.api);
    await page.reload();

    await test.step('claim a sit', async () => {
        await openPlan(page);
        await claimAnswer(page);
        await expect(page.getByText('Unconfirmed until you have signal.')).toBeVisible();
    });
    await test.step('log it', async () => {
        await setPropertyTime(page, property, '11:00', -1);
        await page.reload();
        await openPlan(page);
        await page.getByRole('button', { name: 'Log this sit' }).click();
        await page.getByRole('button', { name: 'Save sit' }).click();
        await expect(getAnswer(page)).toContainText('Already sat today.');
    });
    await test.step('edit a trail', async () => {
        await page.reload();
        await openProperty(page, property, 'Map');
        await page.getByRole('button', { name: 'Trails and zones' }).click();
        await page.getByRole('button', { name: 'Edit Logging Road' }).click();
        await page.getByLabel('Name', { exact: true }).fill('Creek Trail');
        await page.getByRole('button', { name: 'Save trail' }).click();
        await expect(page.getByRole('button', { name: 'Edit Creek Trail' })).toBeVisible();
        await page.getByRole('button', { name: 'Back' }).click();
    });
    await test.step('start a run', async () => {
        await page.getByRole('button', { name: 'Run scouting' }).click();
        await expect(page.getByText('It starts when you are back online.')).toBeVisible();
    });
    await page.reload();
    await expect(page.getByText('No connection · 4 to send').first()).toBeVisible();

    await reconnectApi(page);
    await expect(page.getByText(/^No connection/)).toHaveCount(0, RECONNECT);
    const [{ start, end }] = await user.api.get<Claim[]>('/claims');
    await expect
        .poll(() => user.api.get<Snapshot>('/sync'))
        .toMatchObject({
            claims: [{ standId: stand.id }],
            hunts: [{ standId: stand.id, start, end }],
            features: [{ name: 'Creek Trail', version: 2 }],
            runUsage: { runCount: 2 },
        });
});

test('a sit logged offline lowers the pressure factor at once', async ({
    page,
    urls,
    user,
    property,
}) => {
    const stand = await createStand(user, property);
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await detail.selectTomorrow();
    await disconnectApi(page, urls.api);

    await logSit(page);

    await expect(detail.getFactor('Pressure')).toContainText('85 × 10%');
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
