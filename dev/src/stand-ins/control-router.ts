import type { LatLon } from '@leeside/core/model';
import { json, Router } from 'express';
import type { LocationPool } from './location-pool';
import type { MailServer } from './mail-server';
import {
    type Fault,
    FAULTS,
    type ForecastOverride,
    type Scenario,
    type Service,
    SERVICES,
} from './scenario';

interface ServiceScope {
    service: Service;
    location?: LatLon;
}

/** Lets tests in other processes steer the stand-ins. */
export function createControlRouter(
    scenario: Scenario,
    mailServer: MailServer,
    locationPool: LocationPool
): Router {
    const router = Router().use(json());

    router.post(['/set-fault', '/count-requests'], (request, response, next) => {
        if (SERVICES.includes((request.body as ServiceScope).service)) next();
        else
            response
                .status(400)
                .json({ message: `service must be one of: ${SERVICES.join(', ')}.` });
    });

    router.post('/set-fault', (request, response) => {
        const { service, fault, location } = request.body as ServiceScope & { fault: Fault | null };
        if (fault !== null && !FAULTS.includes(fault)) {
            response
                .status(400)
                .json({ message: `fault must be null or one of: ${FAULTS.join(', ')}.` });
            return;
        }
        scenario.setFault(service, fault, location);
        response.sendStatus(204);
    });

    router.post('/count-requests', (request, response) => {
        const { service, location } = request.body as ServiceScope;
        response.json(scenario.countRequests(service, location));
    });

    router.post('/set-forecast', (request, response) => {
        const { override, location } = request.body as {
            override: ForecastOverride;
            location?: LatLon;
        };
        scenario.setForecast(override, location);
        response.sendStatus(204);
    });

    router.post('/list-mail', (request, response) => {
        response.json(mailServer.listMessages((request.body as { recipient: string }).recipient));
    });

    router.post('/reserve-location', (request, response) => {
        response.json(locationPool.reserveLocation((request.body as { key: string }).key));
    });

    return router;
}
