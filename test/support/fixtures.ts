import type { LatLon, Property } from '@leeside/core/model';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import type { Account } from '../../dev/src/api-client';
import { createProperty, registerUser } from './builders';
import { StandInControls } from './stand-in-controls';
import { getServerUrls, type ServerUrls } from './urls';

interface Fixtures {
    urls: ServerUrls;
    standIns: StandInControls;
    /** Timber in generated hill country, in the Central time zone, that no other test uses. */
    location: LatLon;
    /** A newly registered user on the free plan. */
    user: Account;
    /** A property of `user` around `location`, with no stands and no run. */
    property: Property;
    /** Opens a page with storage of its own, as on another phone. */
    openSecondDevice: () => Promise<Page>;
}

function collectPageErrors(context: BrowserContext, errors: string[]): void {
    context.on('weberror', (webError) => {
        errors.push(webError.error().stack || String(webError.error()));
    });
}

export const test = base.extend<Fixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    urls: ({}, use) => use(getServerUrls()),
    baseURL: ({ urls }, use) => use(urls.app),
    standIns: async ({ urls }, use, { testId }) => {
        await use(await StandInControls.reserveLocation(urls.standIns, testId));
    },
    location: ({ standIns }, use) => use(standIns.location),
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    user: async ({}, use) => use(await registerUser()),
    property: async ({ user, location }, use) => use(await createProperty(user, location)),

    context: async ({ context }, use) => {
        const errors: string[] = [];
        collectPageErrors(context, errors);
        await use(context);
        expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    openSecondDevice: async ({ browser }, use) => {
        const errors: string[] = [];
        const context = await browser.newContext();
        collectPageErrors(context, errors);
        await use(() => context.newPage());
        await context.close();
        expect(errors, 'uncaught errors on the second device').toEqual([]);
    },
});
