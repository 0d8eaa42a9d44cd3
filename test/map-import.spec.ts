import { readFile } from 'node:fs/promises';
import type { Snapshot } from '@leeside/core/model';
import type { Page } from '@playwright/test';
import {
    buildGpx,
    buildGpxArea,
    buildTrack,
    buildWaypoint,
    createWalk,
    FARM_CORNERS,
    getPosition,
    listCorners,
} from '../core/test/support/map-files';
import type { Account } from '../dev/src/api-client';
import { createStand, expect, openProperty, registerUser, signIn, test } from './support';

const BOUNDARY = buildGpxArea('Miller Farm', FARM_CORNERS);
const FARM_FILE = buildGpx(
    BOUNDARY,
    buildWaypoint('Oak ladder'),
    buildTrack('Logging road', [getPosition(-300, 0), getPosition(-20, 0)]),
    buildGpxArea('Clover', listCorners(80, 150))
);

async function clickButton(page: Page, name: string | RegExp) {
    await page.getByRole('button', { name }).click();
}

async function openFile(page: Page, contents: string) {
    await clickButton(page, 'Import a map');
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Choose a file');
    const file = {
        name: 'export',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(contents),
    };
    await (await fileChooser).setFiles(file);
}

async function saveImport(page: Page) {
    await clickButton(page, /import (\d+ item|the boundary)/i);
    await expect(page.getByRole('button', { name: 'Edit property' })).toBeVisible();
}

function expectServerRecords({ api }: Account) {
    return expect.poll(() => api.get<Snapshot>('/sync'));
}

test('a map imported offline reaches the server', async ({ page, context, user }) => {
    await signIn(page, user);
    await openFile(page, FARM_FILE);
    await clickButton(page, 'Continue');
    await context.setOffline(true);

    await saveImport(page);
    await context.setOffline(false);

    await expectServerRecords(user).toMatchObject({
        properties: [{ name: 'Miller Farm', state: 'WI' }],
        stands: [{ name: 'Oak ladder', type: 'ladder' }],
        features: expect.arrayContaining([
            expect.objectContaining({ name: 'Logging road', kind: 'trail' }),
            expect.objectContaining({ name: 'Clover', kind: 'food' }),
        ]),
    });
});

test('importing a file again finds nothing new', async ({ page, user }) => {
    await signIn(page, user);
    await openFile(page, FARM_FILE);
    await clickButton(page, 'Continue');
    await saveImport(page);
    await clickButton(page, 'Back');

    await openFile(page, FARM_FILE);
    await clickButton(page, 'Continue');

    await expect(page.getByText('Already on this property.')).toBeVisible();
    await expect(page.getByText('Oak ladder · Logging road · Clover')).toBeVisible();
});

test('going back from the review keeps its choices', async ({ page, user }) => {
    await signIn(page, user);
    await openFile(page, FARM_FILE);
    await clickButton(page, 'Continue');
    const checkbox = page.getByRole('checkbox', { name: 'Import Oak ladder' });
    await checkbox.click();

    await clickButton(page, 'Back');
    await clickButton(page, 'Continue');

    await expect(checkbox).not.toBeChecked();
});

test('a walk of 40,000 points becomes the boundary', async ({ page, user }) => {
    await signIn(page, user);
    await openFile(page, buildGpx(buildTrack('Sunday walk', createWalk(40_000))));

    await clickButton(page, 'Simplify and continue');
    await saveImport(page);

    await expectServerRecords(user).toMatchObject({ properties: [{ name: 'Sunday walk' }] });
});

test('subscribing during the review imports every stand', async ({ page, user }) => {
    const stands = [1, 2, 3, 4].map((number) =>
        buildWaypoint(`Stand ${number}`, getPosition(50 * number, 0))
    );
    await signIn(page, user);
    await openFile(page, buildGpx(BOUNDARY, ...stands));
    await clickButton(page, 'Continue');

    await clickButton(page, 'Go Pro');
    await clickButton(page, /^Subscribe/);
    await expect(page.getByRole('tab', { name: 'Stands, 4' })).toBeVisible();
    await saveImport(page);

    await expectServerRecords(user).toHaveProperty('stands.length', 4);
});

test('an export imports into another account', async ({
    page,
    user,
    property,
    openSecondDevice,
}) => {
    const { name, lat, lon, type, goodWinds } = await createStand(user, property, {
        type: 'hang-on',
        goodWinds: ['SE', 'S'],
    });
    await signIn(page, user);
    await openProperty(page, property);
    await clickButton(page, 'Edit property');
    await clickButton(page, /^Export/);
    await page.getByRole('radio', { name: /^KML/ }).click();
    const download = page.waitForEvent('download');
    await clickButton(page, 'Export KML');
    const contents = await readFile(await (await download).path(), 'utf8');

    const friend = await registerUser();
    const friendPage = await openSecondDevice();
    await signIn(friendPage, friend);
    await openFile(friendPage, contents);
    await clickButton(friendPage, 'Continue');
    await saveImport(friendPage);

    await expectServerRecords(friend).toMatchObject({
        properties: [{ name: property.name, boundary: property.boundary }],
        stands: [{ name, lat, lon, type, goodWinds }],
    });
});
