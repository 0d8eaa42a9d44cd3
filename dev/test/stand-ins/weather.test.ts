import { getNearestCompassPoint } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { floorToHour, HOUR_MS, toTimestamp } from '@leeside/core/time';
import { type StandIns, startStandIns } from '../../src/stand-ins';
import { generateWeatherHour } from '../../src/stand-ins/weather-generator';

const LOCATION = { lat: 41.5, lon: -93.5 };
const NEARBY_LOCATION = { lat: 41.5, lon: -93.4 };

describe('a generated week', () => {
    const startMs = Date.parse('2026-11-02T00:00:00Z');
    const week = Array.from({ length: 168 }, (_, index) =>
        generateWeatherHour(LOCATION, startMs + index * HOUR_MS)
    );

    test('has wind from all 16 compass points', () => {
        expect(new Set(week.map((hour) => getNearestCompassPoint(hour.windFromDeg!))).size).toBe(
            16
        );
    });

    test('has a front that drops the temperature by 8 °F in a day', () => {
        const drops = week
            .slice(24)
            .map((hour, index) => week[index].temperatureF! - hour.temperatureF!);
        expect(Math.max(...drops)).toBeGreaterThanOrEqual(8);
    });

    test('has both dry hours and likely rain', () => {
        const probabilities = week.map((hour) => hour.precipitationPct!);
        expect(Math.min(...probabilities)).toBe(0);
        expect(Math.max(...probabilities)).toBeGreaterThan(60);
    });
});

describe('the weather stand-in', () => {
    let standIns: StandIns;

    beforeEach(async () => {
        standIns = await startStandIns();
    });

    afterEach(() => standIns.close());

    function fetchWeather(path: string, options?: RequestInit) {
        return fetch(standIns.environment.WEATHER_URL + path, options);
    }

    async function getJson(path: string) {
        return (await fetchWeather(path)).json();
    }

    async function getGridPath({ lat, lon }: LatLon) {
        const { gridId, gridX, gridY } = (await getJson(`/points/${lat},${lon}`)).properties;
        return `/gridpoints/${gridId}/${gridX},${gridY}`;
    }

    async function getGrid(location: LatLon) {
        return (await getJson(await getGridPath(location))).properties;
    }

    test('merges hours of equal value into one interval', async () => {
        standIns.scenario.setForecast({ windFromDeg: 315 }, LOCATION);
        expect((await getGrid(LOCATION)).windDirection.values).toEqual([
            { validTime: expect.stringMatching(/:00:00\+00:00\/P7DT14H$/), value: 315 },
        ]);
    });

    test('reports metric units', async () => {
        standIns.scenario.setForecast({ temperatureF: 50, windMph: 10 }, LOCATION);
        expect(await getGrid(LOCATION)).toMatchObject({
            temperature: { uom: 'wmoUnit:degC', values: [{ value: 10 }] },
            windSpeed: { uom: 'wmoUnit:km_h-1', values: [{ value: expect.closeTo(16.09) }] },
        });
    });

    test('overrides a single hour', async () => {
        const hourStart = toTimestamp(floorToHour(Date.now()) + 5 * HOUR_MS);
        standIns.scenario.setForecast(
            { windFromDeg: 315, hours: [{ hourStart, windFromDeg: 135 }] },
            LOCATION
        );
        expect((await getGrid(LOCATION)).windDirection.values).toMatchObject([
            { value: 315 },
            { value: 135, validTime: `${hourStart.slice(0, 19)}+00:00/PT1H` },
            { value: 315 },
        ]);
    });

    test('keeps an override away from a location 8 km off', async () => {
        standIns.scenario.setForecast({ windFromDeg: 315 }, LOCATION);
        expect((await getGrid(NEARBY_LOCATION)).windDirection.values.length).toBeGreaterThan(16);
    });

    test('lists the observations of a window, newest first', async () => {
        const stations = await getJson(`${await getGridPath(LOCATION)}/stations`);
        const stationId = stations.features[0].properties.stationIdentifier;
        const startMs = floorToHour(Date.now()) - 10 * HOUR_MS;
        const window = `start=${toTimestamp(startMs)}&end=${toTimestamp(startMs + 2 * HOUR_MS)}`;

        const { features } = await getJson(`/stations/${stationId}/observations?${window}`);

        const times = features.map(({ properties }) => Date.parse(properties.timestamp));
        expect(times).toEqual([startMs + HOUR_MS, startMs]);
    });

    test.each(['51.5074,-0.1278', 'north,west'])('refuses the point %s', async (point) => {
        const response = await fetchWeather(`/points/${point}`);
        expect(response.status).toBe(404);
        expect((await response.json()).type).toMatch(/InvalidPoint$/);
    });

    test('redirects a point with more than 4 decimals', async () => {
        const response = await fetchWeather('/points/41.123456,-93.5', { redirect: 'manual' });
        expect(response.status).toBe(301);
        expect(response.headers.get('location')).toBe('/weather/points/41.1235,-93.5000');
    });

    test('refuses a request without a User-Agent', async () => {
        const response = await fetchWeather('/points/41.5,-93.5', {
            headers: { 'User-Agent': '' },
        });
        expect(response.status).toBe(403);
    });
});
