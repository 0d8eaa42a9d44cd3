import { createSquare, getDestination } from '@leeside/core/geo';
import type { Property } from '@leeside/core/model';
import type { Page } from '@playwright/test';
import { type Account, createStand, expect, signIn, test } from './support';
import { disconnectApi } from './support/connection';
import { CORNER_POINTS, tapVertices } from './support/drawing';
import { countPixels } from './support/map';
import { getAnswer, openPlan, setPropertyTime, STEADY_NORTHWEST_WIND } from './support/plan';

const ROUTE_RGB = [0, 176, 255];

/** Opens the plan for tomorrow morning, and waits until the scouting results are on the device. */
async function openScoutedPlan(page: Page, user: Account, property: Property): Promise<void> {
    await setPropertyTime(page, property, '22:00');
    await signIn(page, user);
    await openPlan(page);
    await expect(getAnswer(page)).toContainText('carries your scent over');
}

function openWalk(page: Page): Promise<void> {
    return page.getByRole('button', { name: /^(Walk-in route|Leave truck by)/ }).click();
}

test.beforeEach(async ({ user, property, standIns }) => {
    await standIns.setForecast(STEADY_NORTHWEST_WIND);
    await createStand(user, property, { name: 'Oak Saddle' });
    await user.api.completeRun(property.id);
});

test(
    'the plan leads to the way in and the way out',
    { tag: '@pixels' },
    async ({ page, user, property, location }) => {
        await user.api.post('/features', {
            propertyId: property.id,
            kind: 'parking',
            name: 'County Road',
            geometry: createSquare(getDestination(location, 180, 430), 0.2),
        });
        await openScoutedPlan(page, user, property);

        await openWalk(page);

        await expect(
            page.getByRole('heading', { name: /^Leave truck by \d:\d\d AM$/ })
        ).toBeVisible();
        await expect(page.getByText(/^Park at County Road/)).toBeVisible();
        await expect.poll(() => countPixels(page, ROUTE_RGB)).toBeGreaterThan(50);

        await page.getByRole('radio', { name: 'Way out' }).click();

        await expect(page.getByText(/^Back at County Road by/)).toBeVisible();
        await expect(page.getByText(/^Deer are likely bedded/)).toBeVisible();
    }
);

test('parking drawn without a signal gives a route at once', async ({
    page,
    user,
    property,
    urls,
}) => {
    await openScoutedPlan(page, user, property);
    await disconnectApi(page, urls.api);
    await openWalk(page);

    await page.getByRole('button', { name: 'Draw parking' }).click();
    await tapVertices(page, CORNER_POINTS);
    await page.getByRole('button', { name: 'Save zone' }).click();

    await expect(page.getByRole('heading', { name: /^Leave truck by/ })).toBeVisible();
});
