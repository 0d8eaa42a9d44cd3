import {
    createProperty,
    createStand,
    HUNT_FIELDS,
    PROPERTY_FIELDS,
    STAND_FIELDS,
    TRAIL_FIELDS,
} from './records';
import type { TestUser } from './test-api';
import { BUCK_FIELDS } from './vault';

export interface CollectionCase {
    path: string;
    /** Creates the record's parents, and returns a valid value for every field. */
    createFields(user: TestUser): Promise<Record<string, unknown>>;
    /** A field that accepts any short text. */
    textField: string;
}

export const FORECAST_HOUR = {
    hourStart: '2025-11-08T13:00:00.000Z',
    temperatureF: 31.5,
    windFromDeg: 315,
    windMph: 7,
    precipitationPct: null,
};

/** Every collection listed here gets the record protocol tests and the malformed input tests. */
export const COLLECTIONS: CollectionCase[] = [
    {
        path: '/properties',
        textField: 'name',
        createFields: async () => ({
            ...PROPERTY_FIELDS,
            state: 'AR',
            rutRegion: 'North Arkansas',
            rutPeakDate: '11-12',
            minutesBeforeSunrise: 30,
            minutesAfterSunset: 20,
        }),
    },
    {
        path: '/stands',
        textField: 'name',
        async createFields(user) {
            const property = await createProperty(user);
            return { ...STAND_FIELDS, propertyId: property.id };
        },
    },
    {
        path: '/hunts',
        textField: 'notes',
        async createFields(user) {
            const property = await createProperty(user);
            const stand = await createStand(user, property.id);
            return {
                ...HUNT_FIELDS,
                standId: stand.id,
                notes: 'Two does',
                forecast: FORECAST_HOUR,
                predictedScore: 81,
            };
        },
    },
    {
        path: '/features',
        textField: 'name',
        async createFields(user) {
            const property = await createProperty(user);
            return { ...TRAIL_FIELDS, propertyId: property.id };
        },
    },
    { path: '/bucks', textField: 'name', createFields: async () => BUCK_FIELDS },
];
