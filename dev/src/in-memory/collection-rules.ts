import { generateCode } from '@leeside/api/auth/code';
import {
    getAcres,
    getCentroid,
    validateBoundary,
    validateFeatureGeometry,
} from '@leeside/core/geo';
import { DEFAULT_LIGHT_OFFSET_MINUTES, FEATURE_KINDS, STAND_TYPES } from '@leeside/core/model';
import type { Property, Snapshot } from '@leeside/core/model';
import { estimateTimeZone } from '@leeside/core/region';
import { toTimestamp } from '@leeside/core/time';
import * as rules from '@leeside/core/validation';

export type TableName = 'properties' | 'stands' | 'hunts' | 'features' | 'runs';
export type Row<Name extends TableName = TableName> = Snapshot[Name][number];

interface CollectionRules<Name extends TableName> {
    editableFields: (keyof Row<Name>)[];
    getDefaults: (userId: string, nowMs: number) => Partial<Row<Name>>;
    /** Returns the result of each of core's rules for `row`, which lies on `property`. */
    validateRow?: (row: Row<Name>, property: Property, nowMs: number) => (string | undefined)[];
    deriveFields?: (row: Row<Name>) => Partial<Row<Name>>;
}

function validateChoice(value: string, choices: readonly string[]): string | undefined {
    return choices.includes(value) ? undefined : `Choose one of: ${choices.join(', ')}.`;
}

export const COLLECTION_RULES: { [Name in TableName]: CollectionRules<Name> } = {
    properties: {
        editableFields: [
            'name',
            'state',
            'boundary',
            'rutRegion',
            'rutPeakDate',
            'minutesBeforeSunrise',
            'minutesAfterSunset',
        ],
        getDefaults: (ownerId, nowMs) => ({
            ownerId,
            version: 1,
            inviteCode: generateCode(),
            rutRegion: null,
            rutPeakDate: null,
            minutesBeforeSunrise: DEFAULT_LIGHT_OFFSET_MINUTES,
            minutesAfterSunset: DEFAULT_LIGHT_OFFSET_MINUTES,
            createdAt: toTimestamp(nowMs),
            updatedAt: toTimestamp(nowMs),
        }),
        validateRow: ({ name, boundary }) => [rules.validateName(name), validateBoundary(boundary)],
        deriveFields: ({ boundary }) => ({
            acres: getAcres(boundary),
            timeZone: estimateTimeZone(getCentroid(boundary)),
        }),
    },
    stands: {
        editableFields: ['propertyId', 'name', 'lat', 'lon', 'type', 'goodWinds'],
        getDefaults: () => ({ version: 1, archivedAt: null }),
        validateRow: (stand, { boundary }) => [
            rules.validateName(stand.name),
            validateChoice(stand.type, STAND_TYPES),
            rules.validateGoodWinds(stand.goodWinds),
            rules.validateStandLocation(stand, boundary),
        ],
    },
    hunts: {
        editableFields: [
            'standId',
            'start',
            'end',
            'deerSeen',
            'notes',
            'forecast',
            'predictedScore',
        ],
        getDefaults: (userId) => ({
            userId,
            version: 1,
            notes: null,
            forecast: null,
            predictedScore: null,
        }),
        validateRow: ({ start, end, deerSeen }, _property, nowMs) => [
            rules.validateSitEnd(Date.parse(start), Date.parse(end), nowMs),
            rules.validateDeerSeen(deerSeen),
        ],
    },
    features: {
        editableFields: ['propertyId', 'kind', 'name', 'geometry'],
        getDefaults: (userId) => ({ userId, version: 1 }),
        validateRow: ({ name, kind, geometry }) => [
            rules.validateName(name),
            validateChoice(kind, FEATURE_KINDS),
            validateFeatureGeometry(kind, geometry),
        ],
    },
    runs: {
        editableFields: ['propertyId'],
        getDefaults: (userId, nowMs) => ({
            userId,
            status: 'queued',
            stage: null,
            startedAt: toTimestamp(nowMs),
            finishedAt: null,
            failureReason: null,
            notices: [],
            sources: [],
            inputsDigest: null,
        }),
    },
};
