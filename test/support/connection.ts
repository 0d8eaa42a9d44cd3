import type { Page } from '@playwright/test';

/** Assertion options. After a long outage the next attempt can be 30 s away. */
export const RECONNECT = { timeout: 60_000 };

export async function disconnectApi(page: Page, apiUrl: string): Promise<void> {
    await page.context().route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectApi(page: Page): Promise<void> {
    return page.context().unrouteAll({ behavior: 'ignoreErrors' });
}
