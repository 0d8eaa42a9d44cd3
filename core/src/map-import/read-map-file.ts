import { assertFileSize, MapFileError, MAX_SHAPE_COUNT, REFUSALS } from './errors';
import { isArchive, type MapDocument, unpackMapDocuments } from './formats/archive';
import { readDocument } from './formats/document';
import type { SourceFeature } from './formats/source-feature';
import { createMapFile } from './items/create-items';
import { mapSubtasks, runSubtask, type Task } from './task';
import type { MapFile, SkippedItem } from './types';

/** The share of the reading time that parsing takes, roughly. */
const PARSING_FRACTION = 0.7;

function describeEmptyFile(skipped: SkippedItem[]): string {
    if (skipped.length === 0) return REFUSALS.noShapes;
    const [{ name, reason }] = skipped;
    return `Nothing in this file can be imported. “${name}”: ${reason}`;
}

/** Omits the links between `documents`, since every one of them is read. */
function* readDocuments(documents: MapDocument[]): Task<SourceFeature[]> {
    const features = (yield* mapSubtasks(documents, ({ bytes }) => readDocument(bytes))).flat();
    const paths = new Set(documents.map(({ path }) => path));
    return features.filter(({ linkHref }) => linkHref === undefined || !paths.has(linkHref));
}

/**
 * Reads GPX, KML, KMZ or GeoJSON, told apart by content. The result has at least one item.
 * @throws MapFileError if the file is refused.
 */
export function* readMapFile(bytes: Uint8Array): Task<MapFile> {
    assertFileSize(bytes.length);
    const documents = isArchive(bytes) ? yield* unpackMapDocuments(bytes) : [{ bytes }];
    const features = yield* runSubtask(readDocuments(documents), 0, PARSING_FRACTION);

    const shapeCount = features.reduce((sum, { shapes }) => sum + Math.max(1, shapes.length), 0);
    if (shapeCount > MAX_SHAPE_COUNT) throw new MapFileError(REFUSALS.tooManyShapes);

    const mapFile = yield* runSubtask(createMapFile(features), PARSING_FRACTION, 1);
    if (mapFile.items.length === 0) throw new MapFileError(describeEmptyFile(mapFile.skipped));
    return mapFile;
}
