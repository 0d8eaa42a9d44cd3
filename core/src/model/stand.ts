import type { LatLon, Timestamp, VersionedRecord } from './common';
import type { WeatherHour } from './weather';

/** Clockwise from north, 22.5° apart. */
// prettier-ignore
export const COMPASS_POINTS = [
    'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
    'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const STAND_TYPES = ['ladder', 'hang-on', 'blind', 'ground'] as const;
export type StandType = (typeof STAND_TYPES)[number];

export interface StandFields extends LatLon {
    propertyId: string;
    name: string;
    type: StandType;
    goodWinds: CompassPoint[];
}

export interface Stand extends StandFields, VersionedRecord {
    /** Set when a stand with hunt logs is removed. */
    archivedAt: Timestamp | null;
}

/** The editable fields. The API does not require the nullable ones. */
export interface HuntLogFields {
    standId: string;
    start: Timestamp;
    end: Timestamp;
    deerSeen: number;
    notes: string | null;
    /** The forecast for the middle hour of the sit, as cached when it was logged. */
    forecast: WeatherHour | null;
    predictedScore: number | null;
}

export interface HuntLog extends HuntLogFields, VersionedRecord {
    userId: string;
}

export interface ClaimFields {
    standId: string;
    start: Timestamp;
    end: Timestamp;
}

export interface NewClaimFields extends ClaimFields {
    /** If the claim is accepted, its hunter's other claims that overlap it in time are released. */
    isSwitch?: boolean;
}

/** One member's reservation of a stand. Claims on one stand never overlap. */
export interface Claim extends ClaimFields, VersionedRecord {
    userId: string;
}
