import { zipSync } from 'fflate';
import { createPolygon } from '../../src/geo';
import {
    buildGpx,
    buildGpxArea,
    buildKml,
    buildKmlPolygon,
    buildPlacemark,
    buildTrack,
    buildWaypoint,
    encodeText,
    FARM_ACRES,
    FARM_CORNERS,
    getPosition,
    KML_FARM,
    KML_POINT,
    listCorners,
    readFile,
} from '../support/map-files';

const POINT = { type: 'Point', coordinates: [-90.8, 43.6] };

function readNames(contents: string | Uint8Array): string[] {
    return readFile(contents).items.map(({ name }) => name);
}

describe('GPX', () => {
    it('reads a route of type Area as an area', () => {
        const [item] = readFile(buildGpx(buildGpxArea('Farm', FARM_CORNERS))).items;
        expect(item.geometry).toEqual(createPolygon(FARM_CORNERS));
        expect(item.enclosure?.acres).toBeCloseTo(FARM_ACRES, 0);
    });

    it.each(['xmlns:onx="https://one.example/"', 'xmlns:onx="https://two.example/"', ''])(
        'reads an icon extension with the namespace declaration [%s]',
        (declaration) => {
            const icon = `<extensions><onx:icon ${declaration}>Rub</onx:icon></extensions>`;
            const { items } = readFile(buildGpx(buildWaypoint('Waypoint 1', undefined, icon)));
            expect(items[0].kind).toBeNull();
        }
    );

    it('joins the segments of a paused recording', () => {
        const points = [0, 100, 120, 300].map((eastM) => getPosition(eastM, 0));
        const { items } = readFile(buildGpx(buildTrack('In', points.slice(0, 2), points.slice(2))));
        expect(items).toMatchObject([{ geometry: { coordinates: points } }]);
    });

    it('keeps distant segments apart', () => {
        const track = buildTrack('Log', FARM_CORNERS.slice(0, 2), FARM_CORNERS.slice(2));
        expect(readNames(buildGpx(track))).toEqual(['Log (1)', 'Log (2)']);
    });

    it('drops a track point that has no fix', () => {
        const [start, end] = FARM_CORNERS;
        const { items } = readFile(buildGpx(buildTrack('In', [start, [0, 0], end])));
        expect(items[0].geometry.coordinates).toEqual([start, end]);
    });

    it('names a track that has no points', () => {
        const { skipped } = readFile(buildGpx(buildWaypoint('Oak'), buildTrack('Current')));
        expect(skipped).toEqual([{ name: 'Current', reason: 'It has no position on the map.' }]);
    });

    it('ignores a byte-order mark and blank lines before the declaration', () => {
        const text = `\uFEFF\r\n<?xml version="1.0"?>${buildGpx(buildWaypoint('Oak'))}`;
        expect(readNames(text)).toEqual(['Oak']);
    });
});

describe('KML', () => {
    it.each([
        ['an unclosed ring', FARM_CORNERS.join(' ')],
        ['spaces after commas', FARM_CORNERS.map(([x, y]) => `${x}, ${y}, 0`).join('\n\t')],
        ['commas between triples', FARM_CORNERS.map(([x, y]) => `${x},${y},0,`).join(' ')],
        ['commas between pairs', FARM_CORNERS.join(',')],
        ['repeated corners', FARM_CORNERS.flatMap((corner) => [corner, corner]).join(' ')],
    ])('reads a polygon with %s', (_description, coordinates) => {
        const { items } = readFile(buildKml(buildPlacemark('Farm', buildKmlPolygon(coordinates))));
        expect(items[0].geometry).toEqual(createPolygon(FARM_CORNERS));
    });

    it('splits the parcels of one placemark', () => {
        const parcel = buildKmlPolygon(listCorners(200, 900).join(' '));
        const geometry = `<MultiGeometry>${KML_FARM}${parcel}</MultiGeometry>`;
        expect(readNames(buildKml(buildPlacemark('Lease', geometry)))).toEqual([
            'Lease (1)',
            'Lease (2)',
        ]);
    });

    it('names a hole as left out', () => {
        const polygon = buildKmlPolygon(FARM_CORNERS.join(' '), listCorners(50).join(' '));
        const { skipped } = readFile(buildKml(buildPlacemark('Farm', polygon)));
        expect(skipped).toMatchObject([{ name: '1 hole in Farm' }]);
    });

    it('names an image overlay as left out', () => {
        const overlay = '<GroundOverlay><name>Plat</name></GroundOverlay>';
        const { skipped } = readFile(buildKml(overlay, buildPlacemark('Oak', KML_POINT)));
        expect(skipped).toEqual([{ name: 'Plat', reason: 'It is a picture, not a shape.' }]);
    });

    it('takes the name and icon from extended data', () => {
        const data =
            '<Data name="name"><value>North lot</value></Data><Data name="icon"><value>Truck</value></Data>';
        const { items } = readFile(
            buildKml(`<Placemark><ExtendedData>${data}</ExtendedData>${KML_POINT}</Placemark>`)
        );
        expect(items).toMatchObject([{ name: 'North lot', kind: 'parking' }]);
    });

    it('guesses a kind from the innermost folder', () => {
        const inner = `<Folder><name>Bedding</name>${buildPlacemark('North', KML_FARM)}</Folder>`;
        const { items } = readFile(buildKml(`<Folder><name>Lease</name>${inner}</Folder>`));
        expect(items[0].kind).toBe('bedding');
    });

    it('reads a gx:Track', () => {
        const track =
            '<gx:Track><gx:coord>-90.8 43.6 1</gx:coord><gx:coord>-90.7 43.5 1</gx:coord></gx:Track>';
        const { items } = readFile(buildKml(buildPlacemark('In', track)));
        expect(items[0].geometry.coordinates.flat()).toEqual([-90.8, 43.6, -90.7, 43.5]);
    });
});

