import { createSquare } from '@leeside/core/geo';
import type { Forecast } from '@leeside/core/model';
import { findWeatherHour } from '@leeside/core/score';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@leeside/core/time';
import { type Service } from '../../../dev/src/stand-ins';
import { waitForValue } from '../support/polling';
import { createProperty, getSnapshot } from '../support/records';
import { createFarm, type Farm, scoutFarm, startScoutingApi } from '../support/scouting';
import type { TestApi } from '../support/test-api';

/** One request finds the forecast cell, and one reads its grid. */
const FIRST_FETCH_REQUEST_COUNT = 2;

let api: TestApi;
/** Shares the database of `api`, as a second process would. */
let secondApi: TestApi;
let farm: Farm;

beforeAll(async () => {
    api = await startScoutingApi({ DATABASE_POOL_SIZE: '1' });
    secondApi = await startScoutingApi({
        ...api.standIns.environment,
        DATABASE_URL: api.databaseUrl,
    });
});
beforeEach(async () => {
    await api.dataSource.query('DELETE FROM weather_cache');
    farm = await createFarm(api);
});
afterAll(async () => {
    await secondApi.stop();
    await api.stop();
});

function requestWeather(server = api) {
    return server.createClient(farm.owner.token).get(`/properties/${farm.property.id}/weather`);
}

async function getForecast(server = api): Promise<Forecast> {
    const response = await requestWeather(server).expect(200);
    return response.body as Forecast;
}

function countRequests(service: Service = 'weather'): number {
    return api.standIns.scenario.countRequests(service, farm.location);
}

async function ageCache(ageMs: number): Promise<void> {
    await api.dataSource.query(
        `UPDATE weather_cache
         SET "fetchedAt" = "fetchedAt" - $1::interval,
             "attemptedAt" = "attemptedAt" - $1::interval`,
        [`${ageMs} milliseconds`]
    );
}

describe('a forecast', () => {
    it('has consecutive hours from three days ago to a week ahead', async () => {
        const starts = (await getForecast()).hours.map((hour) => Date.parse(hour.hourStart));
        expect(starts).toEqual(starts.map((_, index) => starts[0] + index * HOUR_MS));
        expect(starts[0]).toBeLessThanOrEqual(Date.now() - 3 * DAY_MS);
        expect(starts.at(-1)).toBeGreaterThan(Date.now() + 7 * DAY_MS);
    });

    it("carries the provider's values", async () => {
        const values = { temperatureF: 28, windFromDeg: 315, windMph: 12, precipitationPct: 70 };
        api.standIns.scenario.setForecast(values, farm.location);
        expect(findWeatherHour(await getForecast(), Date.now())).toMatchObject(values);
    });

    it('says when observations were unavailable', async () => {
        api.standIns.scenario.setFault('observations', 'down', farm.location);
        await expect(getForecast()).resolves.toMatchObject({ hasObservations: false });
    });
});

