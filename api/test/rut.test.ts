import { RUT_CALENDARS, toMonthDay } from '@leeside/core/rut';
import type { RutCalendarDto } from '../src/rut/interfaces/rut-calendar.dto';
import { setUpServer } from './support/fixtures';
import { startTestApi, type TestUser } from './support/test-api';

const api = setUpServer(startTestApi);
let user: TestUser;

beforeAll(async () => {
    user = await api.registerUser();
});

test('serves the calendars that the app bundles', async () => {
    const calendars: RutCalendarDto[] = (await user.http.get('/rut-calendars')).body;
    expect(
        calendars.map(({ state, region, basis, peakStart, peakEnd }) => ({
            state,
            region,
            basis,
            peakStart: toMonthDay(peakStart),
            peakEnd: toMonthDay(peakEnd),
        }))
    ).toEqual(RUT_CALENDARS);
});

test('lists a state’s default calendar first, with its phase dates', async () => {
    const { body } = await user.http.get('/rut-calendars/ms').expect(200);
    expect(body[0]).toMatchObject({
        state: 'MS',
        region: null,
        seekStart: expect.stringMatching(/^\d{4}-12-11$/),
        postEnd: expect.stringMatching(/^\d{4}-01-22$/),
    });
});

test('serves the national median for a state without a calendar', async () => {
    const { body } = await user.http.get('/rut-calendars/NV').expect(200);
    expect(body).toMatchObject([{ state: 'NV', isNationalMedian: true }]);
});

test('refuses an unknown state code', async () => {
    expect((await user.http.get('/rut-calendars/ZZ')).status).toBe(400);
});
