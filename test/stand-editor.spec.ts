import { expect, openProperty, signIn, test } from './support';

test.beforeEach(async ({ page, user, property, standIns }) => {
    await standIns.setForecast({ windFromDeg: 315, windMph: 8 });
    await signIn(page, user);
    await openProperty(page, property, 'Stands');
    await page.getByRole('button', { name: 'Add stand' }).click();
    await page.locator('canvas:visible').last().click();
    await page.getByLabel('Name', { exact: true }).fill('Creek Crossing');
});

test('a stand placed on the map is listed with its best hour', async ({ page, user, property }) => {
    await page.getByRole('checkbox', { name: 'NW', exact: true }).click();
    await page.getByRole('button', { name: 'Save stand' }).click();

    await expect(page.getByRole('button', { name: 'Creek Crossing' })).toContainText(
        /Top pick.*(Today|Tomorrow) \d+:\d\d.*Good wind/
    );
    await expect
        .poll(() => user.api.get(`/stands?propertyId=${property.id}`))
        .toMatchObject([{ name: 'Creek Crossing', type: 'ladder', goodWinds: ['NW'] }]);
});

test('leaving the editor asks before it discards a typed name', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Creek Crossing');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('heading', { name: 'No stands yet' })).toBeVisible();
});
