import { XMLSerializer } from '@xmldom/xmldom';
import { createElement, toDomDocument, toOwnProperties, type XmlElement } from '../map-import';
import type { Position } from '../model';
import type { ExportedShape } from './shapes';

const ROOT_ATTRIBUTES = {
    version: '1.1',
    creator: 'Leeside',
    xmlns: 'http://www.topografix.com/GPX/1/1',
};
/** GPX requires an extension to have a namespace of its own. */
const EXTENSION_ATTRIBUTES = { xmlns: 'urn:leeside:map:1' };
/** The order that the GPX schema requires. */
const RECORD_ORDER = ['wpt', 'rte', 'trk'];

function createTextElement(localName: string, text: string): XmlElement {
    return { ...createElement(localName), text };
}

function createPoint(localName: string, [lon, lat]: Position, children?: XmlElement[]): XmlElement {
    const attributes = { lat: String(lat), lon: String(lon) };
    return { ...createElement(localName, children), attributes };
}

function createRecord({ name, description, geometry, fields }: ExportedShape): XmlElement {
    const labels = [createTextElement('name', name), createTextElement('desc', description)];
    const extensions = createElement(
        'extensions',
        Object.entries(toOwnProperties(fields)).map(([key, value]) => ({
            ...createTextElement(key, value),
            attributes: EXTENSION_ATTRIBUTES,
        }))
    );
    if (geometry.type === 'Point') {
        const symbol = createTextElement(
            'sym',
            fields.standType === 'blind' ? 'Blind' : 'Tree Stand'
        );
        return createPoint('wpt', geometry.coordinates, [...labels, symbol, extensions]);
    }
    if (geometry.type === 'LineString') {
        const points = geometry.coordinates.map((position) => createPoint('trkpt', position));
        return createElement('trk', [...labels, extensions, createElement('trkseg', points)]);
    }
    // GPX has no polygon. A route of type Area is the form that onX uses.
    const points = geometry.coordinates[0].map((position) => createPoint('rtept', position));
    const type = createTextElement('type', 'Area');
    return createElement('rte', [...labels, type, extensions, ...points]);
}

export function serializeGpx(shapes: ExportedShape[]): string {
    const getRank = ({ localName }: XmlElement) => RECORD_ORDER.indexOf(localName);
    const records = shapes
        .map(createRecord)
        .sort((first, second) => getRank(first) - getRank(second));
    const root = { ...createElement('gpx', records), attributes: ROOT_ATTRIBUTES };
    return new XMLSerializer().serializeToString(toDomDocument(root));
}
