import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';
import { listSeriousViolations } from './support/accessibility';

/** Finds a field of the visible form. The stack keeps Sign-in in the document under Register. */
function getField(page: Page, label: string) {
    return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

async function submitRegistration(page: Page, email: string): Promise<void> {
    await page.goto('/');
    await page.getByRole('button', { name: 'Create an account' }).click();
    await getField(page, 'Name').fill('Dale Horn');
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(randomUUID());
    await page.getByRole('button', { name: 'Create account' }).click();
}

async function signOut(page: Page): Promise<void> {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

test('registering opens an empty Properties list', async ({ page }) => {
    await submitRegistration(page, `${randomUUID()}@example.com`);
    await expect(page.getByRole('heading', { name: 'Draw your first property' })).toBeVisible();
});

test('registering an address twice shows the reason on the form', async ({ page, user }) => {
    await submitRegistration(page, user.email);
    await expect(page.getByRole('alert')).toContainText('already');
});

test("signing in lists the user's property", async ({ page, user, property }) => {
    await signIn(page, user);
    await expect(page.getByRole('button', { name: property.name })).toContainText(
        /160 acres.*Owner.*0 stands/
    );
});

test('signing in ignores case and spaces around the address', async ({ page, user }) => {
    await signIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText(user.email, { exact: true })).toBeVisible();
});

test('the return key moves to the password and then signs in', async ({ page, user }) => {
    await page.goto('/');
    await getField(page, 'E-mail').fill(user.email);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
    await page.keyboard.insertText(user.password);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
});

test('a wrong password shows the reason on the form', async ({ page, user }) => {
    await page.goto('/');
    await getField(page, 'E-mail').fill(user.email);
    await getField(page, 'Password').fill('not the password');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('the session survives a restart', async ({ page, user }) => {
    await signIn(page, user);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
});

test('signing out survives a restart', async ({ page, user }) => {
    await signIn(page, user);
    await signOut(page);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('Sign-in with errors passes the accessibility rules', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    expect(await listSeriousViolations(page)).toEqual([]);
});
