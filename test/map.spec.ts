import { getBearingDifference, RADIANS_PER_DEGREE } from '@leeside/core/geo';
import { HOUR_MS, listHours, toTimestamp } from '@leeside/core/time';
import type { Page } from '@playwright/test';
import { createStand, expect, openProperty, signIn, test } from './support';
import { readScreenPixels, selectLayer } from './support/map';

const CONE_OUTLINE_RGB = [0xf4, 0x69, 0x1e];
const COLOR_TOLERANCE = 12;
/** A ring around a central stand, between its pin and the boundary, which are also orange. */
const CONE_SEARCH_RADII = { min: 45, max: 150 };
/** Inside the test property, and clear of the controls. */
const PRESS_POINT = { x: 130, y: 400 };

/** Returns the bearing from the stand to each screen pixel of its cone's outline. */
async function listConeBearings(page: Page): Promise<number[]> {
    const pin = page.getByRole('button', { name: 'Stand: Test Stand' }).locator('[aria-hidden]');
    const box = (await pin.boundingBox())!;
    const { data, width, channels } = await readScreenPixels(page);
    const bearings: number[] = [];
    for (let pixel = 0; pixel < data.length / channels; pixel++) {
        const east = (pixel % width) + 0.5 - (box.x + box.width / 2);
        const north = box.y + box.height / 2 - (Math.floor(pixel / width) + 0.5);
        const radius = Math.hypot(east, north);
        if (radius < CONE_SEARCH_RADII.min || radius > CONE_SEARCH_RADII.max) continue;
        const isOutline = CONE_OUTLINE_RGB.every(
            (value, channel) => Math.abs(data[pixel * channels + channel] - value) < COLOR_TOLERANCE
        );
        if (isOutline) bearings.push(Math.atan2(east, north) / RADIANS_PER_DEGREE);
    }
    return bearings;
}

/** The outline reaches 20° from `bearingDeg` only if the cone has that axis and that spread. */
async function expectConeToward(page: Page, bearingDeg: number): Promise<void> {
    await expect(async () => {
        const bearings = await listConeBearings(page);
        const offsets = bearings.map((bearing) => getBearingDifference(bearing, bearingDeg));
        expect(offsets.length).toBeGreaterThan(100);
        expect(Math.max(...offsets)).toBeGreaterThan(18);
        expect(Math.max(...offsets)).toBeLessThan(23);
    }).toPass({ timeout: 30_000 });
}

test(
    'the scent cone points south in a north wind',
    { tag: '@pixels' },
    async ({ page, user, property, standIns }) => {
        await standIns.setForecast({ windFromDeg: 0, windMph: 8 });
        await createStand(user, property);
        await signIn(page, user);
        await openProperty(page, property, 'Map');

        await expect(page.getByRole('button', { name: /^N 8 mph/ })).toBeVisible();
        await expectConeToward(page, 180);
    }
);

test(
    'the time slider turns the scent cone',
    { tag: '@pixels' },
    async ({ page, user, property, standIns }) => {
        const nowMs = Date.now();
        const hours = listHours({ startMs: nowMs, endMs: nowMs + 3 * HOUR_MS }).map(
            (hourStartMs) => ({
                hourStart: toTimestamp(hourStartMs),
                windFromDeg: 180,
            })
        );
        await standIns.setForecast({ windFromDeg: 270, windMph: 8, hours });
        await createStand(user, property);
        await signIn(page, user);
        await openProperty(page, property, 'Map');
        await expectConeToward(page, 0);

        await page.getByRole('slider', { name: 'Forecast hour' }).click();

        await expectConeToward(page, 90);
    }
);

test("a long-pressed cell's weighted factors sum to its score", async ({
    page,
    user,
    property,
}) => {
    await signIn(page, user);
    await openProperty(page, property, 'Map');
    await page.getByRole('button', { name: 'Run scouting' }).click();
    await selectLayer(page, 'Deer Bedding');

    await page.mouse.move(PRESS_POINT.x, PRESS_POINT.y);
    await page.mouse.down();
    const dialog = page.getByRole('dialog', { name: 'Deer Bedding' });
    await expect(dialog).toBeVisible();
    await page.mouse.up();

    for (const name of ['Slope', 'Aspect', 'Cover', 'Funnel', 'Wind']) {
        await expect(dialog.getByRole('group', { name, exact: true })).toBeAttached();
    }
    const score = parseInt(await dialog.getByRole('img', { name: /^Score/ }).innerText(), 10);
    const factors = [...(await dialog.innerText()).matchAll(/(\d+) × ([\d.]+)% weight/g)];
    const weightedSum = factors.reduce(
        (sum, [, value, weightPct]) => sum + (Number(value) * Number(weightPct)) / 100,
        0
    );
    expect(score).toBeGreaterThan(0);
    expect(Math.abs(weightedSum - score)).toBeLessThanOrEqual(1);
});

test(
    'overlays are drawn while the map style does not answer',
    { tag: '@pixels' },
    async ({ page, user, property, standIns }) => {
        await page.route('**/map/styles/**', () => undefined);
        await standIns.setForecast({ windFromDeg: 90, windMph: 8 });
        await createStand(user, property);
        await signIn(page, user);
        await openProperty(page, property, 'Map');

        await expectConeToward(page, 270);
    }
);

test('a suggested site opens the Stand editor filled in', async ({ page, user, property }) => {
    await user.api.completeRun(property.id);
    await signIn(page, user);
    await openProperty(page, property, 'Map');

    await page
        .getByRole('button', { name: /^Suggested site/ })
        .first()
        .click();
    const siteName = await page.getByRole('dialog').getByRole('heading').innerText();
    await page.getByRole('button', { name: 'Place a stand here' }).click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(siteName);
    await expect(page.getByRole('checkbox', { checked: true }).first()).toBeAttached();
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('a long press stays open after the finger lifts', async ({ page, user, property }) => {
        await createStand(user, property);
        await signIn(page, user);
        await openProperty(page, property, 'Map');
        await expect(page.getByRole('button', { name: 'Stand: Test Stand' })).toBeVisible();
        const session = await page.context().newCDPSession(page);
        const dialog = page.getByRole('dialog', { name: 'Not scouted' });

        // Beside the dialog, where a stray click would land on the scrim and close it.
        const touchPoints = [{ x: 100, y: 260 }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
        await expect(dialog).toBeVisible();
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

        await dialog.getByRole('button', { name: 'Close' }).tap();
        await expect(dialog).toBeHidden();
    });
});
