import { getAcres, getCentroid } from '@leeside/core/geo';
import { DEFAULT_LIGHT_OFFSET_MINUTES } from '@leeside/core/model';
import type * as Model from '@leeside/core/model';
import { estimateTimeZone } from '@leeside/core/region';
import { getPhotoPath } from '@leeside/core/vault';

type WithRequired<Fields, Key extends keyof Fields> = Partial<Fields> & Pick<Fields, Key>;

/** The fields that a create takes, by collection. Each key is also a key of Snapshot. */
export interface CreateFields {
    properties: WithRequired<Model.PropertyFields, 'name' | 'state' | 'boundary'>;
    stands: Model.StandFields;
    hunts: WithRequired<Model.HuntLogFields, 'standId' | 'start' | 'end' | 'deerSeen'>;
    features: Model.FeatureFields;
    claims: Model.NewClaimFields;
    runs: { propertyId: string };
    bucks: Model.BuckFields;
    buckYears: WithRequired<Model.BuckYearFields, 'buckId' | 'year'>;
    photos: Model.PhotoFields;
}

export type CollectionName = keyof CreateFields;
export type ServerRecord<Name extends CollectionName = CollectionName> =
    Model.Snapshot[Name][number];

interface CreateContext {
    id: string;
    userId: string;
    createdAt: Model.Timestamp;
}

interface Collection<Name extends CollectionName> {
    /** The API path. A `:field` segment is replaced with that field of the record. */
    path: string;
    /** The record that contains each record of this collection, and the field that holds its id. */
    parent?: { collection: CollectionName; field: string };
    /** If set, a create is a multipart upload, with a file of this MIME type in the `file` part. */
    uploadType?: string;
    /** Predicts the record that the server will create from `fields`. */
    predictRecord: (fields: CreateFields[Name], context: CreateContext) => ServerRecord<Name>;
    /** Predicts the read-only fields that the server derives from an update's `changes`. */
    deriveFields?: (changes: Partial<CreateFields[Name]>) => Partial<ServerRecord<Name>>;
}

function deriveBoundaryFields(boundary: Model.Polygon) {
    return { acres: getAcres(boundary), timeZone: estimateTimeZone(getCentroid(boundary)) };
}

/** Every collection that can be written offline. A parent precedes its children. */
export const COLLECTIONS: { [Name in CollectionName]: Collection<Name> } = {
    properties: {
        path: '/properties',
        predictRecord: (fields, { id, userId, createdAt }) => ({
            rutRegion: null,
            rutPeakDate: null,
            minutesBeforeSunrise: DEFAULT_LIGHT_OFFSET_MINUTES,
            minutesAfterSunset: DEFAULT_LIGHT_OFFSET_MINUTES,
            ...fields,
            ...deriveBoundaryFields(fields.boundary),
            id,
            version: 1,
            ownerId: userId,
            role: 'owner',
            createdAt,
            updatedAt: createdAt,
        }),
        deriveFields: ({ boundary }) => (boundary ? deriveBoundaryFields(boundary) : {}),
    },
    stands: {
        path: '/stands',
        parent: { collection: 'properties', field: 'propertyId' },
        predictRecord: (fields, { id }) => ({ ...fields, id, version: 1, archivedAt: null }),
    },
    hunts: {
        path: '/hunts',
        parent: { collection: 'stands', field: 'standId' },
        predictRecord: (fields, { id, userId }) => ({
            notes: null,
            forecast: null,
            predictedScore: null,
            ...fields,
            id,
            version: 1,
            userId,
        }),
    },
    features: {
        path: '/features',
        parent: { collection: 'properties', field: 'propertyId' },
        predictRecord: (fields, { id, userId }) => ({ ...fields, id, version: 1, userId }),
    },
    claims: {
        path: '/claims',
        parent: { collection: 'stands', field: 'standId' },
        predictRecord: ({ isSwitch, ...fields }, { id, userId }) => ({
            ...fields,
            id,
            version: 1,
            userId,
        }),
    },
    runs: {
        path: '/properties/:propertyId/runs',
        parent: { collection: 'properties', field: 'propertyId' },
        predictRecord: ({ propertyId }, { id, userId, createdAt }) => ({
            id,
            propertyId,
            userId,
            status: 'queued',
            stage: null,
            startedAt: createdAt,
            finishedAt: null,
            failureReason: null,
            notices: [],
            sources: [],
            inputsDigest: null,
        }),
    },
    bucks: {
        path: '/bucks',
        predictRecord: (fields, { id, userId }) => ({ ...fields, id, version: 1, userId }),
    },
    buckYears: {
        path: '/buck-years',
        parent: { collection: 'bucks', field: 'buckId' },
        predictRecord: (fields, { id }) => ({
            estScore: null,
            estLow: null,
            estHigh: null,
            confidence: null,
            measurements: null,
            ...fields,
            id,
            version: 1,
            photoPaths: [],
        }),
    },
    photos: {
        path: '/photos',
        uploadType: 'image/jpeg',
        parent: { collection: 'buckYears', field: 'buckYearId' },
        predictRecord: (fields, { id }) => ({ ...fields, id, version: 1, path: getPhotoPath(id) }),
    },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** A record of any collection, as the code that is generic over collections sees it. */
export interface AnyRecord {
    id: string;
    /** Absent on runs, which cannot be updated. */
    version?: number;
}

export type FieldValues = Record<string, unknown>;

export function getField(record: object | undefined, field: string): unknown {
    return (record as FieldValues | undefined)?.[field];
}

export function getParentId(collection: CollectionName, record: object): string | undefined {
    const { parent } = COLLECTIONS[collection];
    return parent && (getField(record, parent.field) as string | undefined);
}

/** Predicts `record` after the server applies an update of `fields`. */
export function predictUpdate(
    collection: CollectionName,
    record: AnyRecord,
    fields: FieldValues,
    version: number | undefined
): AnyRecord {
    return { ...record, ...fields, ...COLLECTIONS[collection].deriveFields?.(fields), version };
}
