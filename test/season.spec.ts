import type { Property, ScoutingRun } from '@leeside/core/model';
import { createProperty, createStand, expect, openProperty, signIn, test } from './support';

test('a corridor opens on the map', async ({ page, user, property }) => {
    await createStand(user, property);
    const { id } = await user.api.post<ScoutingRun>(`/properties/${property.id}/runs`, {});
    await expect
        .poll(async () => (await user.api.get<ScoutingRun>(`/runs/${id}`)).status)
        .toBe('done');
    await signIn(page, user);
    await openProperty(page, property, 'Assessment');
    await expect(page.getByRole('slider', { name: 'Week' })).toBeVisible();

    await page.getByRole('button', { name: /^Corridor 2, / }).click();

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a rut region chosen offline moves the rut', async ({ page, context, user, location }) => {
    const property = await createProperty(user, location, { state: 'AL' });
    await signIn(page, user);
    await openProperty(page, property, 'Assessment');
    await expect(page.getByLabel('Peak rut, Jan 15 – Feb 14')).toBeVisible();
    await context.setOffline(true);

    await page.getByRole('button', { name: 'Change rut timing' }).click();
    await page.getByRole('button', { name: /^Region/ }).click();
    await page.getByRole('radio', { name: 'Choccolocco' }).click();
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByLabel('Peak rut, Dec 3–17')).toBeVisible();
});

test('deleting a property returns to the list', async ({ page, user, property }) => {
    await signIn(page, user);
    await openProperty(page, property);
    await page.getByRole('button', { name: 'Edit property' }).click();
    await page.getByLabel('Property name').fill('An unsaved name');

    await page.getByRole('button', { name: 'Delete property' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(page.getByText('Draw your first property')).toBeVisible();
    expect(await user.api.get<Property[]>('/properties')).toEqual([]);
});

test('the web build says that reminders need the phone', async ({ page, user, property }) => {
    const stand = await createStand(user, property);
    await signIn(page, user);
    await openProperty(page, property, 'Stands');
    await page.getByRole('button', { name: stand.name }).last().click();

    await expect(page.getByText('Reminders need the phone app')).toBeVisible();
});
