import { DAY_MS, HOUR_MS, listHours, MINUTE_MS, toTimestamp } from '@leeside/core/time';
import { Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import fc from 'fast-check';
import { NwsClient } from '../../src/weather/nws/nws.client';
import {
    respondWithBody,
    type ScriptedServer,
    startScriptedServer,
} from '../support/scripted-server';

const NOW = '2026-11-07T10:00:00+00:00';
const NOW_MS = Date.parse(NOW);
const CELL_ID = 'ABC/1,2';
const HISTORY = { startMs: NOW_MS - 3 * DAY_MS, endMs: NOW_MS };

let server: ScriptedServer;
let client: NwsClient;

beforeAll(() => Logger.overrideLogger(false));
beforeEach(async () => {
    server = await startScriptedServer();
    const settings = { WEATHER_URL: server.url, UPSTREAM_RETRY_DELAY_MS: '0' };
    client = new NwsClient(new ConfigService(settings));
});
afterEach(() => server.close());

function serveProperties(properties: object): void {
    server.respond = respondWithBody(JSON.stringify({ properties }));
}

describe('fetchCellId', () => {
    const fetchCellId = () => client.fetchCellId({ lat: 43.6, lon: -90.9 });

    it('joins the office and the grid position', async () => {
        serveProperties({ gridId: 'ABC', gridX: 0, gridY: 35 });
        await expect(fetchCellId()).resolves.toBe('ABC/0,35');
    });

    it('reports status 404 as not covered', async () => {
        await expect(fetchCellId()).rejects.toMatchObject({ failure: 'notCovered' });
    });

    it('reports a point without a grid as not covered', async () => {
        serveProperties({ gridId: null, gridX: null, gridY: null });
        await expect(fetchCellId()).rejects.toMatchObject({ failure: 'notCovered' });
    });
});

describe('fetchForecastHours', () => {
    function buildLayer(unit: string, value: number | null, duration = 'PT2H') {
        return { uom: `wmoUnit:${unit}`, values: [{ validTime: `${NOW}/${duration}`, value }] };
    }

    function fetchHours(overrides: object = {}) {
        serveProperties({
            updateTime: NOW,
            temperature: buildLayer('degC', 10),
            windSpeed: buildLayer('km_h-1', 16.09),
            windDirection: buildLayer('degree_(angle)', 360),
            probabilityOfPrecipitation: buildLayer('percent', 0),
            ...overrides,
        });
        return client.fetchForecastHours(CELL_ID, NOW_MS);
    }

    it('converts each layer to the units of WeatherHour', async () => {
        const [hour] = await fetchHours();
        expect(hour).toEqual({
            hourStart: '2026-11-07T10:00:00.000Z',
            temperatureF: 50,
            windMph: 10,
            windFromDeg: 0,
            precipitationPct: 0,
        });
    });

    it('expands a duration of days and hours into that many hours', async () => {
        const property = fc.asyncProperty(
            fc.integer({ min: 1, max: 7 }),
            fc.nat(23),
            async (days, hours) => {
                const duration = hours === 0 ? `P${days}D` : `P${days}DT${hours}H`;
                const forecast = await fetchHours({ temperature: buildLayer('degC', 5, duration) });
                expect(forecast).toHaveLength(days * 24 + hours);
            }
        );
        await fc.assert(property, { seed: 1, numRuns: 20, examples: [[1, 0]] });
    });

    it('truncates an implausibly long duration', async () => {
        const hours = await fetchHours({ temperature: buildLayer('degC', 5, 'P9999999D') });
        expect(hours).toHaveLength(14 * 24);
    });

    it.each([
        ['a null value', buildLayer('degC', null)],
        ['an implausible value', buildLayer('degC', 9999)],
        ['an unused layer', { values: [] }],
        ['a layer that ends early', buildLayer('degC', 10, 'PT1H')],
    ])('yields null for %s', async (_case, temperature) => {
        const hours = await fetchHours({ temperature });
        expect(hours[1]).toMatchObject({ temperatureF: null, windMph: 10 });
    });

    it.each([
        ['an unknown unit', buildLayer('furlong', 3)],
        ['a malformed duration', buildLayer('km_h-1', 3, 'soon')],
        ['a missing layer', undefined],
        ['a forecast without wind', { values: [] }],
    ])('rejects %s', async (_case, windSpeed) => {
        await expect(fetchHours({ windSpeed })).rejects.toMatchObject({ failure: 'invalid' });
    });

    it('rejects a forecast that was issued days ago', async () => {
        const updateTime = toTimestamp(NOW_MS - 3 * DAY_MS);
        await expect(fetchHours({ updateTime })).rejects.toMatchObject({ failure: 'outdated' });
    });
});

describe('fetchObservedHours', () => {
    const HOUR_START_MS = NOW_MS - HOUR_MS;

    function buildObservation(timeMs: number, celsius: number | null, qualityControl = 'V') {
        return {
            timestamp: toTimestamp(timeMs),
            temperature: { unitCode: 'wmoUnit:degC', value: celsius, qualityControl },
            windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 0 },
            windDirection: { unitCode: 'wmoUnit:degree_(angle)', value: 0 },
        };
    }

    function buildHistory(celsius: number, minutes = [0]) {
        return listHours(HISTORY).flatMap((hourStartMs) =>
            minutes.map((minute) => buildObservation(hourStartMs + minute * MINUTE_MS, celsius))
        );
    }

    /** `stations` holds each station's observations, nearest first. A null station is down. */
    function fetchHours(stations: (ReturnType<typeof buildHistory> | null)[]) {
        server.respond = (response, { pathname, searchParams }) => {
            const isInWindow = ({ timestamp }: { timestamp: string }) =>
                Date.parse(timestamp) >= Date.parse(searchParams.get('start') ?? '') &&
                Date.parse(timestamp) <= Date.parse(searchParams.get('end') ?? '');
            const items = pathname.endsWith('/stations')
                ? stations.map((_, index) => ({ stationIdentifier: String(index) }))
                : stations[Number(pathname.split('/')[2])]?.filter(isInWindow).slice(-500);
            const features = items?.map((properties) => ({ properties }));
            response.writeHead(features ? 200 : 500).end(JSON.stringify({ features }));
        };
        return client.fetchObservedHours(CELL_ID, HISTORY);
    }

    it('covers three days of readings that would overflow one page', async () => {
        const hours = await fetchHours([buildHistory(0, [0, 3, 6, 9, 12, 15, 18, 21, 24, 27])]);
        expect(hours).toHaveLength(72);
    });

    it('uses the reading nearest to the start of the hour', async () => {
        const [hour] = await fetchHours([
            [20, -7, 10].map((minute) =>
                buildObservation(HOUR_START_MS + minute * MINUTE_MS, minute)
            ),
        ]);
        expect(hour).toMatchObject({ hourStart: toTimestamp(HOUR_START_MS), temperatureF: 19.4 });
    });

    it.each([
        ['is null', buildObservation(HOUR_START_MS, null, 'Z')],
        ['failed quality control', buildObservation(HOUR_START_MS, 40, 'X')],
    ])('skips a reading that %s', async (_case, skipped) => {
        const [hour] = await fetchHours([
            [skipped, buildObservation(HOUR_START_MS + MINUTE_MS, 0)],
        ]);
        expect(hour.temperatureF).toBe(32);
    });

    it('does not read calm air as a north wind', async () => {
        const [hour] = await fetchHours([[buildObservation(HOUR_START_MS, 0)]]);
        expect(hour).toMatchObject({ windMph: 0, windFromDeg: null });
    });

    it.each([
        ['empty', []],
        ['down', null],
    ])('uses the next station when the nearest is %s', async (_case, nearest) => {
        const hours = await fetchHours([nearest, buildHistory(10), buildHistory(20)]);
        expect(hours[0].temperatureF).toBe(50);
    });

    it('tries at most three stations', async () => {
        await expect(fetchHours([[], [], [], buildHistory(10)])).resolves.toEqual([]);
    });
});
