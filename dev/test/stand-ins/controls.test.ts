import { getDistanceM } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { createTransport } from 'nodemailer';
import { StandInControls } from '../../../test/support/stand-in-controls';
import { type Service, type StandIns, startStandIns } from '../../src/stand-ins';
import { waitUntil } from '../../src/wait-until';

const onMail = jest.fn();
let standIns: StandIns;
let controls: StandInControls;
let otherControls: StandInControls;

beforeAll(async () => {
    standIns = await startStandIns({ onMail });
});

beforeEach(async () => {
    controls = await StandInControls.reserveLocation(standIns.url, 'same key');
    otherControls = await StandInControls.reserveLocation(standIns.url, 'same key');
});

afterAll(() => standIns.close());

function fetchPoint({ lat, lon }: LatLon) {
    return fetch(`${standIns.environment.WEATHER_URL}/points/${lat},${lon}`);
}

function sendMail(to: string, text: string) {
    const { SMTP_URL, MAIL_FROM } = standIns.environment;
    return createTransport(SMTP_URL).sendMail({ from: MAIL_FROM, to, subject: 'Code', text });
}

test('reserves distant locations for a repeated key', () => {
    expect(getDistanceM(controls.location, otherControls.location)).toBeGreaterThan(8000);
});

test('takes a service down at one location only', async () => {
    await controls.setFault('weather', 'down');
    expect((await fetchPoint(controls.location)).status).toBe(503);
    expect((await fetchPoint(otherControls.location)).status).toBe(200);
});

test('leaves other services up at a location with a fault', async () => {
    await controls.setFault('elevation', 'down');
    expect((await fetchPoint(controls.location)).status).toBe(200);
});

test('sends nonsense under status 200', async () => {
    await controls.setFault('weather', 'nonsense');
    const response = await fetchPoint(controls.location);
    expect(response.status).toBe(200);
    expect(await response.text()).toMatch(/^<h1>/);
});

test('holds a slow request until the fault changes', async () => {
    await controls.setFault('weather', 'slow');
    const heldResponse = fetchPoint(controls.location);
    await waitUntil(
        'the request arrives',
        async () => (await controls.countRequests('weather')) > 0
    );

    await controls.setFault('weather', 'down');

    expect((await heldResponse).status).toBe(503);
});

test('restores a service when its fault is cleared', async () => {
    await controls.setFault('weather', 'down');
    await controls.setFault('weather', null);
    expect((await fetchPoint(controls.location)).status).toBe(200);
});

test('counts requests by service and location', async () => {
    await fetchPoint(controls.location);
    await fetchPoint(controls.location);
    await fetchPoint(otherControls.location);
    expect(await controls.countRequests('weather')).toBe(2);
    expect(await controls.countRequests('elevation')).toBe(0);
});

test('refuses an unknown service name', async () => {
    await expect(controls.countRequests('wether' as Service)).rejects.toThrow('service must be');
});

test('lists the mail of one recipient', async () => {
    await sendMail('first@example.com', 'Your code is 123456.');
    await sendMail('second@example.com', 'Your code is 654321.');
    expect(await controls.listMail('first@example.com')).toEqual([
        { to: ['first@example.com'], subject: 'Code', text: 'Your code is 123456.\n' },
    ]);
});

test('reports each message as it arrives', async () => {
    await sendMail('third@example.com', 'Hello');
    expect(onMail).toHaveBeenLastCalledWith(expect.objectContaining({ to: ['third@example.com'] }));
});
