import { readFile } from 'node:fs/promises';
import type { Property } from '@leeside/core/model';
import { formatCode } from '@leeside/core/validation';
import type { Page } from '@playwright/test';
import { createStand, expect, openProperty, registerUser, signIn, test } from './support';

async function joinWithCode(page: Page, code: string): Promise<void> {
    await page.getByRole('button', { name: 'Join with code' }).click();
    await page.getByLabel('Invite code').fill(code);
    await page.getByRole('button', { name: 'Join property' }).click();
}

async function registerMember({ inviteCode }: Property) {
    const member = await registerUser('Mel Ortiz');
    await member.api.post('/properties/join', { code: inviteCode });
    return member;
}

test('a shared code makes a second user a member, with the map centered on the boundary', async ({
    page,
    user,
    property,
    openSecondDevice,
}) => {
    // The stand marks the center of the boundary.
    await createStand(user, property);
    await signIn(page, user);
    await openProperty(page, property, 'Members');
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share' }).click();
    const invitation = await readFile(await (await downloadEvent).path(), 'utf8');
    const [code] = /\w{4}-\w{4}/.exec(invitation)!;

    const memberPage = await openSecondDevice();
    await signIn(memberPage, await registerUser());
    await joinWithCode(memberPage, code.toLowerCase());

    const pin = memberPage
        .getByRole('button', { name: 'Stand: Test Stand' })
        .locator('[aria-hidden]');
    const { x, y, width, height } = (await pin.boundingBox())!;
    const viewport = memberPage.viewportSize()!;
    expect(x + width / 2).toBeCloseTo(viewport.width / 2, -1);
    // The map centers in the space between its top and bottom controls.
    expect(Math.abs(y + height / 2 - viewport.height / 2)).toBeLessThan(viewport.height / 10);
    await memberPage.getByRole('button', { name: 'Back' }).click();
    await expect(memberPage.getByRole('button', { name: property.name })).toContainText('Member');
});

test('copying puts the code on the clipboard', async ({ page, context, user, property }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, user);
    await openProperty(page, property, 'Members');

    await page.getByRole('button', { name: 'Copy' }).click();

    await expect
        .poll(() => page.evaluate('navigator.clipboard.readText()'))
        .toBe(formatCode(property.inviteCode!));
});

test("a removed member's phone drops the property", async ({
    page,
    user,
    property,
    openSecondDevice,
}) => {
    const memberPage = await openSecondDevice();
    await signIn(memberPage, await registerMember(property));
    await expect(memberPage.getByText(property.name, { exact: true })).toBeVisible();
    await signIn(page, user);
    await openProperty(page, property, 'Members');

    await page.getByRole('button', { name: 'Remove Mel Ortiz' }).click();
    await page.getByRole('button', { name: 'Remove member' }).click();

    await expect(page.getByRole('heading', { name: '1 hunter' })).toBeVisible();
    await memberPage.reload();
    await expect(memberPage.getByText('Draw your first property')).toBeVisible();
});

test('leaving a property returns to a list without it', async ({ page, property }) => {
    await signIn(page, await registerMember(property));
    await openProperty(page, property, 'Members');

    await page.getByRole('button', { name: 'Leave this property' }).click();
    await page.getByRole('button', { name: 'Leave property' }).click();

    await expect(page.getByRole('heading', { name: 'Draw your first property' })).toBeVisible();
});

test('deleting an account names its shared property and takes it from the members', async ({
    page,
    user,
    property,
}) => {
    const member = await registerMember(property);
    await signIn(page, user);
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.getByRole('button', { name: 'Delete account' }).click();
    await expect(page.getByRole('dialog')).toContainText('Test Farm (1 member)');
    await page.getByRole('button', { name: 'Delete everything' }).click();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await member.api.get('/properties')).toEqual([]);
});
