import { getDistanceM } from '@leeside/core/geo';
import type { LatLon, Timestamp, WeatherHour } from '@leeside/core/model';
import { generateWeatherHour } from './weather-generator';

/** A rule with a location applies to requests for ground or weather within this distance of it. */
const SCOPE_RADIUS_M = 3500;

export const SERVICES = [
    'weather',
    'observations',
    'elevation',
    'canopy',
    'landCover',
    'tiles',
] as const;
export type Service = (typeof SERVICES)[number];

/**
 * `down` responds with 503, and `nonsense` with 200 and an unusable body. `slow` holds each request
 * until the fault is changed or the client disconnects.
 */
export const FAULTS = ['down', 'slow', 'nonsense'] as const;
export type Fault = (typeof FAULTS)[number];

type WeatherValues = Partial<Omit<WeatherHour, 'hourStart'>>;

/** Values for every hour, and in `hours` for single hours. Omitted values stay generated. */
export interface ForecastOverride extends WeatherValues {
    hours?: (WeatherValues & { hourStart: Timestamp })[];
}

/** An undefined `scope` matches every request, including one that names no location. */
function isInScope(scope: LatLon | undefined, location: LatLon | undefined): boolean {
    return !scope || (!!location && getDistanceM(scope, location) <= SCOPE_RADIUS_M);
}

/** What tests have told the stand-ins to do, and the requests received. The newest rule wins. */
export class Scenario {
    private readonly faults: { service: Service; fault: Fault | null; scope?: LatLon }[] = [];
    private readonly forecasts: { override: ForecastOverride; scope?: LatLon }[] = [];
    private readonly requests: { service: Service; location?: LatLon }[] = [];
    private readonly faultListeners: (() => void)[] = [];

    setFault(service: Service, fault: Fault | null, scope?: LatLon): void {
        this.faults.unshift({ service, fault, scope });
        for (const listener of this.faultListeners.splice(0)) listener();
    }

    getFault(service: Service, location?: LatLon): Fault | null {
        const match = this.faults.find(
            (rule) => rule.service === service && isInScope(rule.scope, location)
        );
        return match?.fault ?? null;
    }

    waitForFaultChange(): Promise<void> {
        return new Promise((resolve) => this.faultListeners.push(resolve));
    }

    setForecast(override: ForecastOverride, scope?: LatLon): void {
        this.forecasts.unshift({ override, scope });
    }

    getWeatherHour(location: LatLon, hourStartMs: number): WeatherHour {
        const generated = generateWeatherHour(location, hourStartMs);
        const match = this.forecasts.find((rule) => isInScope(rule.scope, location));
        const { hours = [], ...everyHour } = match?.override ?? {};
        const singleHour = hours.find((hour) => Date.parse(hour.hourStart) === hourStartMs);
        return { ...generated, ...everyHour, ...singleHour, hourStart: generated.hourStart };
    }

    recordRequest(service: Service, location?: LatLon): void {
        this.requests.push({ service, location });
    }

    countRequests(service: Service, scope?: LatLon): number {
        return this.requests.filter(
            (request) => request.service === service && isInScope(scope, request.location)
        ).length;
    }
}
