import { expect, signIn, test } from './support';
import { CORNER_POINTS, drawProperty, startNewProperty, tapVertices } from './support/drawing';

test('a new user goes from a drawn boundary to the best hour in a stand', async ({
    page,
    user,
    location,
    standIns,
}) => {
    await standIns.setForecast({ windFromDeg: 315, windMph: 8 });
    await signIn(page, user);
    await drawProperty(page, location, 'Home Farm');

    await page.getByRole('button', { name: 'Run scouting' }).click();
    await expect(page.getByText('Stand Placement')).toBeVisible({ timeout: 60_000 });
    await page.mouse.click(195, 420, { delay: 1500 });
    await page.getByRole('button', { name: 'Place a stand here' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Oak Saddle');
    await page.getByRole('checkbox', { name: 'NW', exact: true }).check();
    await page.getByRole('button', { name: 'Save stand' }).click();
    await page.getByRole('tab', { name: 'Stands' }).click();

    await expect(page.getByRole('button', { name: /Top pick/ })).toContainText(
        /Oak Saddle(Today|Tomorrow) \d+:\d\d/
    );
});

test('dragging a corner outward increases the acreage', async ({ page, user, location }) => {
    await signIn(page, user);
    await startNewProperty(page, location);
    await tapVertices(page, CORNER_POINTS);
    const readAcres = async () =>
        parseInt(await page.getByRole('heading', { name: /acres/ }).innerText());
    const initialAcres = await readAcres();

    const [x, y] = CORNER_POINTS[0];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 40, y - 40, { steps: 4 });
    await page.mouse.up();

    await expect.poll(readAcres).toBeGreaterThan(initialAcres * 1.15);
});
