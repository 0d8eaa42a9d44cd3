import { getDestination, toPosition } from '@leeside/core/geo';
import type { Feature } from '@leeside/core/model';
import { decodeAnalysis } from '@leeside/core/terrain';
import { createProperty, expect, openProperty, registerUser, signIn, test } from './support';
import { tapVertices } from './support/drawing';
import { countPixels } from './support/map';

const TRAIL_RGB = [0xff, 0xf3, 0xd6];
/** Inside the test property on the editor's map. */
const ZONE_POINTS = [
    [130, 190],
    [210, 190],
    [210, 270],
    [130, 270],
];

test(
    "a trail assigned to another property appears on that property's map",
    { tag: '@pixels' },
    async ({ page, user, property, location }) => {
        const lease = await createProperty(
            await registerUser(),
            getDestination(location, 0, 3000),
            {
                name: 'River Lease',
            }
        );
        await user.api.post('/properties/join', { code: lease.inviteCode });
        const coordinates = [location, getDestination(location, 60, 300)].map(toPosition);
        const trail = await user.api.post<Feature>('/features', {
            propertyId: property.id,
            kind: 'trail',
            name: 'Logging Road',
            geometry: { type: 'LineString', coordinates },
        });
        const badge = page.getByRole('button', { name: 'Trail: Logging Road' });
        await signIn(page, user);
        await openProperty(page, property, 'Map');

        await page.getByRole('button', { name: 'Trails and zones' }).click();
        await page.getByRole('button', { name: 'Edit Logging Road' }).click();
        await page.getByRole('button', { name: `Property: ${property.name}` }).click();
        await page.getByRole('radio', { name: lease.name }).click();
        await page.getByRole('button', { name: 'Save trail' }).click();

        await expect(page.getByRole('heading', { name: lease.name })).toBeVisible();
        await expect(badge).toBeInViewport();
        await expect.poll(() => countPixels(page, TRAIL_RGB)).toBeGreaterThan(50);
        await expect
            .poll(() => user.api.get<Feature>(`/features/${trail.id}`))
            .toMatchObject({ propertyId: lease.id, geometry: trail.geometry });

        await test.step('the list finds it again from the boundary, 3 km away', async () => {
            await page.getByRole('button', { name: 'Show the whole property' }).click();
            await expect(badge).toBeHidden();
            await page.getByRole('button', { name: 'Trails and zones' }).click();
            await page.getByRole('button', { name: /^Logging Road .* off the property/ }).click();
            await expect(badge).toBeInViewport();
        });
    }
);

test('a drawn zone marks the run out of date and feeds the next run', async ({
    page,
    request,
    urls,
    user,
    property,
}) => {
    await user.api.completeRun(property.id);
    await signIn(page, user);
    await openProperty(page, property, 'Map');
    await expect(page.getByRole('button', { name: /^Stand Placement \d+/ })).toBeVisible();
    await expect(page.getByText(/^Out of date/)).toBeHidden();

    await page.getByRole('button', { name: 'Trails and zones' }).click();
    await page.getByRole('button', { name: /^Food/ }).click();
    await expect(page.getByRole('heading', { name: 'Draw a food source' })).toBeVisible();
    await tapVertices(page, ZONE_POINTS);
    await page.getByLabel('Name', { exact: true }).fill('Beans');
    await page.getByRole('button', { name: 'Save zone' }).click();
    await expect(page.getByText(/^Out of date/)).toBeVisible();

    const download = page.waitForResponse(/\/runs\/.*\/terrain$/, { timeout: 60_000 });
    await page.getByRole('button', { name: 'Run scouting' }).click();
    const terrainPath = new URL((await download).url()).pathname;
    await expect(page.getByRole('button', { name: /^Stand Placement \d+/ })).toBeVisible();
    await expect(page.getByText(/^Out of date/)).toBeHidden();

    const headers = { Authorization: `Bearer ${user.token}` };
    const response = await request.get(urls.api + terrainPath, { headers });
    const { corridors, isFoodInferred } = decodeAnalysis(new Uint8Array(await response.body()));
    expect(isFoodInferred).toBe(false);
    expect(corridors.length).toBeGreaterThan(0);
    for (const { description } of corridors) expect(description).toContain('to Beans');
});
