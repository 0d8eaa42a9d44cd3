import type { HuntLog, Stand } from '@leeside/core/model';
import {
    addDays,
    DAY_MS,
    getLocalDate,
    HOUR_MS,
    resolveLocalTime,
    toTimestamp,
} from '@leeside/core/time';
import { type Account, createStand, expect, signIn, test } from './support';
import { rewindClockToHour, StandDetailPage } from './support/stand-detail';

function createSit(user: Account, stand: Stand, daysAgo: number): Promise<HuntLog> {
    const startMs = Date.now() - daysAgo * DAY_MS;
    return user.api.post('/hunts', {
        standId: stand.id,
        start: toTimestamp(startMs),
        end: toTimestamp(startMs + 3 * HOUR_MS),
        deerSeen: 4,
    });
}

function listSits(user: Account, stand: Stand): Promise<HuntLog[]> {
    return user.api.get(`/hunts?standId=${stand.id}`);
}

test('two sits in the past 7 days set pressure to 70', async ({ page, user, property }) => {
    const stand = await createStand(user, property);
    await createSit(user, stand, 9);
    await createSit(user, stand, 3);
    await rewindClockToHour(page);
    await signIn(page, user);
    const detail = await StandDetailPage.open(page, property, stand);
    await detail.selectTomorrow();
    await expect(detail.getFactor('Pressure')).toContainText('85 × 10%');

    await page.getByRole('button', { name: 'Log a sit' }).click();
    await page.getByRole('button', { name: 'Save sit' }).click();

    await expect(detail.getFactor('Pressure')).toContainText('70 × 10%');
    await expect.poll(() => listSits(user, stand)).toHaveLength(3);
});

test("a sit reaches the server in the property's time, with its forecast", async ({
    page,
    user,
    property,
}) => {
    const { timeZone } = property;
    const yesterday = addDays(getLocalDate(await rewindClockToHour(page), timeZone), -1);
    const stand = await createStand(user, property);
    await signIn(page, user);
    await StandDetailPage.open(page, property, stand);
    await expect(page.getByText(/^Weather: /)).toBeVisible();

    await page.getByRole('button', { name: 'Log a sit' }).click();
    await page.getByLabel('Date', { exact: true }).fill(yesterday);
    await page.getByLabel('Start', { exact: true }).fill('14:10');
    await page.getByLabel('End', { exact: true }).fill('16:40');
    await page.getByRole('button', { name: 'One deer more' }).click();
    await page.getByRole('button', { name: 'Save sit' }).click();

    await expect
        .poll(() => listSits(user, stand))
        .toMatchObject([
            {
                start: toTimestamp(resolveLocalTime(yesterday, '14:10', timeZone)),
                end: toTimestamp(resolveLocalTime(yesterday, '16:40', timeZone)),
                deerSeen: 1,
                forecast: {
                    hourStart: toTimestamp(resolveLocalTime(yesterday, '15:00', timeZone)),
                },
                predictedScore: expect.any(Number),
            },
        ]);
});

test('a sit can be edited and then deleted', async ({ page, user, property }) => {
    const stand = await createStand(user, property);
    await createSit(user, stand, 2);
    await signIn(page, user);
    await StandDetailPage.open(page, property, stand);

    await page.getByRole('button', { name: /^4 deer/ }).click();
    await page.getByLabel('Notes').fill('Does on the bench');
    await page.getByRole('button', { name: 'Save sit' }).click();
    await expect.poll(() => listSits(user, stand)).toMatchObject([{ notes: 'Does on the bench' }]);

    await page.getByRole('button', { name: 'Does on the bench' }).click();
    await page.getByRole('button', { name: 'Delete sit' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('No sits yet')).toBeVisible();
    await expect.poll(() => listSits(user, stand)).toEqual([]);
});

test('removing a stand that has sits keeps its history', async ({ page, user, property }) => {
    const stand = await createStand(user, property);
    await createSit(user, stand, 2);
    await signIn(page, user);
    await StandDetailPage.open(page, property, stand);

    await page.getByRole('button', { name: 'Edit stand' }).click();
    await page.getByRole('button', { name: 'Remove stand' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Archived stands' })).toBeVisible();
    await page.getByRole('button', { name: stand.name }).click();

    await expect(page.getByRole('button', { name: /^4 deer/ })).toBeVisible();
    await expect
        .poll(() => user.api.get(`/stands/${stand.id}`))
        .toMatchObject({ archivedAt: expect.any(String) });
});
