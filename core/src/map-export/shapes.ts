import { toPosition } from '../geo';
import type { MapItem, OwnFields } from '../map-import';
import type { FeatureFields, PropertyFields, StandFields } from '../model';

export interface PropertyMap {
    property: PropertyFields;
    stands: readonly Omit<StandFields, 'propertyId'>[];
    features: readonly Omit<FeatureFields, 'propertyId'>[];
}

export interface ExportedShape {
    name: string;
    /** For people who open the file in another app. */
    description: string;
    geometry: MapItem['geometry'];
    fields: OwnFields;
}

/** Lists fields by name, so that ids and the invite code never reach a file. */
export function listShapes({ property, stands, features }: PropertyMap): ExportedShape[] {
    const boundary: ExportedShape = {
        name: property.name,
        description: 'Kind: boundary',
        geometry: property.boundary,
        fields: {
            kind: 'boundary',
            state: property.state,
            rutRegion: property.rutRegion,
            rutPeakDate: property.rutPeakDate,
            minutesBeforeSunrise: property.minutesBeforeSunrise,
            minutesAfterSunset: property.minutesAfterSunset,
        },
    };
    const standShapes = stands.map((stand): ExportedShape => ({
        name: stand.name,
        description: `Stand: ${stand.type}. Good winds: ${stand.goodWinds.join(', ')}`,
        geometry: { type: 'Point', coordinates: toPosition(stand) },
        fields: { kind: 'stand', standType: stand.type, goodWinds: stand.goodWinds },
    }));
    const featureShapes = features.map(({ name, kind, geometry }): ExportedShape => ({
        name,
        description: `Kind: ${kind}`,
        geometry,
        fields: { kind },
    }));
    return [boundary, ...standShapes, ...featureShapes];
}
