import { FORECAST_MAX_AGE_MS, type Forecast, type Property } from '@leeside/core/model';
import { MINUTE_MS } from '@leeside/core/time';
import { DocumentStore } from '../storage/document-store';
import { forecastChanged } from '../store/downloads.slice';
import { ApiError } from './errors';
import { coalesceCalls } from './sync/coalesce-calls';
import type { ServiceContext } from './sync/context';
import { shareStructure } from './sync/json';

const PROVIDER_RETRY_DELAY_MS = 20_000;
const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps each property's whole forecast on the device. A failed refresh keeps the last one. */
export class ForecastCache {
    private readonly documents: DocumentStore;
    /** By property id. A changed boundary is due at once. */
    private readonly schedule = new Map<string, Pick<Property, 'boundary'> & { dueAtMs: number }>();

    constructor(private readonly context: ServiceContext) {
        this.documents = new DocumentStore(context.storage, context.createId);
    }

    async loadForecasts(): Promise<void> {
        const propertyIds = await this.documents.listKeys();
        await Promise.allSettled(
            propertyIds.map(async (propertyId) => {
                const forecast = await this.documents.readDocument<Forecast>(propertyId);
                this.context.store.dispatch(forecastChanged({ propertyId, forecast }));
            })
        );
    }

    /** Fetches the forecasts that are due, and deletes those of properties that are gone. */
    readonly refreshForecasts = coalesceCalls(async () => {
        const { store } = this.context;
        const properties = store.getState().records.snapshot?.properties ?? [];
        const dueProperties = properties.filter((property) => this.isDue(property));
        await Promise.allSettled(dueProperties.map((property) => this.fetchForecast(property)));
        for (const propertyId of await this.documents.listKeys()) {
            if (properties.some((property) => property.id === propertyId)) continue;
            store.dispatch(forecastChanged({ propertyId }));
            this.schedule.delete(propertyId);
            await this.documents.deleteDocument(propertyId);
        }
    });

    private isDue({ id, boundary }: Property): boolean {
        const entry = this.schedule.get(id);
        return entry?.boundary !== boundary || entry.dueAtMs <= this.context.clock.getTimeMs();
    }

    private async fetchForecast({ id: propertyId, boundary }: Property): Promise<void> {
        const { callApi, clock, store } = this.context;
        try {
            const path = `/properties/${propertyId}/weather`;
            const { body } = await callApi<Forecast>({ method: 'GET', path });
            const forecast = shareStructure(store.getState().downloads.forecasts[propertyId], body);
            store.dispatch(forecastChanged({ propertyId, forecast }));
            await this.documents.writeDocument(propertyId, forecast);
            const dueAtMs = Math.max(
                Date.parse(forecast.fetchedAt) + FORECAST_MAX_AGE_MS,
                clock.getTimeMs() + MIN_REFRESH_INTERVAL_MS
            );
            this.schedule.set(propertyId, { boundary, dueAtMs });
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            const dueAtMs = clock.getTimeMs() + PROVIDER_RETRY_DELAY_MS;
            this.schedule.set(propertyId, { boundary, dueAtMs });
        }
    }
}
