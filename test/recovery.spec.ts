import type { Page } from '@playwright/test';
import { expect, test } from './support';

const NEW_PASSWORD = 'a new password';

async function requestCode(page: Page, email: string): Promise<void> {
    await page.goto('/');
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await page.getByRole('button', { name: 'Send code' }).click();
}

async function submitCode(page: Page, code: string): Promise<void> {
    await page.getByLabel('Code', { exact: true }).fill(code);
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('an e-mailed code sets a new password and signs in', async ({ page, user, standIns }) => {
    await requestCode(page, user.email);
    await expect.poll(() => standIns.listMail(user.email)).toHaveLength(1);
    const [message] = await standIns.listMail(user.email);

    await submitCode(page, /[A-Z\d]{4}-[A-Z\d]{4}/.exec(message.text)![0]);

    await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
    const session = await user.api.signIn({ email: user.email, password: NEW_PASSWORD });
    expect(session.user.id).toBe(user.user.id);
});

test('a wrong code shows the reason and keeps the new password', async ({ page, user }) => {
    await requestCode(page, user.email);

    await submitCode(page, 'AAAA-0000');

    await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
    await expect(page.getByLabel('New password')).toHaveValue(NEW_PASSWORD);
});
