import type { HttpRequest, HttpResponse } from '../../src/services/http.service';
import { ACTIVE_RUN_INTERVAL_MS, IDLE_INTERVAL_MS } from '../../src/services/sync/sync-engine';
import {
    buildProperty,
    buildRun,
    buildSnapshot,
    buildStand,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { flushPromises, TestDevice } from '../support/test-device';

const snapshot = buildSnapshot({ properties: [buildProperty()], stands: [buildStand()] });
const renamedStand = buildStand({ name: 'Bench', version: 2 });
const transport = jest.fn<Promise<HttpResponse>, [HttpRequest]>();

let device: TestDevice;

function renameStand(): Promise<void> {
    return device.writes.updateRecord('stands', STAND_ID, { name: renamedStand.name });
}

function createErrorResponse(status: number): HttpResponse {
    return { status, body: { statusCode: status, message: 'Refused.' } };
}

/** Starts a sync whose snapshot response is held until the returned function is called. */
async function startDelayedSync(): Promise<() => Promise<void>> {
    let respond: (response: HttpResponse) => void;
    transport.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
    void device.syncNow();
    await flushPromises();
    return () => {
        respond({ status: 200, body: snapshot });
        return flushPromises();
    };
}

beforeEach(async () => {
    transport.mockReset().mockRejectedValue(new Error('Network Error'));
    device = new TestDevice(transport);
    await device.seedSession('token', snapshot);
    await device.launchApp();
});

describe('scheduling', () => {
    test('doubles the retry delay up to a maximum, and never gives up', async () => {
        const delaysMs = [];
        device.userData.engine.startPolling();
        for (let attempt = 0; attempt < 1100; attempt++) {
            await flushPromises();
            delaysMs.push(...device.clock.listDelaysMs());
            device.clock.advanceBy(delaysMs[attempt]);
        }
        expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, ...Array(1095).fill(30_000)]);
    });

    test.each([
        ['done', IDLE_INTERVAL_MS],
        ['running', ACTIVE_RUN_INTERVAL_MS],
    ] as const)('with a %s run, polls after %i ms', async (status, delayMs) => {
        transport.mockResolvedValue({
            status: 200,
            body: { ...snapshot, properties: [], runs: [buildRun({ status })] },
        });
        device.userData.engine.startPolling();
        await flushPromises();
        expect(device.clock.listDelaysMs()).toEqual([delayMs]);
    });

    test('slows to the idle interval when a run never finishes', async () => {
        const runs = [buildRun({ status: 'queued' })];
        transport.mockResolvedValue({ status: 200, body: buildSnapshot({ runs }) });
        device.userData.engine.startPolling();
        for (let poll = 0; poll < 310; poll++) await device.syncNow();
        expect(device.clock.listDelaysMs()).toEqual([IDLE_INTERVAL_MS]);
    });

    test('sets no timer after polling stops', async () => {
        device.userData.engine.startPolling();
        device.userData.engine.stopPolling();
        await flushPromises();
        expect(device.clock.listDelaysMs()).toEqual([]);
    });
});

describe('a write stays pending', () => {
    test.each([
        ['a 500', createErrorResponse(500), 'serverError'],
        ['a 429', createErrorResponse(429), 'serverError'],
        ['a captive portal’s page', { status: 200, body: '<html></html>' }, 'offline'],
        ['a proxy’s 401', { status: 401, body: 'Unauthorized' }, 'offline'],
        ['a proxy’s 404', { status: 404, body: { error: 'no route' } }, 'offline'],
        ['JSON that is not the record', { status: 200, body: { captive: true } }, 'offline'],
    ])('after %s', async (_description, response, connection) => {
        transport.mockResolvedValue(response);
        await renameStand();
        await device.syncNow();
        expect(device.state).toMatchObject({
            sync: { connection },
            records: { queue: [{ status: 'pending' }] },
        });
    });
});

describe('the snapshot', () => {
    test('does not hide a write made during its request', async () => {
        const finishSync = await startDelayedSync();
        await renameStand();
        await finishSync();
        expect(device.getRecords('stands')[0].name).toBe('Bench');
    });

    test('does not hide a change that the server accepted during its request', async () => {
        const finishSync = await startDelayedSync();
        transport.mockResolvedValueOnce({
            status: 200,
            body: buildProperty({ inviteCode: 'NEWC2DE2' }),
        });
        await device.userData.serverActions.resetInviteCode(PROPERTY_ID);
        await finishSync();
        expect(device.getRecords('properties')[0].inviteCode).toBe('NEWC2DE2');
    });

    test('is not needed for an accepted write to survive a restart', async () => {
        transport.mockResolvedValueOnce({ status: 200, body: renamedStand });
        await renameStand();
        await device.syncNow();
        await device.launchApp();
        expect(device.getRecords('stands')).toEqual([renamedStand]);
    });

    test('still arrives while the server fails a write', async () => {
        const body = { ...snapshot, runUsage: { month: '2026-11', runCount: 4 } };
        transport.mockImplementation(async ({ path }) =>
            path === '/sync' ? { status: 200, body } : createErrorResponse(500)
        );
        await renameStand();
        await device.syncNow();
        expect(device.state.records.view?.runUsage.runCount).toBe(4);
    });

    test('keeps the identity of the collections that did not change', async () => {
        const properties = device.getRecords('properties');
        transport.mockResolvedValueOnce({
            status: 200,
            body: { ...snapshot, stands: [renamedStand] },
        });
        await device.syncNow();
        expect(device.getRecords('stands')).toEqual([renamedStand]);
        expect(device.getRecords('properties')).toBe(properties);
    });

    test('is requested with the last ETag', async () => {
        transport.mockResolvedValueOnce({ status: 200, body: buildSnapshot(), etag: '"1"' });
        await device.syncNow();
        transport.mockResolvedValueOnce({ status: 304, body: '' });
        await device.syncNow();
        expect(transport.mock.lastCall?.[0].headers).toMatchObject({ 'If-None-Match': '"1"' });
        expect(device.state.sync.connection).toBe('online');
    });

    test('is shown, with the reason, when it cannot be stored', async () => {
        device.storage.isFull = true;
        transport.mockResolvedValueOnce({
            status: 200,
            body: { ...snapshot, stands: [renamedStand] },
        });
        await device.syncNow();
        expect(device.getRecords('stands')).toEqual([renamedStand]);
        expect(device.state.sync.connection).toBe('storageFull');
    });
});
