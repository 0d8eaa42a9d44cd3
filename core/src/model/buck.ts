import type { VersionedRecord } from './common';

export const BUCK_SOURCES = ['camera', 'harvested'] as const;
export type BuckSource = (typeof BUCK_SOURCES)[number];

export interface BuckFields {
    name: string;
    source: BuckSource;
}

export interface Buck extends BuckFields, VersionedRecord {
    userId: string;
}

/** One antler's measurements, in inches. */
export interface AntlerMeasurements {
    beamLength: number;
    tineLengths: number[];
    circumferences: [number, number, number, number];
}

/** A rack's tape measurements, in inches. */
export interface RackMeasurements {
    insideSpread: number;
    left: AntlerMeasurements;
    right: AntlerMeasurements;
}

/** The editable fields. The API does not require the nullable ones. */
export interface BuckYearFields {
    buckId: string;
    year: number;
    estScore: number | null;
    estLow: number | null;
    estHigh: number | null;
    confidence: number | null;
    measurements: RackMeasurements | null;
}

export interface BuckYear extends BuckYearFields, VersionedRecord {
    /** The `path` of each of its photos. Adding a photo does not change `version`. */
    photoPaths: string[];
}

export interface PhotoFields {
    buckYearId: string;
}

export interface Photo extends PhotoFields, VersionedRecord {
    /** The API path that serves the image. */
    path: string;
}
