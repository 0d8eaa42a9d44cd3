import { MapFileError, REFUSALS } from '../errors';
import { runSubtask, type Task } from '../task';
import { readGeoJson } from './geojson';
import { readGpx } from './gpx';
import { readKml } from './kml';
import type { SourceFeature } from './source-feature';
import { parseXml } from './xml';

const BYTES_PER_STEP = 32_768;
/** The share of an XML document's reading time that tokenizing takes, roughly. */
const TOKENIZING_FRACTION = 0.8;
/** Some exporters omit the `kml` element. */
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];

/** Decodes in steps, because TextDecoder is implemented in JavaScript on the phone. */
function* decodeUtf8(bytes: Uint8Array): Task<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const parts: string[] = [];
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
        const end = offset + BYTES_PER_STEP;
        try {
            parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
        } catch (cause) {
            throw new MapFileError(REFUSALS.notUtf8, { cause });
        }
        yield;
    }
    return parts.join('');
}

export function* readDocument(bytes: Uint8Array): Task<SourceFeature[]> {
    const text = yield* decodeUtf8(bytes);
    const firstCharacter = /\S/.exec(text)?.[0];
    if (firstCharacter === undefined) throw new MapFileError(REFUSALS.empty);
    if ('{['.includes(firstCharacter)) return yield* readGeoJson(text);
    if (firstCharacter !== '<') {
        throw new MapFileError(REFUSALS.unknownFormat(text.trimStart()));
    }

    const tokenizing = parseXml(text, ['gpx', ...KML_ROOT_NAMES]);
    const root = yield* runSubtask(tokenizing, 0, TOKENIZING_FRACTION);
    const reading = root.localName === 'gpx' ? readGpx(root) : readKml(root);
    return yield* runSubtask(reading, TOKENIZING_FRACTION, 1);
}
