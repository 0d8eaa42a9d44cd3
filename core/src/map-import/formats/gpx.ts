import { gpx } from '@tmcw/togeojson';
import { mapSubtasks, type Task } from '../task';
import {
    type Properties,
    type SourceFeature,
    type SourceShape,
    toProperties,
} from './source-feature';
import { createElement, findChildren, toDomDocument, type XmlElement } from './xml';

const RECORD_NAMES = ['wpt', 'rte', 'trk'];
const VERTEX_CONTAINER_NAMES = ['trkseg', 'rtept'];

/**
 * togeojson gets the record without its vertices. It would read them all in one call, and drop or
 * truncate a malformed number without notice. Only as a waypoint does it accept such a record.
 */
function readProperties(record: XmlElement): Properties {
    const fields = record.children.filter(
        ({ localName }) => !VERTEX_CONTAINER_NAMES.includes(localName)
    );
    const waypoint = { ...createElement('wpt', fields), attributes: { lat: '0', lon: '0' } };
    const [feature] = gpx(toDomDocument(createElement('gpx', [waypoint]))).features;
    const extensions = findChildren(record, 'extensions')
        .flatMap(({ children }) => children)
        .map(({ localName, text }) => [localName, text] as const);
    return toProperties({ ...Object.fromEntries(extensions), ...feature.properties });
}

function readVertex({ attributes }: XmlElement): unknown {
    return [attributes.lon, attributes.lat];
}

function readShapes(record: XmlElement, properties: Properties): SourceShape[] {
    if (record.localName === 'wpt') return [{ type: 'point', vertices: [readVertex(record)] }];
    // GPX has no polygon, so onX marks one in the record's type.
    const type = properties.get('type')?.toLowerCase() === 'area' ? 'area' : 'line';
    const pointLists =
        record.localName === 'rte'
            ? [findChildren(record, 'rtept')]
            : findChildren(record, 'trkseg').map((segment) => findChildren(segment, 'trkpt'));
    return pointLists
        .filter((points) => points.length > 0)
        .map((points) => ({ type, vertices: points.map(readVertex) }));
}

function* readRecord(record: XmlElement): Task<SourceFeature> {
    const properties = readProperties(record);
    yield;
    return { properties, shapes: readShapes(record, properties) };
}

export function readGpx(root: XmlElement): Task<SourceFeature[]> {
    const records = root.children.filter(({ localName }) => RECORD_NAMES.includes(localName));
    return mapSubtasks(records, readRecord);
}