describe('KMZ', () => {
    const encodePin = (name: string) => encodeText(buildKml(buildPlacemark(name, KML_POINT)));

    it('reads every KML entry, whatever its name', () => {
        const archive = zipSync({
            'Lease.KML': encodePin('Oak'),
            'files/more.kml': encodePin('Elm'),
        });
        expect(readNames(archive)).toEqual(['Oak', 'Elm']);
    });

    it('does not report a link to another of its entries', () => {
        const link = '<NetworkLink><Link><href>layers/pins.kml</href></Link></NetworkLink>';
        const archive = zipSync({
            'doc.kml': encodeText(buildKml(link)),
            'layers/pins.kml': encodePin('Oak'),
        });
        expect(readFile(archive)).toMatchObject({ items: [{ name: 'Oak' }], skipped: [] });
    });

    it('ignores images and macOS resource forks', () => {
        const binary = new Uint8Array([0, 5, 255]);
        const archive = zipSync({
            '__MACOSX/._doc.kml': binary,
            'icon.png': binary,
            'doc.kml': encodePin('Oak'),
        });
        expect(readNames(archive)).toEqual(['Oak']);
    });
});

describe('GeoJSON', () => {
    it('reads titles, folders and four-number positions as CalTopo writes them', () => {
        const folder = {
            type: 'Feature',
            id: 'f',
            properties: { title: 'Parking', class: 'Folder' },
            geometry: null,
        };
        const marker = {
            type: 'Feature',
            properties: { title: 'North', folderId: 'f' },
            geometry: { type: 'Point', coordinates: [-90.8, 43.6, 0, 0] },
        };
        const mapFile = readFile(
            JSON.stringify({ type: 'FeatureCollection', features: [folder, marker] })
        );
        expect(mapFile).toMatchObject({
            items: [{ name: 'North', kind: 'parking', geometry: POINT }],
            skipped: [],
        });
    });

    it.each([
        ['a bare geometry', POINT],
        ['an array of features', [{ type: 'Feature', geometry: POINT }]],
        ['a geometry collection', { type: 'GeometryCollection', geometries: [POINT] }],
        ['numbers in quotes', { type: 'Point', coordinates: ['-90.8', '43.6'] }],
        ['a type in lower case', { ...POINT, type: 'point ' }],
    ])('reads %s', (_description, document) => {
        expect(readFile(JSON.stringify(document)).items).toMatchObject([{ geometry: POINT }]);
    });
});

describe('names', () => {
    it.each([
        ['Oak & Pine', 'Oak & Pine'],
        ['Oak &amp; Pine', 'Oak & Pine'],
        ['<![CDATA[<Oak>]]>', '<Oak>'],
        ['\n   Oak\n   ridge\n', 'Oak ridge'],
        ['Peña 🦌', 'Peña 🦌'],
        ['', 'Pin 1'],
        ['🦌'.repeat(61), `${'🦌'.repeat(59)}…`],
    ])('reads %j as %j', (source, expectedName) => {
        expect(readNames(buildGpx(buildWaypoint(source)))).toEqual([expectedName]);
    });

    it('keeps characters that span two decoding steps', () => {
        const names = Array.from({ length: 500 }, (_, index) => `${'🦌'.repeat(50)}${index}`);
        expect(readNames(buildGpx(...names.map((name) => buildWaypoint(name))))).toEqual(names);
    });
});
