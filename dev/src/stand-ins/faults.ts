import type { LatLon } from '@leeside/core/model';
import type { Response } from 'express';
import type { Scenario, Service } from './scenario';

/** How one service's protocol reports each fault. */
export type FaultReplies = Record<'down' | 'nonsense', (response: Response) => void>;

/** Records a request and applies its fault. Resolves to true if the response has been sent. */
export type Interceptor = (response: Response, location?: LatLon) => Promise<boolean>;

export function sendUnavailablePage(response: Response): void {
    response.status(503).type('html').send('<h1>Service Unavailable</h1>');
}

export function sendMaintenancePage(response: Response): void {
    response.type('html').send('<h1>Down for maintenance</h1>');
}

export function createInterceptor(
    scenario: Scenario,
    service: Service,
    replies: FaultReplies
): Interceptor {
    return async (response, location) => {
        scenario.recordRequest(service, location);
        let fault = scenario.getFault(service, location);
        while (fault === 'slow') {
            await scenario.waitForFaultChange();
            fault = scenario.getFault(service, location);
        }
        if (fault) replies[fault](response);
        return fault !== null;
    };
}
