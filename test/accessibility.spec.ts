import type { Page } from '@playwright/test';
import { SAMPLE_LOGIN, SAMPLE_PROPERTY } from '../dev/src/sample/sample-farm';
import { seedSampleData } from '../dev/src/sample/seed';
import { expect, openProperty, signIn, test } from './support';
import {
    collectConsoleWarnings,
    listSeriousViolations,
    listSmallTargets,
} from './support/accessibility';

type Name = string | RegExp;

/** A point of the Map tab that lies on the sample farm, clear of its markers. */
const CELL_POINT = { x: 75, y: 500 };

function clickButton(page: Page, name: Name): Promise<void> {
    return page.getByRole('button', { name, exact: true }).first().click();
}

function clickTab(page: Page, name: string): Promise<void> {
    return page.getByRole('tab', { name }).click();
}

/** Audits the screen once `readyText` is visible. Soft assertions report every screen in one run. */
function auditScreen(page: Page, screenName: string, readyText: Name): Promise<void> {
    return test.step(screenName, async () => {
        await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
        // A modal that is still fading in has a lower contrast.
        await page.waitForFunction(() => document.getAnimations().length === 0);
        expect.soft(await listSmallTargets(page), 'targets under 44 points').toEqual([]);
        expect.soft(await listSeriousViolations(page), 'light theme').toEqual([]);
        await page.emulateMedia({ colorScheme: 'dark' });
        expect.soft(await listSeriousViolations(page, 'color-contrast'), 'dark theme').toEqual([]);
        await page.emulateMedia({ colorScheme: 'light' });
    });
}

async function auditProperty(page: Page) {
    await openProperty(page, SAMPLE_PROPERTY);
    await auditScreen(page, 'Map', 'Stand Placement');
    await page.mouse.move(CELL_POINT.x, CELL_POINT.y);
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
    await auditScreen(page, 'Cell explanation', 'Aspect');
    await clickButton(page, 'Close');
    await clickButton(page, 'Trails and zones');
    await auditScreen(page, 'Trails and zones', 'Field Road');
    await clickButton(page, 'Back');

    await clickTab(page, 'Stands');
    await auditScreen(page, 'Stands', 'Add stand');
    await clickButton(page, /The Saddle/);
    await auditScreen(page, 'Stand detail', 'Hunt log');
    await clickButton(page, 'Log a sit');
    await auditScreen(page, 'Sit editor', 'Deer seen');
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');

    await clickTab(page, 'Assessment');
    await auditScreen(page, 'Assessment', 'Bars start at');
    await clickTab(page, 'Members');
    await auditScreen(page, 'Members', '2 hunters');
    await clickButton(page, 'Back');
}

async function auditVault(page: Page) {
    await clickTab(page, 'Vault');
    await auditScreen(page, 'Vault', 'Splits');
    await clickButton(page, /Splits/);
    await auditScreen(page, 'Buck detail', 'Add photos');
    await clickButton(page, /^Photo 1/);
    await auditScreen(page, 'Photo viewer', /\d of \d/);
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
}

test('the signed-out screens are accessible and log no warning', async ({ page }) => {
    const warnings = collectConsoleWarnings(page);

    await page.goto('/');
    await auditScreen(page, 'Sign-in', 'Password');
    await clickButton(page, /Create an account/);
    await auditScreen(page, 'Register', /name/i);

    expect(warnings).toEqual([]);
});

test('the main screens are accessible and log no warning', async ({ page, urls }) => {
    test.slow();
    await seedSampleData(urls.api);
    const warnings = collectConsoleWarnings(page);

    await signIn(page, SAMPLE_LOGIN);
    await auditScreen(page, 'Properties', SAMPLE_PROPERTY.name);
    await auditProperty(page);
    await clickTab(page, 'Plan');
    await auditScreen(page, 'Plan', 'This week');
    await clickButton(page, /^Oak Point, /);
    await auditScreen(page, 'Planned sit', 'Stand details');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /min walk/ })
        .click();
    await auditScreen(page, 'Walk-in', 'Quiet pace');
    await clickButton(page, 'Back');
    await auditVault(page);
    await clickTab(page, 'Settings');
    await auditScreen(page, 'Settings', 'Free plan');
    await clickButton(page, 'Go Pro');
    await auditScreen(page, 'Paywall', /^Subscribe/);

    expect(warnings).toEqual([]);
});