describe('the cache', () => {
    it('serves a forecast that is 59 minutes old', async () => {
        await getForecast();
        await ageCache(59 * MINUTE_MS);
        await getForecast();
        expect(countRequests()).toBe(FIRST_FETCH_REQUEST_COUNT);
    });

    it('refreshes a forecast that is 61 minutes old', async () => {
        await getForecast();
        await ageCache(61 * MINUTE_MS);
        api.standIns.scenario.setForecast({ windMph: 44 }, farm.location);
        expect(findWeatherHour(await getForecast(), Date.now())?.windMph).toBe(44);
    });

    it('keeps past hours across a refresh, without requesting observations again', async () => {
        const pastMs = Date.now() - 20 * HOUR_MS;
        const expectedHour = findWeatherHour(await getForecast(), pastMs);
        const expectedCount = countRequests('observations');
        await ageCache(61 * MINUTE_MS);
        expect((await getForecast()).hours).toContainEqual(expectedHour);
        expect(countRequests('observations')).toBe(expectedCount);
    });

    it('shares a forecast between neighbors in one cell', async () => {
        const expected = await getForecast();
        const neighbor = await api.registerUser();
        const center = { ...farm.location, lon: farm.location.lon + 0.01 };
        const { id } = await createProperty(neighbor, { boundary: createSquare(center, 40) });
        await neighbor.http.get(`/properties/${id}/weather`).expect(200, expected);
    });

    it('shares one fetch between concurrent requests to two servers', async () => {
        const servers = Array.from({ length: 15 }, () => [api, secondApi]).flat();
        await Promise.all(servers.map((server) => getForecast(server)));
        expect(countRequests()).toBe(FIRST_FETCH_REQUEST_COUNT);
    });

    it('leaves the only database connection free while the provider stalls', async () => {
        api.standIns.scenario.setFault('weather', 'slow', farm.location);
        const pendingForecast = getForecast();
        await waitForValue(countRequests, (count) => count > 0);
        expect((await getSnapshot(farm.owner)).properties).toHaveLength(1);
        api.standIns.scenario.setFault('weather', null, farm.location);
        await pendingForecast;
    });

    it('takes over the lease of a process that died', async () => {
        await getForecast();
        await ageCache(2 * HOUR_MS);
        await api.dataSource.query(`UPDATE weather_cache SET "leaseExpiresAt" = now() + '0.5 s'`);
        await getForecast();
        expect(countRequests()).toBe(FIRST_FETCH_REQUEST_COUNT + 1);
    });

    it('looks up the cell again when the provider no longer has it', async () => {
        await getForecast();
        await api.dataSource.query(
            `UPDATE weather_cache SET "value" = '{"cellId":"OLD/1,1"}' WHERE "key" LIKE 'point/%'`
        );
        await expect(getForecast()).resolves.toMatchObject({ hasObservations: true });
    });

    it('deletes entries that nobody has requested for 11 days', async () => {
        await getForecast();
        await ageCache(11 * DAY_MS);
        farm = await createFarm(api);
        await getForecast();
        await expect(api.dataSource.query('SELECT FROM weather_cache')).resolves.toHaveLength(2);
    });
});

describe('while the provider is down', () => {
    async function startOutage(cacheAgeMs: number): Promise<Forecast> {
        const forecast = await getForecast();
        await ageCache(cacheAgeMs);
        api.standIns.scenario.setFault('weather', 'down', farm.location);
        return forecast;
    }

    it.each([3, 180])('a copy %i hours old is served with its true fetchedAt', async (ageHours) => {
        const forecast = await startOutage(ageHours * HOUR_MS);
        const fetchedAt = toTimestamp(Date.parse(forecast.fetchedAt) - ageHours * HOUR_MS);
        await expect(getForecast()).resolves.toEqual({ ...forecast, fetchedAt });
    });

    it('a failed refresh is not repeated at once', async () => {
        await startOutage(3 * HOUR_MS);
        await getForecast();
        const expectedCount = countRequests();
        await getForecast(secondApi);
        expect(countRequests()).toBe(expectedCount);
    });

    it('a failed refresh is repeated after two minutes', async () => {
        const { fetchedAt } = await startOutage(3 * HOUR_MS);
        await getForecast();
        api.standIns.scenario.setFault('weather', null, farm.location);
        await ageCache(2 * MINUTE_MS);
        expect(Date.parse((await getForecast()).fetchedAt)).toBeGreaterThan(Date.parse(fetchedAt));
    });

    it('a run fails rather than use a stale copy', async () => {
        await startOutage(3 * HOUR_MS);
        await expect(scoutFarm(farm)).resolves.toMatchObject({ status: 'failed' });
    });

    it('requests without a copy get a plain reason from both servers', async () => {
        api.standIns.scenario.setFault('weather', 'down', farm.location);
        const message = 'The weather service is down right now. Try again in a few minutes.';
        await Promise.all(
            [api, secondApi].map((server) =>
                requestWeather(server).expect(503, { statusCode: 503, message })
            )
        );
    });
});
