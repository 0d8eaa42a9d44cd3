import { randomBytes } from 'node:crypto';
import type { LatLon } from '@leeside/core/model';
import { estimateTimeZone, findStateAt } from '@leeside/core/region';
import {
    DAY_MS,
    floorToHour,
    HOUR_MS,
    listHours,
    type TimeInterval,
    toTimestamp,
} from '@leeside/core/time';
import { type Response, Router } from 'express';
import { createInterceptor, type FaultReplies, sendMaintenancePage } from './faults';
import { formatGridLayers, formatNwsTime, formatObservation } from './nws-format';
import { getQuery, parseNumbers } from './query';
import type { Scenario } from './scenario';

const OFFICE_ID = 'DEV';
/** About 2.5 km, like the real grid. */
const CELL_SIZE_DEG = 0.025;
const GRID_PAST_HOURS = 6;
const GRID_FUTURE_HOURS = 176;
const OBSERVATION_RETENTION_MS = 7 * DAY_MS;
const MAX_OBSERVATION_COUNT = 500;

function sendProblem(response: Response, status: number, type: string, detail: string): void {
    const correlationId = randomBytes(4).toString('hex');
    response
        .status(status)
        .type('application/problem+json')
        .json({
            correlationId,
            title: type,
            type: `https://api.weather.gov/problems/${type}`,
            status,
            detail,
            instance: `https://api.weather.gov/requests/${correlationId}`,
        });
}

function sendFeature(response: Response, properties: object): void {
    response.type('application/geo+json').json({ type: 'Feature', properties });
}

function sendCollection(response: Response, items: object[]): void {
    const features = items.map((properties) => ({ type: 'Feature', properties }));
    response.type('application/geo+json').json({ type: 'FeatureCollection', features });
}

function getCellCenter({ x, y }: { x: string; y: string }): LatLon {
    return { lat: Number(y) * CELL_SIZE_DEG, lon: Number(x) * CELL_SIZE_DEG - 180 };
}

const FAULT_REPLIES: FaultReplies = {
    down: (response) => sendProblem(response, 503, 'UnavailableWebService', 'Try again later.'),
    nonsense: sendMaintenancePage,
};

/** The National Weather Service API, with one office and one station in each grid cell. */
export function createNwsRouter(scenario: Scenario): Router {
    const interceptWeather = createInterceptor(scenario, 'weather', FAULT_REPLIES);
    const interceptObservations = createInterceptor(scenario, 'observations', FAULT_REPLIES);
    const listWeather = (location: LatLon, interval: TimeInterval) =>
        listHours(interval).map((hourStartMs) => scenario.getWeatherHour(location, hourStartMs));
    const router = Router();

    router.use((request, response, next) => {
        if (request.get('user-agent')) next();
        else response.status(403).type('html').send('<h1>Access Denied</h1>');
    });

    router.get('/points/:point', async (request, response) => {
        const [lat, lon] = parseNumbers(request.params.point);
        if (await interceptWeather(response, { lat, lon })) return;
        if (!(Math.abs(lat) < 90 && Math.abs(lon) <= 180 && findStateAt({ lat, lon }))) {
            const detail = `Unable to provide data for requested point ${request.params.point}`;
            return sendProblem(response, 404, 'InvalidPoint', detail);
        }
        if (/\.\d{5}/.test(request.params.point)) {
            const roundedPoint = `${lat.toFixed(4)},${lon.toFixed(4)}`;
            response.location(`${request.baseUrl}/points/${roundedPoint}`);
            return sendProblem(response, 301, 'AdjustPointPrecision', 'Use 4 decimals at most.');
        }
        sendFeature(response, {
            gridId: OFFICE_ID,
            gridX: Math.round((lon + 180) / CELL_SIZE_DEG),
            gridY: Math.round(lat / CELL_SIZE_DEG),
            timeZone: estimateTimeZone({ lat, lon }),
        });
    });

    router.get(`/gridpoints/${OFFICE_ID}/:cell`, async (request, response) => {
        const [x, y] = request.params.cell.split(',');
        const location = getCellCenter({ x, y });
        if (await interceptWeather(response, location)) return;
        const updateTimeMs = floorToHour(Date.now());
        const hours = listWeather(location, {
            startMs: updateTimeMs - GRID_PAST_HOURS * HOUR_MS,
            endMs: updateTimeMs + GRID_FUTURE_HOURS * HOUR_MS,
        });
        sendFeature(response, {
            updateTime: formatNwsTime(toTimestamp(updateTimeMs)),
            ...formatGridLayers(hours),
        });
    });

    router.get(`/gridpoints/${OFFICE_ID}/:cell/stations`, async (request, response) => {
        const [x, y] = request.params.cell.split(',');
        if (await interceptObservations(response, getCellCenter({ x, y }))) return;
        sendCollection(response, [
            { stationIdentifier: `X${x}Y${y}`, distance: { unitCode: 'wmoUnit:m', value: 0 } },
        ]);
    });

    router.get('/stations/:stationId/observations', async (request, response) => {
        const [, x, y] = /^X(\d+)Y(\d+)$/.exec(request.params.stationId) ?? [];
        if (!x) return sendProblem(response, 404, 'NotFound', 'Station not found.');
        const location = getCellCenter({ x, y });
        if (await interceptObservations(response, location)) return;

        const query = getQuery(request);
        const nowMs = Date.now();
        const startMs = Date.parse(query.get('start') ?? toTimestamp(0));
        const endMs = Date.parse(query.get('end') ?? toTimestamp(nowMs));
        const limit = Number(query.get('limit') ?? MAX_OBSERVATION_COUNT);
        const hasUnknownKey = [...query.keys()].some((key) => !/^(start|end|limit)$/.test(key));
        if (hasUnknownKey || !(startMs <= endMs && limit >= 1 && limit <= MAX_OBSERVATION_COUNT)) {
            return sendProblem(response, 400, 'BadRequest', 'A query parameter is invalid.');
        }
        const hours = listWeather(location, {
            startMs: Math.max(startMs, nowMs - OBSERVATION_RETENTION_MS),
            endMs: Math.min(endMs, nowMs),
        }).filter((hour) => Date.parse(hour.hourStart) >= startMs);
        sendCollection(response, hours.reverse().slice(0, limit).map(formatObservation));
    });

    router.use((_, response) => sendProblem(response, 404, 'NotFound', 'Not found.'));
    return router;
}
