import { kml } from '@tmcw/togeojson';
import { mapSubtasks, type Task, VERTICES_PER_STEP } from '../task';
import { splitCoordinates } from './kml-coordinates';
import {
    type Properties,
    type SourceFeature,
    type SourceShape,
    toProperties,
} from './source-feature';
import { createElement, findChildren, toDomDocument, type XmlElement } from './xml';

const COLLECTION_NAMES = ['MultiGeometry', 'MultiTrack'];
const SHAPE_TYPES = new Map<string, SourceShape['type']>([
    ['Point', 'point'],
    ['LineString', 'line'],
    ['LinearRing', 'area'],
]);
const GEOMETRY_NAMES = [...SHAPE_TYPES.keys(), 'Polygon', 'Track', ...COLLECTION_NAMES];

const OVERLAY_REASON = 'It is a picture, not a shape.';
const SKIP_REASONS = new Map([
    ['NetworkLink', 'It only links to another map. Export that map’s own shapes instead.'],
    ['GroundOverlay', OVERLAY_REASON],
    ['PhotoOverlay', OVERLAY_REASON],
]);

interface KmlRecord {
    element: XmlElement;
    folderName?: string;
}

function listRecords(element: XmlElement, folderName?: string): KmlRecord[] {
    const { localName, children } = element;
    if (localName === 'Placemark' || SKIP_REASONS.has(localName)) return [{ element, folderName }];
    if (!['kml', 'Document', 'Folder'].includes(localName)) return [];
    const ownName = localName === 'Folder' ? findChildren(element, 'name').at(0)?.text : undefined;
    return children.flatMap((child) => listRecords(child, ownName ?? folderName));
}

/**
 * togeojson gets the record without its geometry. It would read all vertices in one call, and drop
 * those with a space after a comma without notice.
 */
function readProperties({ children }: XmlElement): Properties {
    const fields = children.filter(({ localName }) => !GEOMETRY_NAMES.includes(localName));
    const [feature] = kml(toDomDocument(createElement('Placemark', fields))).features;
    return toProperties(feature.properties);
}

function readVertices(element: XmlElement): Task<unknown[]> {
    return splitCoordinates(findChildren(element, 'coordinates').at(0)?.text ?? '');
}

function findRings(polygon: XmlElement, boundaryName: string): XmlElement[] {
    return findChildren(polygon, boundaryName).flatMap((side) => findChildren(side, 'LinearRing'));
}

function* readTrack(track: XmlElement): Task<SourceShape> {
    const vertices: unknown[] = [];
    for (const { localName, text } of track.children) {
        if (localName !== 'coord') continue;
        if (vertices.push(text.trim().split(/\s+/)) % VERTICES_PER_STEP === 0) yield;
    }
    return { type: 'line', vertices };
}

function* readShapes({ children }: XmlElement): Task<SourceShape[]> {
    let shapes: SourceShape[] = [];
    for (const child of children) {
        const type = SHAPE_TYPES.get(child.localName);
        if (type) {
            shapes.push({ type, vertices: yield* readVertices(child) });
        } else if (child.localName === 'Polygon') {
            const holeCount = findRings(child, 'innerBoundaryIs').length;
            for (const ring of findRings(child, 'outerBoundaryIs')) {
                shapes.push({ type: 'area', vertices: yield* readVertices(ring), holeCount });
            }
        } else if (child.localName === 'Track') {
            shapes.push(yield* readTrack(child));
        } else if (COLLECTION_NAMES.includes(child.localName)) {
            shapes = shapes.concat(yield* readShapes(child));
        }
    }
    return shapes;
}

function* readRecord({ element, folderName }: KmlRecord): Task<SourceFeature> {
    const skipReason = SKIP_REASONS.get(element.localName);
    const shapes = skipReason ? [] : yield* readShapes(element);
    const href = findChildren(element, 'Link').flatMap((link) => findChildren(link, 'href'));
    const linkHref = href.at(0)?.text.trim();
    return { properties: readProperties(element), shapes, folderName, linkHref, skipReason };
}

export function readKml(root: XmlElement): Task<SourceFeature[]> {
    return mapSubtasks(listRecords(root), readRecord);
}
