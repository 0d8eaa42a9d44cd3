import { getDestination } from '@leeside/core/geo';
import { FREE_LIMITS } from '@leeside/core/limits';
import type { LatLon, Property, Snapshot, User } from '@leeside/core/model';
import type { Page } from '@playwright/test';
import { type Account, createStand, expect, openProperty, signIn, test } from './support';
import { drawProperty } from './support/drawing';
import { controlStore, subscribe } from './support/store';

function getPaywall(page: Page) {
    return page.getByRole('heading', { name: 'Leeside Pro' });
}

function clickButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click();
}

function fetchSnapshot(user: Account): Promise<Snapshot> {
    return user.api.get('/sync');
}

async function createStands(user: Account, property: Property, center: LatLon, count: number) {
    for (let index = 0; index < count; index++) {
        const point = getDestination(center, index * 90, 200);
        await createStand(user, property, { name: `Stand ${index + 1}`, ...point });
    }
}

async function exhaustFreeRuns(user: Account, property: Property): Promise<void> {
    for (let index = 0; index < FREE_LIMITS.runs; index++) await user.api.completeRun(property.id);
}

test('a first property is listed, and a second opens the Paywall', async ({
    page,
    user,
    location,
}) => {
    await signIn(page, user);
    await drawProperty(page, location, 'Home Farm');
    await clickButton(page, 'Back');
    await expect(page.getByRole('button', { name: /Home Farm/ })).toContainText('Owner');

    await clickButton(page, 'New property');

    await expect(getPaywall(page)).toBeVisible();
    await expect(page.getByText('The free plan includes 1 property.')).toBeVisible();
});

test('a fourth stand opens the Paywall and is not created', async ({
    page,
    user,
    property,
    location,
}) => {
    await createStands(user, property, location, 3);
    await signIn(page, user);
    await openProperty(page, property, 'Stands');
    await expect(page.getByText('3 of 3 stands')).toBeVisible();

    await clickButton(page, 'Add stand');

    await expect(getPaywall(page)).toBeVisible();
    await clickButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Add stand' })).toBeVisible();
    expect((await fetchSnapshot(user)).stands).toHaveLength(3);
});

test('a sixth run in a month opens the Paywall', async ({ page, user, property }) => {
    await exhaustFreeRuns(user, property);
    await signIn(page, user);
    await openProperty(page, property);
    await expect(page.getByText('0 runs left')).toBeVisible();

    await clickButton(page, 'Run scouting');

    await expect(getPaywall(page)).toBeVisible();
    expect((await fetchSnapshot(user)).runUsage.runCount).toBe(5);
});

test('a run that fails in a weather outage leaves the counter unchanged', async ({
    page,
    user,
    property,
    standIns,
}) => {
    await standIns.setFault('weather', 'down');
    await signIn(page, user);
    await openProperty(page, property);
    await expect(page.getByText('5 runs left')).toBeVisible();

    await clickButton(page, 'Run scouting');

    await expect(page.getByRole('alert')).toContainText(/weather/i, { timeout: 60_000 });
    await expect(page.getByText('5 runs left')).toBeVisible();
    expect(await fetchSnapshot(user)).toMatchObject({
        runs: [{ status: 'failed' }],
        runUsage: { runCount: 0 },
    });
});

test('a purchase starts the run that the limit blocked', async ({ page, user, property }) => {
    await exhaustFreeRuns(user, property);
    await signIn(page, user);
    await openProperty(page, property);
    await clickButton(page, 'Run scouting');

    await clickButton(page, 'Subscribe');

    await expect.poll(async () => (await fetchSnapshot(user)).runUsage.runCount).toBe(6);
});

test('a purchase opens the blocked stand at the spot that was chosen', async ({
    page,
    user,
    property,
    location,
}) => {
    await createStands(user, property, location, 3);
    await signIn(page, user);
    await openProperty(page, property);
    await expect(page.getByRole('button', { name: 'Stand: Stand 1' })).toBeVisible();
    await page.mouse.move(90, 460);
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
    await clickButton(page, 'Place a stand here');

    await clickButton(page, 'Subscribe');
    await page.getByLabel('Name', { exact: true }).fill('Fourth Oak');
    await page.getByRole('checkbox', { name: 'NW', exact: true }).check();
    await clickButton(page, 'Save stand');

    await expect.poll(async () => (await fetchSnapshot(user)).stands).toHaveLength(4);
});

test('a refused payment shows its reason and grants nothing', async ({ page, user }) => {
    await controlStore(user, 'refuse');
    await signIn(page, user);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await clickButton(page, 'Go Pro');

    await clickButton(page, 'Subscribe');

    await expect(page.getByRole('alert')).toContainText('declined the payment');
    expect((await fetchSnapshot(user)).user.isPro).toBe(false);
});

test('a receipt that could not be sent is sent at the next launch', async ({ page, user }) => {
    await page.route('**/entitlements', (route) => route.abort());
    await signIn(page, user);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await clickButton(page, 'Go Pro');
    await clickButton(page, 'Subscribe');
    await expect(page.getByText('Your purchase went through.')).toBeVisible();

    await page.unroute('**/entitlements');
    await page.reload();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText(/^Paid through/)).toBeVisible();
});

test('a renewal reaches the server at launch', async ({ page, user }) => {
    const fetchExpiryMs = async () =>
        Date.parse((await user.api.get<User>('/account')).proExpiresAt ?? '');
    await subscribe(user);
    const firstExpiryMs = await fetchExpiryMs();
    await controlStore(user, 'renew');

    await signIn(page, user);

    await expect.poll(fetchExpiryMs).toBeGreaterThan(firstExpiryMs);
});

test.describe('after Pro lapses with four stands', () => {
    test.beforeEach(async ({ page, user, property, location }) => {
        await subscribe(user);
        await createStands(user, property, location, 4);
        await controlStore(user, 'expire');
        await signIn(page, user);
        await openProperty(page, property, 'Stands');
        await expect(page.getByText('You keep all 4 stands.')).toBeVisible();
    });

    test('the fourth stand can still be edited', async ({ page, user }) => {
        await page.getByRole('button', { name: /Stand 4/ }).click();
        await clickButton(page, 'Edit stand');
        await page.getByLabel('Name', { exact: true }).fill('Creek Bottom');
        await clickButton(page, 'Save stand');

        await expect
            .poll(async () => (await fetchSnapshot(user)).stands.map(({ name }) => name))
            .toContain('Creek Bottom');
    });

    test('a fifth stand opens the Paywall', async ({ page }) => {
        await clickButton(page, 'Add stand');

        await expect(getPaywall(page)).toBeVisible();
    });
});
