import { createSquare, toLatLon } from '../../geo';
import { type CompassPoint, FEATURE_KINDS, type StandType } from '../../model';
import type { MapItem, RecordKind } from '../types';

/** A pin has no extent, so as a zone it is a square of about one terrain cell. */
const PIN_ZONE_ACRES = 0.3;

const RECORD_KINDS: readonly RecordKind[] = ['stand', ...FEATURE_KINDS];

/** What to make of one item. */
export interface ItemChoice {
    isIncluded: boolean;
    /** Null for an area until the user says which kind of zone it is. */
    kind: RecordKind | null;
    name: string;
    standType: StandType;
    /** Empty while the suggested winds apply. */
    goodWinds: CompassPoint[];
}

/** Returns the geometry that `item` has as a record of `kind`, if it can be one. */
export function getGeometryAs(item: MapItem, kind: RecordKind): MapItem['geometry'] | undefined {
    const { geometry, enclosure } = item;
    if (kind === 'stand') return geometry.type === 'Point' ? geometry : undefined;
    if (kind === 'trail') return geometry.type === 'LineString' ? geometry : undefined;
    return geometry.type === 'Point'
        ? createSquare(toLatLon(geometry.coordinates), PIN_ZONE_ACRES)
        : enclosure?.asZone.polygon;
}

export function listPossibleKinds(item: MapItem): RecordKind[] {
    return RECORD_KINDS.filter((kind) => getGeometryAs(item, kind));
}

/** Returns the choice that follows the item's guessed kind. */
export function createDefaultChoice(item: MapItem): ItemChoice {
    const { kind, name, standType, goodWinds } = item;
    const isIncluded = kind !== null && kind !== 'boundary' && Boolean(getGeometryAs(item, kind));
    const fallbackKinds = { Point: 'stand', LineString: 'trail', Polygon: null } as const;
    return {
        isIncluded,
        kind: isIncluded ? kind : fallbackKinds[item.geometry.type],
        name,
        standType,
        goodWinds,
    };
}
