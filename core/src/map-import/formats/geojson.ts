import { MapFileError, MAX_NESTING_DEPTH, REFUSALS } from '../errors';
import type { Task } from '../task';
import { type SourceFeature, type SourceShape, toProperties } from './source-feature';

type JsonObject = Partial<Record<string, unknown>>;

const TYPE_NAMES = [
    'FeatureCollection',
    'Feature',
    'GeometryCollection',
    'Point',
    'MultiPoint',
    'LineString',
    'MultiLineString',
    'Polygon',
    'MultiPolygon',
] as const;

function toObject(value: unknown): JsonObject {
    return typeof value === 'object' && value !== null ? value : {};
}

function toArray(value: unknown): unknown[] {
    return Array.isArray(value) ? value : [];
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (cause) {
        // Hermes parses JSON recursively, and reports a stack overflow as a RangeError.
        const message = cause instanceof RangeError ? REFUSALS.tooDeep : REFUSALS.damagedJson;
        throw new MapFileError(message, { cause });
    }
}

/** Accepts a type in any letter case, as files that were edited by hand have it. */
function readType({ type }: JsonObject): (typeof TYPE_NAMES)[number] {
    if (typeof type !== 'string') throw new MapFileError(REFUSALS.missingType);
    const typeName = TYPE_NAMES.find((name) => name.toLowerCase() === type.trim().toLowerCase());
    if (!typeName) throw new MapFileError(REFUSALS.unknownType(type));
    return typeName;
}

function readPoint(position: unknown): SourceShape {
    return { type: 'point', vertices: [position] };
}

function readLine(positions: unknown): SourceShape {
    return { type: 'line', vertices: toArray(positions) };
}

function readPolygon(rings: unknown): SourceShape {
    const [outerRing, ...holes] = toArray(rings);
    return { type: 'area', vertices: toArray(outerRing), holeCount: holes.length };
}

function readShapes(geometry: unknown, depth = 1): SourceShape[] {
    if (depth > MAX_NESTING_DEPTH) throw new MapFileError(REFUSALS.tooDeep);
    if (!geometry) return [];
    const { coordinates, geometries } = toObject(geometry);
    const type = readType(toObject(geometry));
    switch (type) {
        case 'Point':
            return [readPoint(coordinates)];
        case 'MultiPoint':
            return toArray(coordinates).map(readPoint);
        case 'LineString':
            return [readLine(coordinates)];
        case 'MultiLineString':
            return toArray(coordinates).map(readLine);
        case 'Polygon':
            return [readPolygon(coordinates)];
        case 'MultiPolygon':
            return toArray(coordinates).map(readPolygon);
        case 'GeometryCollection':
            return toArray(geometries).flatMap((member) => readShapes(member, depth + 1));
        default:
            throw new MapFileError(REFUSALS.unknownType(type));
    }
}

/** Accepts a collection, a feature, a bare geometry, or an array of those. */
function listFeatures(value: unknown, depth = 1): JsonObject[] {
    if (depth > MAX_NESTING_DEPTH) throw new MapFileError(REFUSALS.tooDeep);
    if (Array.isArray(value)) return value.flatMap((member) => listFeatures(member, depth + 1));
    const object = toObject(value);
    const type = readType(object);
    if (type === 'FeatureCollection') return listFeatures(toArray(object.features), depth + 1);
    return [type === 'Feature' ? object : { geometry: object }];
}

/** CalTopo writes a folder as a feature with no geometry, which its members name in `folderId`. */
function isFolder({ geometry, properties }: JsonObject): boolean {
    return !geometry && toObject(properties).class === 'Folder';
}

export function* readGeoJson(text: string): Task<SourceFeature[]> {
    const document = parseJson(text);
    yield;
    const objects = listFeatures(document);
    const folderNames = new Map(
        objects
            .filter((object) => isFolder(object) && object.id !== undefined)
            .map(({ id, properties }) => [id, toProperties(properties).get('title')])
    );
    const features: SourceFeature[] = [];
    for (const [index, object] of objects.entries()) {
        if (isFolder(object)) continue;
        features.push({
            properties: toProperties(object.properties),
            shapes: readShapes(object.geometry),
            folderName: folderNames.get(toObject(object.properties).folderId),
        });
        yield index / objects.length;
    }
    return features;
}
