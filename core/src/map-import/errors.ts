export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_SHAPE_COUNT = 10_000;
/** Applies to XML elements and to GeoJSON collections. Real files stay under 20. */
export const MAX_NESTING_DEPTH = 100;

/** A file that cannot be imported. `message` is display text that names the cause. */
export class MapFileError extends Error {}

/** One shape that cannot be imported. `message` is display text that names the cause. */
export class ShapeError extends Error {}

const MAX_QUOTED_LENGTH = 24;
const EXPORT_LESS = 'Export one property at a time, or leave out the tracks.';

/** Returns the start of the first line of `text`, for use in a message. */
export function shortenQuote(text: string): string {
    return text.slice(0, MAX_QUOTED_LENGTH).split(/\p{Cc}/u)[0];
}

export const REFUSALS = {
    tooLarge: `This file is over 20 MB. ${EXPORT_LESS}`,
    tooLargeUnpacked: `This file is over 20 MB once unpacked. ${EXPORT_LESS}`,
    tooManyShapes: `This file has over 10,000 shapes. ${EXPORT_LESS}`,
    tooDeep: `This file is nested over ${MAX_NESTING_DEPTH} levels deep. Export it with fewer folders.`,
    empty: 'This file is empty. Export it again.',
    notUtf8:
        'This file isn’t a KMZ or UTF-8 text. Export the map as GPX, KML or GeoJSON, or save it again as UTF-8.',
    unknownFormat: (opening: string) =>
        `This file starts with “${shortenQuote(opening)}”, so it isn’t GPX, KML, KMZ or GeoJSON. Export the map as one of those.`,
    missingType: 'This JSON isn’t GeoJSON: an entry has no “type”. Export the map as GeoJSON.',
    unknownType: (type: string) =>
        `This JSON has the type “${shortenQuote(type)}”, which isn’t a GeoJSON shape. Export the map as GeoJSON.`,
    noShapes: 'This file has no pins, lines or areas. Select them before you export.',
    damagedArchive: 'This file is cut short, damaged or locked with a password. Export it again.',
    noMapInArchive:
        'This zip holds no KML, GPX or GeoJSON. Export the map as one of those, not as a shapefile.',
    damagedJson: 'This file is cut short or isn’t valid JSON. Export it again.',
    truncatedXml: 'This file is cut short. Download or export it again.',
    damagedXml: (lineNumber: number) =>
        `This file is damaged at line ${lineNumber}. Export it again.`,
} as const;

/** Lets a caller refuse a file before loading it into memory. */
export function assertFileSize(byteCount: number): void {
    if (byteCount > MAX_FILE_BYTES) throw new MapFileError(REFUSALS.tooLarge);
}
