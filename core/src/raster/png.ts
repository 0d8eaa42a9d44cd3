// fast-png is not used here because it constructs a Latin-1 TextDecoder on import, and Expo's
// TextDecoder on Hermes throws for every encoding but UTF-8.
import { strToU8, zlibSync } from 'fflate';
import type { IndexedImage, RgbaImage } from './image';

const SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const BIT_DEPTH = 8;
const COLOR_TYPE_INDEXED = 3;
const COLOR_TYPE_RGBA = 6;
const CRC_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    return crc;
});

function computeCrc32(bytes: Uint8Array): number {
    let crc = -1;
    for (let index = 0; index < bytes.length; index++) {
        crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
    }
    return ~crc;
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

function encodeUint32(value: number): Uint8Array {
    return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, ...content: Uint8Array[]): Uint8Array {
    const body = concatenateBytes([strToU8(type), ...content]);
    const contentLength = body.length - type.length;
    return concatenateBytes([encodeUint32(contentLength), body, encodeUint32(computeCrc32(body))]);
}

function encodePaletteChunks({ palette }: IndexedImage): Uint8Array[] {
    return [
        encodeChunk('PLTE', Uint8Array.from(palette.flatMap((color) => color.slice(0, 3)))),
        encodeChunk('tRNS', Uint8Array.from(palette.map((color) => color[3]))),
    ];
}

/** Starts each row with a zero byte, which selects the filter type "none". */
function createScanlines({ height, data }: RgbaImage | IndexedImage): Uint8Array {
    const rowLength = data.length / height;
    const scanlines = new Uint8Array(data.length + height);
    for (let row = 0; row < height; row++) {
        const start = row * rowLength;
        scanlines.set(data.subarray(start, start + rowLength), start + row + 1);
    }
    return scanlines;
}

/** Leave `isCompressed` false for an image that is only handed to the map, where time matters. */
export function encodePng(
    image: RgbaImage | IndexedImage,
    { isCompressed = false } = {}
): Uint8Array {
    const isIndexed = 'palette' in image;
    const expectedLength = image.width * image.height * (isIndexed ? 1 : 4);
    if (image.data.length !== expectedLength) {
        throw new RangeError(
            `image.data has ${image.data.length} bytes, expected ${expectedLength}.`
        );
    }
    const format = Uint8Array.of(
        BIT_DEPTH,
        isIndexed ? COLOR_TYPE_INDEXED : COLOR_TYPE_RGBA,
        0, // Compression method: deflate.
        0, // Filter method: per scanline.
        0 // Interlace method: none.
    );
    return concatenateBytes([
        SIGNATURE,
        encodeChunk('IHDR', encodeUint32(image.width), encodeUint32(image.height), format),
        ...(isIndexed ? encodePaletteChunks(image) : []),
        encodeChunk('IDAT', zlibSync(createScanlines(image), { level: isCompressed ? 6 : 0 })),
        encodeChunk('IEND'),
    ]);
}
