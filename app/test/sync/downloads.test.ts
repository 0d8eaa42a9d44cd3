import { FORECAST_MAX_AGE_MS, type Snapshot } from '@leeside/core/model';
import type { HttpRequest, HttpResponse } from '../../src/services/http.service';
import {
    buildForecast,
    buildProperty,
    buildRun,
    buildSnapshot,
    PROPERTY_ID,
} from '../support/builders';
import { flushPromises, TestDevice } from '../support/test-device';

const forecast = buildForecast();
const run = buildRun();
const fetchWeather = jest.fn<Promise<HttpResponse>, []>();
const fetchTerrain = jest.fn<Promise<HttpResponse>, []>();

let device: TestDevice;

async function syncWithServer(overrides: Partial<Snapshot> = {}): Promise<void> {
    const body = buildSnapshot({ properties: [buildProperty()], runs: [run], ...overrides });
    device.transport = async ({ path }: HttpRequest) => {
        if (path === '/sync') return { status: 200, body };
        return path.endsWith('/weather') ? fetchWeather() : fetchTerrain();
    };
    await device.syncNow();
    await flushPromises();
}

beforeEach(async () => {
    fetchWeather.mockReset().mockResolvedValue({ status: 200, body: forecast });
    fetchTerrain.mockReset().mockResolvedValue({ status: 200, body: Uint8Array.of(1, 2, 3) });
    device = new TestDevice();
    await device.seedSession('token', buildSnapshot());
    await device.launchApp();
    await syncWithServer();
});

test('a sync stores the whole forecast and the run binary, with no screen open', async () => {
    await device.launchApp();
    expect(device.state.downloads).toMatchObject({
        forecasts: { [PROPERTY_ID]: forecast },
        terrainFiles: { [PROPERTY_ID]: { runId: run.id, byteCount: 3 } },
    });
});

test('a later sync downloads neither again', async () => {
    await syncWithServer();
    expect([fetchWeather.mock.calls.length, fetchTerrain.mock.calls.length]).toEqual([1, 1]);
});

test('a failed refresh keeps the stale forecast', async () => {
    fetchWeather.mockResolvedValue({ status: 503, body: { statusCode: 503, message: 'Down.' } });
    device.clock.advanceBy(FORECAST_MAX_AGE_MS);
    await syncWithServer();
    expect(fetchWeather).toHaveBeenCalledTimes(2);
    expect(device.state.downloads.forecasts[PROPERTY_ID]).toEqual(forecast);
});

test('a new forecast is shown even when the disk is full', async () => {
    fetchWeather.mockResolvedValue({ status: 200, body: { ...forecast, source: 'Newer' } });
    device.clock.advanceBy(FORECAST_MAX_AGE_MS);
    device.storage.isFull = true;
    await syncWithServer();
    expect(device.state.downloads.forecasts[PROPERTY_ID]?.source).toBe('Newer');
});

test('a newer run replaces the stored binary', async () => {
    const newerRun = buildRun();
    await syncWithServer({ runs: [newerRun] });
    expect([...device.storage.fileContents.keys()]).toEqual([expect.stringContaining(newerRun.id)]);
});

test('the previous binary stays until the newer one has arrived', async () => {
    fetchTerrain.mockRejectedValue(new Error('Network Error'));
    await syncWithServer({ runs: [buildRun()] });
    expect(device.state.downloads.terrainFiles[PROPERTY_ID]?.runId).toBe(run.id);
});

test('a binary that does not decode is downloaded only once more', async () => {
    device.userData.analyses.subscribe([PROPERTY_ID], jest.fn());
    for (let sync = 0; sync < 5; sync++) await syncWithServer();
    expect(fetchTerrain).toHaveBeenCalledTimes(2);
});

test('the downloads of a property that is gone are deleted', async () => {
    await syncWithServer({ properties: [], runs: [] });
    await device.launchApp();
    expect(device.state.downloads).toEqual({ forecasts: {}, terrainFiles: {} });
});
