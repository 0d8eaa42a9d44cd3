import { Unzip, UnzipInflate } from 'fflate';
import { MapFileError, MAX_FILE_BYTES, REFUSALS } from '../errors';
import type { Task } from '../task';

/** DEFLATE expands data at most 1,032 times, so one step unpacks at most about 2 MB. */
const BYTES_PER_STEP = 2048;
/** Excludes the `._` resource forks that macOS adds to an archive. */
const MAP_ENTRY_PATTERN = /(^|\/)(?!\._)[^/]*\.(kml|gpx|geojson)$/i;

interface Entry {
    path: string;
    chunks: Uint8Array[];
    isComplete: boolean;
}

export interface MapDocument {
    /** The path inside the archive, if the document comes from one. */
    path?: string;
    bytes: Uint8Array;
}

export function isArchive(bytes: Uint8Array): boolean {
    return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/**
 * Returns every map document of a zip archive. Their bytes are counted as they are unpacked,
 * because a header can understate them. Other entries stay packed and count as declared.
 */
export function* unpackMapDocuments(bytes: Uint8Array): Task<MapDocument[]> {
    const entries: Entry[] = [];
    let unpackedByteCount = 0;

    const unzip = new Unzip((file) => {
        if (!MAP_ENTRY_PATTERN.test(file.name)) {
            unpackedByteCount += file.originalSize ?? 0;
            return;
        }
        const entry: Entry = { path: file.name, chunks: [], isComplete: false };
        entries.push(entry);
        file.ondata = (error, chunk, isFinal) => {
            if (error) throw error;
            unpackedByteCount += chunk.length;
            entry.chunks.push(chunk);
            entry.isComplete = isFinal;
        };
        file.start();
    });
    unzip.register(UnzipInflate);

    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
        const end = offset + BYTES_PER_STEP;
        try {
            unzip.push(bytes.subarray(offset, end), end >= bytes.length);
        } catch (cause) {
            throw new MapFileError(REFUSALS.damagedArchive, { cause });
        }
        if (unpackedByteCount > MAX_FILE_BYTES) throw new MapFileError(REFUSALS.tooLargeUnpacked);
        yield;
    }

    if (entries.length === 0) throw new MapFileError(REFUSALS.noMapInArchive);
    if (entries.some((entry) => !entry.isComplete)) throw new MapFileError(REFUSALS.damagedArchive);
    return entries.map(({ path, chunks }) => ({ path, bytes: concatenateChunks(chunks) }));
}
