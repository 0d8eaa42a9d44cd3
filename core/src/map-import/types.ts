import type { Bounds } from '../geo';
import type {
    CompassPoint,
    FeatureKind,
    LineString,
    Polygon,
    Position,
    PropertyFields,
    StandType,
} from '../model';

export type RecordKind = 'stand' | FeatureKind;
export type ItemKind = 'boundary' | RecordKind;

export interface Point {
    type: 'Point';
    coordinates: Position;
}

interface ValidOutline {
    polygon: Polygon;
    isSimplified: boolean;
    error?: undefined;
}

/** A polygon that passes the rules of its use, or display text for the rule that it breaks. */
export type Outline = ValidOutline | { polygon?: undefined; error: string };

/** The ground inside an area or a closed line. */
export interface Enclosure {
    /** The area and the vertex count in the file, before any simplification. */
    acres: number;
    vertexCount: number;
    asBoundary: Outline;
    asZone: Outline;
}

/** Narrows an item to one that can be a property's boundary. */
export interface ValidBoundary {
    enclosure: Enclosure & { asBoundary: ValidOutline };
}

export type PropertySettings = Partial<Omit<PropertyFields, 'name' | 'boundary'>>;

/** One pin, line or area of a map file. */
export interface MapItem {
    /** Unique within the file. */
    id: string;
    /** Passes `validateName`. */
    name: string;
    /** Has at most `MAX_FEATURE_VERTICES` vertices. */
    geometry: Point | LineString | Polygon;
    bounds: Bounds;
    /** The vertex count in the file. */
    vertexCount: number;
    enclosure?: Enclosure;
    /** Null for something that Leeside does not keep, such as a trail camera. */
    kind: ItemKind | null;
    /** True when the file is an export of Leeside, so `kind` is not a guess. */
    isKindDeclared: boolean;
    standType: StandType;
    /** Empty unless the file gives winds. */
    goodWinds: CompassPoint[];
    settings: PropertySettings;
}

export type BoundaryItem = MapItem & ValidBoundary;

/** `reason` is display text. */
export interface SkippedItem {
    name: string;
    reason: string;
}

export interface MapFile {
    items: MapItem[];
    skipped: SkippedItem[];
}
