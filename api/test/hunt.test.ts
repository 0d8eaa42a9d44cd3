import { HOUR_MS, MINUTE_MS, toTimestamp } from '@leeside/core/time';
import { FORECAST_HOUR } from './support/collections';
import { setUpFixture, setUpServer } from './support/fixtures';
import {
    createHunt,
    createProperty,
    createSharedStand,
    createStand,
    HUNT_FIELDS,
} from './support/records';
import { startTestApi } from './support/test-api';

const api = setUpServer(startTestApi);
const farm = setUpFixture(() => createSharedStand(api));

const getTimestampIn = (offsetMs: number) => toTimestamp(Date.now() + offsetMs);

test('optional fields default to null', async () => {
    const hunt = await createHunt(farm.owner, farm.stand.id);

    expect(hunt).toMatchObject({ notes: null, forecast: null, predictedScore: null });
});

test('attributes a hunt log to the caller, whatever userId it carries', async () => {
    const hunt = await createHunt(farm.member, farm.stand.id, { userId: farm.owner.id });

    expect(hunt.userId).toBe(farm.member.id);
});

test.each([
    '2025-11-08T06:15-06:00',
    '2025-11-08T06:15:00-0600',
    '2025-11-08 06:15:00.000000-06',
    ' 2025-11-08t12:15:00z ',
])('converts the time "%s" to UTC', async (start) => {
    const hunt = await createHunt(farm.owner, farm.stand.id, { start });

    expect(hunt.start).toBe('2025-11-08T12:15:00.000Z');
});

test('stores only the known members of a forecast', async () => {
    const hunt = await createHunt(farm.owner, farm.stand.id, {
        forecast: { ...FORECAST_HOUR, extra: 1 },
    });

    expect(hunt.forecast).toEqual(FORECAST_HOUR);
});

test('tolerates a client clock that runs five minutes fast', async () => {
    const interval = { start: getTimestampIn(-HOUR_MS), end: getTimestampIn(5 * MINUTE_MS) };

    expect(await createHunt(farm.owner, farm.stand.id, interval)).toMatchObject(interval);
});

test.each([
    ['after the start', { end: HUNT_FIELDS.start }],
    [
        'start in the future',
        { start: getTimestampIn(2 * HOUR_MS), end: getTimestampIn(3 * HOUR_MS) },
    ],
    ['end in the future', { start: getTimestampIn(-HOUR_MS), end: getTimestampIn(2 * HOUR_MS) }],
    ['at most 24 hours', { end: '2025-11-09T12:01:00.000Z' }],
    ['with a time zone', { start: '2025-11-08T06:00:00' }],
    ['deer seen', { deerSeen: -1 }],
    ['at most 2000 characters', { notes: 'x'.repeat(2001) }],
])('refuses invalid input with "%s"', async (expectedMessage, overrides) => {
    const response = await farm.owner.http
        .post('/hunts')
        .send({ ...HUNT_FIELDS, standId: farm.stand.id, ...overrides });

    expect(response.body).toEqual({
        statusCode: 400,
        message: expect.stringContaining(expectedMessage),
    });
});

test('checks an edited start against the stored end', async () => {
    const hunt = await createHunt(farm.owner, farm.stand.id);

    const response = await farm.owner.http
        .put(`/hunts/${hunt.id}`)
        .send({ version: 1, start: '2025-11-08T16:00:00.000Z' });

    expect(response.body.message).toBe('The end must be after the start.');
});

test("lists every member's logs of one stand, newest first", async () => {
    const otherStand = await createStand(farm.owner, farm.property.id);
    const earlierHunt = await createHunt(farm.owner, farm.stand.id);
    const laterHunt = await createHunt(farm.member, farm.stand.id, {
        start: '2025-11-08T13:00:00.000Z',
    });
    await createHunt(farm.owner, otherStand.id);

    const response = await farm.member.http.get('/hunts').query({ standId: farm.stand.id });

    expect(response.body).toEqual([laterHunt, earlierHunt]);
});

test('accepts a log for an archived stand', async () => {
    await createHunt(farm.owner, farm.stand.id);
    await farm.owner.http.delete(`/stands/${farm.stand.id}`).expect(204);

    expect(await createHunt(farm.owner, farm.stand.id)).toMatchObject({ standId: farm.stand.id });
});

test('moves a log to another stand on the property', async () => {
    const hunt = await createHunt(farm.owner, farm.stand.id);
    const otherStand = await createStand(farm.owner, farm.property.id);

    const response = await farm.owner.http
        .put(`/hunts/${hunt.id}`)
        .send({ version: 1, standId: otherStand.id });

    expect(response.body.standId).toBe(otherStand.id);
});

test('refuses to move a log to another property', async () => {
    const memberProperty = await createProperty(farm.member);
    const memberStand = await createStand(farm.member, memberProperty.id);
    const hunt = await createHunt(farm.member, farm.stand.id);

    const response = await farm.member.http
        .put(`/hunts/${hunt.id}`)
        .send({ version: 1, standId: memberStand.id });

    expect(response.status).toBe(400);
});
