import { expect, openProperty, signIn, test } from './support';
import { expectBaseMap, pickMapOption, servePlainTiles } from './support/map';
import { controlStore, subscribe } from './support/store';

test.beforeEach(({ page }) => servePlainTiles(page));

test(
    'a free user gets the Paywall and then the satellite map',
    { tag: '@pixels' },
    async ({ page, user, property }) => {
        await signIn(page, user);
        await openProperty(page, property, 'Map');
        await expectBaseMap(page, 'topo');

        await pickMapOption(page, 'Satellite');
        await expect(page.getByText('The satellite map comes with Pro.')).toBeVisible();
        await page.getByRole('button', { name: /^Subscribe/ }).click();

        await expectBaseMap(page, 'satellite');
    }
);

test(
    'the map returns to topo after Pro lapses',
    { tag: '@pixels' },
    async ({ page, user, property }) => {
        await subscribe(user);
        await signIn(page, user);
        await openProperty(page, property, 'Map');
        await pickMapOption(page, 'Satellite');
        await expectBaseMap(page, 'satellite');

        await controlStore(user, 'expire');
        await page.reload();
        await openProperty(page, property, 'Map');

        await expectBaseMap(page, 'topo');
    }
);
