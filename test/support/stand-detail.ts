import type { Property, Stand } from '@leeside/core/model';
import {
    floorToHour,
    listDayHours,
    type LocalDate,
    type LocalTime,
    resolveLocalTime,
} from '@leeside/core/time';
import type { Locator, Page } from '@playwright/test';
import { openProperty } from './actions';

/**
 * Sets the page's clock back to the start of the current hour, so that neither the hour nor the
 * date changes during a test. Returns that instant.
 */
export async function rewindClockToHour(page: Page): Promise<number> {
    const nowMs = floorToHour(Date.now());
    await page.clock.setSystemTime(nowMs);
    return nowMs;
}

export class StandDetailPage {
    constructor(
        private readonly page: Page,
        private readonly property: Property
    ) {}

    /** Navigates from the Properties screen. */
    static async open(page: Page, property: Property, stand: Stand): Promise<StandDetailPage> {
        await openProperty(page, property, 'Stands');
        await page.getByRole('button', { name: stand.name }).click();
        return new StandDetailPage(page, property);
    }

    async selectTomorrow(): Promise<void> {
        await this.page.getByRole('radio', { name: /^Tomorrow/ }).click();
    }

    /** Taps the bar of an hour. `date` must be the selected day. */
    async tapHour(date: LocalDate, time: LocalTime): Promise<void> {
        const { timeZone } = this.property;
        const hourStarts = listDayHours(date, timeZone);
        const index = hourStarts.indexOf(resolveLocalTime(date, time, timeZone));
        const strip = this.page.getByRole('slider', { name: 'Hour' });
        const { width, height } = (await strip.locator('svg').boundingBox())!;
        const x = ((index + 0.5) / hourStarts.length) * width;
        await strip.click({ position: { x, y: height / 2 } });
    }

    getBreakdownTitle(): Locator {
        return this.page.getByRole('heading', { name: /^Why / });
    }

    getFactor(label: string): Locator {
        return this.page.getByRole('group', { name: label, exact: true });
    }
}
