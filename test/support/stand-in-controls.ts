import type { LatLon } from '@leeside/core/model';
import { ApiClient } from '../../dev/src/api-client';
import type { Fault, ForecastOverride, MailMessage, Service } from '../../dev/src/stand-ins';

/** Steers the stand-ins around one location, so parallel tests do not affect each other. */
export class StandInControls {
    private constructor(
        private readonly client: ApiClient,
        readonly location: LatLon
    ) {}

    static async reserveLocation(standInUrl: string, key: string): Promise<StandInControls> {
        const client = new ApiClient(`${standInUrl}/control`);
        return new StandInControls(client, await client.post('/reserve-location', { key }));
    }

    /** The API caches a forecast for an hour, so call this before a run or a sign-in reads one. */
    async setForecast(override: ForecastOverride): Promise<void> {
        await this.client.post('/set-forecast', { override, location: this.location });
    }

    /** A `fault` of null restores the service, and releases the requests that `slow` held. */
    async setFault(service: Service, fault: Fault | null): Promise<void> {
        await this.client.post('/set-fault', { service, fault, location: this.location });
    }

    countRequests(service: Service): Promise<number> {
        return this.client.post('/count-requests', { service, location: this.location });
    }

    listMail(recipient: string): Promise<MailMessage[]> {
        return this.client.post('/list-mail', { recipient });
    }
}
