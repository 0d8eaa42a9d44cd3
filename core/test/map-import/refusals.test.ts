import fc from 'fast-check';
import { zipSync } from 'fflate';
import { MapFileError, MAX_FILE_BYTES } from '../../src/map-import';
import { validateName } from '../../src/validation';
import {
    buildGpx,
    buildGpxArea,
    buildKml,
    buildKmlPolygon,
    buildPlacemark,
    buildWaypoint,
    encodeText,
    FARM_CORNERS,
    KML_FARM,
    readFile,
} from '../support/map-files';

const FARM_GPX = buildGpx(buildWaypoint('Oak'), buildGpxArea('Farm', FARM_CORNERS));
const FARM_KML = buildKml(buildPlacemark('Farm', KML_FARM));
const FARM_KMZ = zipSync({ 'doc.kml': encodeText(FARM_KML) }, { mtime: '2026-10-01' });
const FARM_JSON = JSON.stringify({ type: 'Polygon', coordinates: [FARM_CORNERS] });

function buildFarmKml(coordinates: string): string {
    return buildKml(buildPlacemark('Farm', buildKmlPolygon(coordinates)));
}

function nestText(opening: string, closing: string): string {
    return opening.repeat(50_000) + closing.repeat(50_000);
}

it.each<[string, string, string | Uint8Array]>([
    ['an empty file', 'is empty', ' \n'],
    ['a spreadsheet', 'starts with “name,lat,lon”', 'name,lat,lon\nOak,43.6,-90.8'],
    ['a web page', 'starts with “<html>”', '<!DOCTYPE html><html><body><br></body></html>'],
    ['UTF-16 text', 'UTF-8', Buffer.from(`\uFEFF${FARM_GPX}`, 'utf16le')],
    ['JSON that is not GeoJSON', 'has no “type”', '{"rings":[]}'],
    ['TopoJSON', 'the type “Topology”', '{"type":"Topology"}'],
    ['a zipped shapefile', 'not as a shapefile', zipSync({ 'farm.shp': new Uint8Array(100) })],
    ['a file with no shapes', 'no pins, lines or areas', buildGpx()],
    [
        'a network link',
        'links to another map',
        buildKml('<NetworkLink><name>Lease</name></NetworkLink>'),
    ],
    ['truncated XML', 'cut short', FARM_GPX.slice(0, -60)],
    ['truncated JSON', 'cut short', FARM_JSON.slice(0, -9)],
    ['a truncated KMZ', 'cut short', FARM_KMZ.slice(0, 120)],
    ['a mismatched tag', 'damaged at line 2', FARM_GPX.replace('</name>', '</nmae>')],
    ['two documents in one file', 'damaged at line 4', FARM_GPX + FARM_GPX],
    [
        'UTM coordinates',
        '(677500, 4829800) aren’t degrees',
        buildFarmKml('677500,4829800 678300,4829800 678300,4830600'),
    ],
    ['latitude before longitude', 'swapped', buildFarmKml('40.1,-82.5 40.2,-82.5 40.2,-82.4')],
    [
        'decimal commas in KML',
        '(-90,8,43,6) isn’t two numbers',
        buildFarmKml('-90,8,43,6 -90,7,43,6 -90,7,43,7'),
    ],
    ['decimal commas in GPX', 'isn’t two numbers', buildGpx('<wpt lat="43,6" lon="-90,8"/>')],
    [
        'an outline that crosses itself',
        'crosses',
        buildFarmKml([0, 2, 1, 3].map((index) => FARM_CORNERS[index]).join(' ')),
    ],
    ['deeply nested folders', 'nested', buildKml(nestText('<Folder>', '</Folder>'))],
    [
        'deeply nested collections',
        'nested',
        nestText('{"type":"GeometryCollection","geometries":[', ']}'),
    ],
    [
        'too many shapes',
        '10,000 shapes',
        JSON.stringify({ type: 'MultiPoint', coordinates: Array(10_001).fill([-90, 43]) }),
    ],
])('refuses %s with "%s"', (_description, expectedText, contents) => {
    expect(() => readFile(contents)).toThrow(expectedText);
});

describe('the size limit', () => {
    const oversized = new Uint8Array(MAX_FILE_BYTES + 1);

    it('applies to the file', () => {
        expect(() => readFile(oversized)).toThrow('over 20 MB.');
    });

    it('applies to the unpacked bytes, even if the zip headers understate them', () => {
        const archive = Buffer.from(zipSync({ 'doc.kml': oversized }, { level: 1 }));
        const [localSizeOffset, centralSizeOffset] = [22, archive.lastIndexOf('PK\x01\x02') + 24];
        archive.writeUInt32LE(100, localSizeOffset);
        archive.writeUInt32LE(100, centralSizeOffset);
        expect(() => readFile(archive)).toThrow('over 20 MB once unpacked');
    });
});

it('leaves out one malformed shape and reads the rest', () => {
    const mapFile = readFile(
        buildGpx(buildWaypoint('Oak'), '<wpt lat="43.6"><name>Elm</name></wpt>')
    );
    expect(mapFile).toMatchObject({ items: [{ name: 'Oak' }], skipped: [{ name: 'Elm' }] });
});

it('answers a corrupted file with valid items or a refusal', () => {
    const samples = [...[FARM_GPX, FARM_KML, FARM_JSON].map(encodeText), FARM_KMZ];
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1, maxLength: 3 });
    const property = fc.property(fc.constantFrom(...samples), edits, (sample, byteEdits) => {
        const bytes = sample.slice();
        for (const [offset, value] of byteEdits) bytes[offset % bytes.length] = value;
        try {
            return readFile(bytes).items.every(({ name }) => !validateName(name));
        } catch (error) {
            if (error instanceof MapFileError) return true;
            throw error;
        }
    });
    fc.assert(property, { seed: 8, numRuns: 3000 });
});
