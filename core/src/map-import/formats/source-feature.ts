/** Text values by lower-case key. */
export type Properties = ReadonlyMap<string, string>;

export interface SourceShape {
    type: 'point' | 'line' | 'area';
    /** Unchecked `[longitude, latitude, ...]` tuples of numbers or numeric text. */
    vertices: readonly unknown[];
    holeCount?: number;
}

/** A waypoint, track, route, placemark or GeoJSON feature, in a form common to all formats. */
export interface SourceFeature {
    properties: Properties;
    shapes: SourceShape[];
    folderName?: string;
    /** The address of the document that a KML network link includes. */
    linkHref?: string;
    /** Display text that explains why `shapes` is empty. */
    skipReason?: string;
}

/** Keeps the entries of `record` that are text or numbers, and not blank. */
export function toProperties(record: unknown): Properties {
    const properties = new Map<string, string>();
    for (const [key, value] of Object.entries(typeof record === 'object' ? (record ?? {}) : {})) {
        const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
        if (text.trim() !== '') properties.set(key.toLowerCase(), text.trim());
    }
    return properties;
}

/** Returns the value of the first of `keys` that is present, in any letter case. */
export function findText(properties: Properties, keys: readonly string[]): string | undefined {
    return keys.map((key) => properties.get(key.toLowerCase())).find(Boolean);
}
