import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { getCellCount } from '../geo';
import type { TerrainLayers } from './layers';
import type { TerrainAnalysis } from './types';

/*
 * Layout, little-endian: the signature, the version and the metadata's byte length as three uint32,
 * then one zlib stream of the float32 elevation, the byte layers in the order of `LAYER_TYPES`, and
 * the metadata as UTF-8 JSON.
 */
const SIGNATURE = 0x5345454c; // "LEES"
const HEADER_BYTES = 12;
/** Increase this whenever a layer is added, removed, reordered or given another meaning. */
const ANALYSIS_FORMAT_VERSION = 1;

const LAYER_TYPES: {
    [Name in keyof TerrainLayers]: new (
        buffer: ArrayBuffer,
        byteOffset: number,
        length: number
    ) => TerrainLayers[Name];
} = {
    responseEastEast: Int8Array,
    responseEastNorth: Int8Array,
    responseNorthNorth: Int8Array,
    downhillEast: Int8Array,
    downhillNorth: Int8Array,
    drainageStrength: Uint8Array,
    status: Uint8Array,
    insideBoundary: Uint8Array,
    flags: Uint8Array,
    slopeDeg: Uint8Array,
    landClass: Uint8Array,
    coverPct: Uint8Array,
    concealmentPct: Uint8Array,
    nearbyConcealmentPct: Uint8Array,
    edgeDistance: Uint8Array,
    edgeStrength: Uint8Array,
    landform: Uint8Array,
    travelLandformStrength: Uint8Array,
    beddingLandformStrength: Uint8Array,
    passageWidthM: Uint8Array,
    passageBarrier: Uint8Array,
    funnelStrength: Uint8Array,
    accessDistance: Uint8Array,
    beddingLikelihood: Uint8Array,
    beddingDistance: Uint8Array,
    foodLikelihood: Uint8Array,
    foodDistance: Uint8Array,
    nearbyFood: Uint8Array,
    routeStrength: Uint8Array,
    nearbyTravel: Uint8Array,
    scentRisk: Uint8Array,
};
const LAYER_NAMES = Object.keys(LAYER_TYPES) as (keyof TerrainLayers)[];

type Metadata = Omit<TerrainAnalysis, 'elevationM' | 'layers'>;

/** The bytes are not an analysis, are damaged, or have another format version. */
export class AnalysisFormatError extends Error {
    override name = 'AnalysisFormatError';
}

/** The index `LAYER_NAMES.length` gives the offset of the metadata. */
function getLayerOffset(layerIndex: number, cellCount: number): number {
    return (Float32Array.BYTES_PER_ELEMENT + layerIndex) * cellCount;
}

export function encodeAnalysis({ elevationM, layers, ...metadata }: TerrainAnalysis): Uint8Array {
    const cellCount = elevationM.length;
    const metadataBytes = strToU8(JSON.stringify(metadata));
    const metadataOffset = getLayerOffset(LAYER_NAMES.length, cellCount);
    const body = new Uint8Array(metadataOffset + metadataBytes.length);
    new Float32Array(body.buffer, 0, cellCount).set(elevationM);
    LAYER_NAMES.forEach((name, index) => body.set(layers[name], getLayerOffset(index, cellCount)));
    body.set(metadataBytes, metadataOffset);

    const compressedBody = zlibSync(body, { level: 3 });
    const bytes = new Uint8Array(HEADER_BYTES + compressedBody.length);
    const header = new DataView(bytes.buffer);
    header.setUint32(0, SIGNATURE, true);
    header.setUint32(4, ANALYSIS_FORMAT_VERSION, true);
    header.setUint32(8, metadataBytes.length, true);
    bytes.set(compressedBody, HEADER_BYTES);
    return bytes;
}

/**
 * Returns the same binary with uncompressed zlib blocks, which decodes with no inflating. Damaged
 * `bytes` are returned unchanged, for `decodeAnalysis` to reject.
 */
export function expandAnalysis(bytes: Uint8Array): Uint8Array {
    try {
        const body = zlibSync(unzlibSync(bytes.subarray(HEADER_BYTES)), { level: 0 });
        const expandedBytes = new Uint8Array(HEADER_BYTES + body.length);
        expandedBytes.set(bytes.subarray(0, HEADER_BYTES));
        expandedBytes.set(body, HEADER_BYTES);
        return expandedBytes;
    } catch {
        return bytes;
    }
}

/** Throws `AnalysisFormatError` unless `bytes` come from this version's `encodeAnalysis`. */
export function decodeAnalysis(bytes: Uint8Array): TerrainAnalysis {
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    if (bytes.length < HEADER_BYTES || header.getUint32(0, true) !== SIGNATURE) {
        throw new AnalysisFormatError(
            'The bytes do not begin with the terrain analysis signature.'
        );
    }
    const version = header.getUint32(4, true);
    if (version !== ANALYSIS_FORMAT_VERSION) {
        throw new AnalysisFormatError(
            `The terrain analysis has format version ${version}; expected ${ANALYSIS_FORMAT_VERSION}.`
        );
    }
    try {
        return decodeBody(unzlibSync(bytes.subarray(HEADER_BYTES)), header.getUint32(8, true));
    } catch (cause) {
        throw new AnalysisFormatError('The terrain analysis is truncated or corrupt.', { cause });
    }
}

function decodeBody(body: Uint8Array, metadataLength: number): TerrainAnalysis {
    const metadataOffset = body.length - metadataLength;
    const metadata = JSON.parse(strFromU8(body.subarray(metadataOffset))) as Metadata;
    const cellCount = getCellCount(metadata.spec);
    const expectedOffset = getLayerOffset(LAYER_NAMES.length, cellCount);
    if (metadataOffset !== expectedOffset) {
        throw new RangeError(
            `The layers take ${metadataOffset} bytes; expected ${expectedOffset}.`
        );
    }
    // The copy aligns the elevation and releases the decompressor's oversized buffer.
    const { buffer } = body.slice(0, metadataOffset);
    const layerEntries = LAYER_NAMES.map((name, index) => [
        name,
        new LAYER_TYPES[name](buffer, getLayerOffset(index, cellCount), cellCount),
    ]);
    return {
        ...metadata,
        elevationM: new Float32Array(buffer, 0, cellCount),
        layers: Object.fromEntries(layerEntries) as TerrainLayers,
    };
}
