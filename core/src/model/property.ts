import type { LineString, Polygon, Timestamp, VersionedRecord } from './common';

export type Role = 'owner' | 'member';

export const DEFAULT_LIGHT_OFFSET_MINUTES = 30;

/** The editable fields. The API requires only `name`, `state` and `boundary`. */
export interface PropertyFields {
    name: string;
    /** The two-letter postal code. */
    state: string;
    boundary: Polygon;
    /** A region of the state's rut calendar, or null for the state's default. */
    rutRegion: string | null;
    /** The owner's peak breeding date as `MM-DD`, which overrides the calendar. */
    rutPeakDate: string | null;
    minutesBeforeSunrise: number;
    minutesAfterSunset: number;
}

export interface Property extends PropertyFields, VersionedRecord {
    ownerId: string;
    acres: number;
    /** The IANA time zone in which every clock time of the property is displayed. */
    timeZone: string;
    /** The requesting user's role. */
    role: Role;
    /** Present only when `role` is `owner`. */
    inviteCode?: string;
    createdAt: Timestamp;
    updatedAt: Timestamp;
}

export interface Membership {
    propertyId: string;
    userId: string;
    displayName: string;
    role: Role;
    joinedAt: Timestamp;
}

export const FEATURE_KINDS = ['trail', 'food', 'bedding', 'sanctuary', 'parking'] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

export interface FeatureFields {
    propertyId: string;
    kind: FeatureKind;
    name: string;
    /** A LineString for a trail, and a Polygon for every other kind. */
    geometry: LineString | Polygon;
}

export interface Feature extends FeatureFields, VersionedRecord {
    /** The user who added it, or null once that account is deleted. */
    userId: string | null;
}
