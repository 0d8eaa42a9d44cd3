import { getDestination } from '@leeside/core/geo';
import type { Claim, Property } from '@leeside/core/model';
import {
    addDays,
    getLocalDate,
    listDayHours,
    resolveLocalTime,
    toTimestamp,
} from '@leeside/core/time';
import type { Page } from '@playwright/test';
import { type Account, createStand, expect, registerUser, signIn, test } from './support';
import { disconnectApi, RECONNECT, reconnectApi } from './support/connection';
import {
    claimAnswer,
    getAnswer,
    openPlan,
    setPropertyTime,
    STEADY_NORTHWEST_WIND,
} from './support/plan';

async function openPlanAtNight(page: Page, account: Account, property: Property): Promise<void> {
    await setPropertyTime(page, property, '22:00');
    await signIn(page, account);
    await openPlan(page);
}

test.beforeEach(async ({ user, property, location, standIns }) => {
    await standIns.setForecast(STEADY_NORTHWEST_WIND);
    const stand = await createStand(user, property, { name: 'Oak Saddle' });
    await createStand(user, property, {
        name: 'Creek Blind',
        goodWinds: ['S'],
        ...getDestination(location, 45, 300),
    });
    const sitDate = addDays(getLocalDate(Date.now(), property.timeZone), -8);
    const [start, end] = ['07:00', '09:00'].map((time) =>
        toTimestamp(resolveLocalTime(sitDate, time, property.timeZone))
    );
    await user.api.post('/hunts', { standId: stand.id, start, end, deerSeen: 1 });
});

test('the plan opens on one answer, with the runner-up and why it lost', async ({
    page,
    user,
    property,
}) => {
    await user.api.completeRun(property.id);

    await openPlanAtNight(page, user, property);

    await expect(getAnswer(page)).toHaveAccessibleName(
        /^Tomorrow morning Oak Saddle \d+ \w+ Be settled by \d:\d[05] AM\. NW 8 mph carries your scent over the [a-z ]+\. Rested 9 days\./
    );
    await expect(page.getByRole('button', { name: 'Claim this sit' })).toBeInViewport({ ratio: 1 });
    await expect(
        page.getByRole('button', { name: 'Creek Blind NW 8 mph is wrong for this stand.' })
    ).toBeVisible();
});

test('a sit in the week grid can be claimed and released', async ({ page, user, property }) => {
    await openPlanAtNight(page, user, property);
    const dialog = page.getByRole('dialog', { name: 'Oak Saddle', exact: true });

    await page.getByRole('button', { name: 'Oak Saddle, Tomorrow evening: 83, Good' }).click();
    await dialog.getByRole('button', { name: 'Claim this sit' }).click();
    await expect(dialog.getByText('This sit is yours.')).toBeVisible();
    expect(await user.api.get('/claims')).toMatchObject([{ userId: user.user.id }]);

    await dialog.getByRole('button', { name: 'Release' }).click();
    await page.getByRole('button', { name: 'Release claim' }).click();
    await expect.poll(() => user.api.get('/claims')).toEqual([]);
});

test('in a wrong wind the plan says to stay out, and names the next good sit', async ({
    page,
    user,
    property,
    standIns,
}) => {
    const { timeZone } = property;
    const tomorrow = addDays(getLocalDate(Date.now(), timeZone), 1);
    const hours = listDayHours(tomorrow, timeZone)
        .slice(0, 12)
        .map((hourStartMs) => ({ hourStart: toTimestamp(hourStartMs), windFromDeg: 90 }));
    await standIns.setForecast({ ...STEADY_NORTHWEST_WIND, hours });

    await openPlanAtNight(page, user, property);

    await expect(page.getByRole('heading', { name: 'Stay out' })).toBeVisible();
    await expect(getAnswer(page)).toHaveAccessibleName(/^Tomorrow evening Oak Saddle/);
});

test('of two members who race for one stand, one gets it and the other is told who', async ({
    page,
    openSecondDevice,
    urls,
    user,
    property,
}) => {
    const member = await registerUser('Mel');
    await member.api.post('/properties/join', { code: property.inviteCode });
    const hunters = [
        { account: user, device: page },
        { account: member, device: await openSecondDevice() },
    ];
    for (const { account, device } of hunters) {
        await openPlanAtNight(device, account, property);
        await expect(getAnswer(device)).toContainText('Oak Saddle');
        await disconnectApi(device, urls.api);
        await claimAnswer(device);
        await expect(device.getByText('Unconfirmed until you have signal.')).toBeVisible();
    }

    await Promise.all(
        hunters.map(async ({ device }) => {
            await reconnectApi(device);
            await expect(device.getByText(/^Unconfirmed/)).toHaveCount(0, RECONNECT);
        })
    );

    const claims = await user.api.get<Claim[]>('/claims');
    expect(claims).toHaveLength(1);
    const [winner, loser] = claims[0].userId === user.user.id ? hunters : hunters.toReversed();
    const winnerName = winner.account.user.displayName;
    await expect(winner.device.getByText('This sit is yours.')).toBeVisible();
    await expect(loser.device.getByRole('alert')).toContainText(
        `${winnerName} has already claimed Oak Saddle`
    );
    await expect(loser.device.getByText(`${winnerName} at Oak Saddle`)).toBeVisible();
    await expect(getAnswer(loser.device)).toContainText('Tomorrow evening');
});
