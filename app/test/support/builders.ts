import { randomUUID } from 'node:crypto';
import { createSquare, getAcres, getDestination, toPosition } from '@leeside/core/geo';
import type * as Model from '@leeside/core/model';
import { floorToHour, HOUR_MS, toTimestamp } from '@leeside/core/time';
import { createEmptySnapshot } from '../../src/services/sync/overlay';

/** 4:30 AM on 10 November 2026 at the default property. */
export const NOW_MS = Date.parse('2026-11-10T10:30:00.000Z');
export const PROPERTY_CENTER: Model.LatLon = { lat: 43.6, lon: -90.8 };

// The default records refer to each other through these ids.
export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const PROPERTY_ID = '00000000-0000-4000-8000-000000000002';
export const STAND_ID = '00000000-0000-4000-8000-000000000003';
export const BUCK_ID = '00000000-0000-4000-8000-000000000004';

const CREATED_AT = '2026-09-01T12:00:00.000Z';

export const PROPERTY_FIELDS = {
    name: 'Home Farm',
    state: 'WI',
    boundary: createSquare(PROPERTY_CENTER, 160),
};

export const STAND_FIELDS: Omit<Model.StandFields, 'propertyId'> = {
    name: 'Oak Saddle',
    ...PROPERTY_CENTER,
    type: 'ladder',
    goodWinds: ['NW'],
};

/** Three hours on the morning before `NOW_MS`. */
export const HUNT_FIELDS = {
    start: toTimestamp(NOW_MS - 22.5 * HOUR_MS),
    end: toTimestamp(NOW_MS - 19.5 * HOUR_MS),
    deerSeen: 2,
};

export const TRAIL_FIELDS: Omit<Model.FeatureFields, 'propertyId'> = {
    kind: 'trail',
    name: 'Logging Road',
    geometry: {
        type: 'LineString',
        coordinates: [PROPERTY_CENTER, getDestination(PROPERTY_CENTER, 90, 200)].map(toPosition),
    },
};

export function buildUser(overrides: Partial<Model.User> = {}): Model.User {
    return {
        id: USER_ID,
        email: 'dale@example.com',
        displayName: 'Dale',
        createdAt: CREATED_AT,
        isPro: false,
        proExpiresAt: null,
        ...overrides,
    };
}

export function buildProperty(overrides: Partial<Model.Property> = {}): Model.Property {
    const boundary = overrides.boundary ?? PROPERTY_FIELDS.boundary;
    return {
        id: PROPERTY_ID,
        version: 1,
        ownerId: USER_ID,
        ...PROPERTY_FIELDS,
        acres: getAcres(boundary),
        timeZone: 'America/Chicago',
        role: 'owner',
        ...(overrides.role !== 'member' && { inviteCode: 'ABCD2346' }),
        rutRegion: null,
        rutPeakDate: null,
        minutesBeforeSunrise: 30,
        minutesAfterSunset: 30,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
        ...overrides,
    };
}

export function buildMembership(overrides: Partial<Model.Membership> = {}): Model.Membership {
    return {
        propertyId: PROPERTY_ID,
        userId: USER_ID,
        displayName: 'Dale',
        role: 'owner',
        joinedAt: CREATED_AT,
        ...overrides,
    };
}

export function buildStand(overrides: Partial<Model.Stand> = {}): Model.Stand {
    return {
        id: STAND_ID,
        version: 1,
        propertyId: PROPERTY_ID,
        ...STAND_FIELDS,
        archivedAt: null,
        ...overrides,
    };
}

export function buildHunt(overrides: Partial<Model.HuntLog> = {}): Model.HuntLog {
    return {
        id: randomUUID(),
        version: 1,
        standId: STAND_ID,
        userId: USER_ID,
        ...HUNT_FIELDS,
        notes: null,
        forecast: null,
        predictedScore: null,
        ...overrides,
    };
}

/** Builds a three-hour claim on the morning of `NOW_MS`. */
export function buildClaim(overrides: Partial<Model.Claim> = {}): Model.Claim {
    return {
        id: randomUUID(),
        version: 1,
        standId: STAND_ID,
        userId: USER_ID,
        start: toTimestamp(NOW_MS + 1.5 * HOUR_MS),
        end: toTimestamp(NOW_MS + 4.5 * HOUR_MS),
        ...overrides,
    };
}

/** Builds a 200 m trail, or a two-acre zone if `overrides.kind` is another kind. */
export function buildFeature(overrides: Partial<Model.Feature> = {}): Model.Feature {
    const { kind = 'trail' } = overrides;
    return {
        id: randomUUID(),
        version: 1,
        propertyId: PROPERTY_ID,
        userId: USER_ID,
        ...TRAIL_FIELDS,
        ...(kind !== 'trail' && { geometry: createSquare(PROPERTY_CENTER, 2) }),
        ...overrides,
    };
}

export function buildRun(overrides: Partial<Model.RunSummary> = {}): Model.RunSummary {
    return {
        id: randomUUID(),
        propertyId: PROPERTY_ID,
        userId: USER_ID,
        status: 'done',
        stage: null,
        startedAt: toTimestamp(NOW_MS - 48 * HOUR_MS),
        finishedAt: toTimestamp(NOW_MS - 48 * HOUR_MS + 5000),
        failureReason: null,
        notices: [],
        sources: ['Synthetic terrain'],
        inputsDigest: null,
        ...overrides,
    };
}

export function buildBuck(overrides: Partial<Model.Buck> = {}): Model.Buck {
    return {
        id: BUCK_ID,
        version: 1,
        userId: USER_ID,
        name: 'Split Brow',
        source: 'camera',
        ...overrides,
    };
}

export function buildBuckYear(overrides: Partial<Model.BuckYear> = {}): Model.BuckYear {
    return {
        id: randomUUID(),
        version: 1,
        buckId: BUCK_ID,
        year: 2025,
        estScore: null,
        estLow: null,
        estHigh: null,
        confidence: null,
        measurements: null,
        photoPaths: [],
        ...overrides,
    };
}

/** Builds 72 past and 168 future hours around `fetchedAt`, of 8 mph NW wind unless overridden. */
export function buildForecast(
    overrides: Partial<Model.Forecast> = {},
    getHourOverrides: (hourStartMs: number) => Partial<Model.WeatherHour> = () => ({})
): Model.Forecast {
    const { fetchedAt = toTimestamp(NOW_MS) } = overrides;
    const hours = Array.from({ length: 72 + 168 }, (_item, index) => {
        const hourStartMs = floorToHour(Date.parse(fetchedAt)) + (index - 72) * HOUR_MS;
        return {
            hourStart: toTimestamp(hourStartMs),
            temperatureF: 38,
            windFromDeg: 315,
            windMph: 8,
            precipitationPct: 10,
            ...getHourOverrides(hourStartMs),
        };
    });
    return { fetchedAt, source: 'Synthetic weather', hasObservations: true, hours, ...overrides };
}

export function buildSnapshot(overrides: Partial<Model.Snapshot> = {}): Model.Snapshot {
    const { user = buildUser(), properties = [] } = overrides;
    return {
        ...createEmptySnapshot(user),
        runUsage: { month: toTimestamp(NOW_MS).slice(0, 7), runCount: 0 },
        memberships: properties.map(({ id, role }) =>
            buildMembership({
                propertyId: id,
                userId: user.id,
                displayName: user.displayName,
                role,
            })
        ),
        ...overrides,
    };
}
