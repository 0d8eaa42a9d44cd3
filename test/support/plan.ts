import type { Property } from '@leeside/core/model';
import { addDays, getLocalDate, type LocalTime, resolveLocalTime } from '@leeside/core/time';
import type { Locator, Page } from '@playwright/test';

export const STEADY_NORTHWEST_WIND = {
    windFromDeg: 315,
    windMph: 8,
    temperatureF: 40,
    precipitationPct: 0,
};

/** Sets the page's clock to `time` at the property, `dayOffset` days from the real date. */
export async function setPropertyTime(
    page: Page,
    { timeZone }: Property,
    time: LocalTime,
    dayOffset = 0
): Promise<void> {
    const date = addDays(getLocalDate(Date.now(), timeZone), dayOffset);
    await page.clock.setSystemTime(resolveLocalTime(date, time, timeZone));
}

export function openPlan(page: Page): Promise<void> {
    return page.getByRole('tab', { name: 'Plan' }).click();
}

/** Locates the feature card of the recommended sit. */
export function getAnswer(page: Page): Locator {
    return page.getByRole('button', { name: /Be settled by/ });
}

export function claimAnswer(page: Page): Promise<void> {
    return page.getByRole('button', { name: 'Claim this sit' }).click();
}
