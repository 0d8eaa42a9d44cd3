import {
    addDays,
    floorToHour,
    getLocalDate,
    resolveLocalTime,
    toTimestamp,
} from '@leeside/core/time';
import { createProperty, createStand, expect, signIn, test } from './support';
import { rewindClockToHour, StandDetailPage } from './support/stand-detail';

const MILD_WEATHER = { temperatureF: 41, windMph: 8, precipitationPct: 0 };

test('the wind factor is 100 in a good NW wind and 0 in a SE wind', async ({
    page,
    user,
    property,
    standIns,
}) => {
    const { timeZone } = property;
    const tomorrow = addDays(getLocalDate(await rewindClockToHour(page), timeZone), 1);
    const hourStart = toTimestamp(resolveLocalTime(tomorrow, '07:00', timeZone));
    await standIns.setForecast({
        ...MILD_WEATHER,
        windFromDeg: 135,
        hours: [{ hourStart, windFromDeg: 315 }],
    });
    const stand = await createStand(user, property, { goodWinds: ['NW'] });
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await detail.selectTomorrow();

    await detail.tapHour(tomorrow, '07:00');
    await expect(detail.getBreakdownTitle()).toHaveText('Why 7 AM scores 83');
    await expect(detail.getFactor('Wind direction')).toContainText(/100 × 25%.*from the NW/);

    await page.getByRole('button', { name: 'Next hour' }).click();
    await expect(detail.getBreakdownTitle()).toHaveText('Why 8 AM scores 58');
    await expect(detail.getFactor('Wind direction')).toContainText(/\D0 × 25%.*from the SE/);
});

test('with sunrise at 6:52, 5 AM loses 50 points and 6 AM is in legal light', async ({
    page,
    user,
}) => {
    // The sun rose at 6:52 here on this date. No forecast covers it, so a legal hour scores 43.
    const date = '2025-11-11';
    const property = await createProperty(user, { lat: 41, lon: -92.2 });
    await page.clock.setSystemTime(resolveLocalTime(date, '04:30', property.timeZone));
    const stand = await createStand(user, property);
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await expect(page.getByText('Sunrise 6:52 AM')).toBeVisible();

    await detail.tapHour(date, '05:00');
    await expect(detail.getFactor('Light')).toContainText(/−50.*Outside legal light/);
    await expect(detail.getBreakdownTitle()).toHaveText('Why 5 AM scores 0');

    await detail.tapHour(date, '06:00');
    await expect(detail.getFactor('Light')).toContainText('Inside legal light 6:22–7:00 AM');
    await expect(detail.getBreakdownTitle()).toHaveText('Why 6 AM scores 43');
});

test('a phone set to Tokyo shows the same scores as one at the property', async ({
    browser,
    user,
    property,
}) => {
    const stand = await createStand(user, property);
    await user.api.completeRun(property.id);
    const nowMs = floorToHour(Date.now());

    async function readStandDetail(timezoneId: string, locale: string): Promise<string> {
        const page = await browser.newPage({ timezoneId, locale });
        await page.clock.setSystemTime(nowMs);
        await signIn(page, user);
        const detail = await StandDetailPage.open(page, property, stand);
        await expect(page.getByText(/^Weather: /)).toBeVisible();
        await expect(detail.getFactor('Terrain')).not.toContainText('No scouting results');
        await expect(page.getByRole('slider', { name: 'Hour' })).toContainText('12 PM');
        const snapshot = await page.locator('body').ariaSnapshot();
        await page.close();
        return snapshot;
    }

    const expected = await readStandDetail(property.timeZone, 'en-US');
    expect(expected).toMatch(/Legal light.*Why \d+ [AP]M scores \d+/s);
    expect(await readStandDetail('Asia/Tokyo', 'ja-JP')).toBe(expected);
});
