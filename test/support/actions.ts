import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../dev/src/api-client';

/** Loads the app and signs in through its form, ending on the Properties screen. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
    await page.goto('/');
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
}

/** Opens a property from the Properties screen, and then one of its tabs if `tabName` is given. */
export async function openProperty(
    page: Page,
    { name }: { name: string },
    tabName?: string
): Promise<void> {
    await page.getByRole('button', { name }).first().click();
    if (tabName) await page.getByRole('tab', { name: tabName }).click();
}
