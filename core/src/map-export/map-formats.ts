import { toKML } from '@placemarkio/tokml';
import type { FeatureCollection } from 'geojson';
import { toOwnProperties } from '../map-import';
import { serializeGpx } from './gpx';
import { type ExportedShape, listShapes, type PropertyMap } from './shapes';

/** Each is also the format's file extension. */
export const MAP_FORMATS = ['gpx', 'kml', 'geojson'] as const;
export type MapFormat = (typeof MAP_FORMATS)[number];

export interface ExportedFile {
    fileName: string;
    mimeType: string;
    text: string;
}

interface MapWriter {
    mimeType: string;
    serialize: (shapes: ExportedShape[]) => string;
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

function toFeatureCollection(shapes: ExportedShape[]): FeatureCollection {
    return {
        type: 'FeatureCollection',
        features: shapes.map(({ name, description, geometry, fields }) => ({
            type: 'Feature',
            properties: { name, description, ...toOwnProperties(fields) },
            geometry,
        })),
    };
}

function serializeKml(shapes: ExportedShape[]): string {
    // tokml leaves ">" unescaped, which XML forbids after "]]".
    return toKML(toFeatureCollection(shapes)).replaceAll(']]>', ']]&gt;');
}

const WRITERS: Record<MapFormat, MapWriter> = {
    gpx: {
        mimeType: 'application/gpx+xml',
        serialize: (shapes) => XML_DECLARATION + serializeGpx(shapes),
    },
    kml: {
        mimeType: 'application/vnd.google-earth.kml+xml',
        serialize: (shapes) => XML_DECLARATION + serializeKml(shapes),
    },
    geojson: {
        mimeType: 'application/geo+json',
        serialize: (shapes) => JSON.stringify(toFeatureCollection(shapes)),
    },
};

export function exportMap(map: PropertyMap, format: MapFormat): ExportedFile {
    const { mimeType, serialize } = WRITERS[format];
    const text = `${serialize(listShapes(map))}\n`;
    return { fileName: `${map.property.name}.${format}`, mimeType, text };
}
