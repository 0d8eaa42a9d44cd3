import { getDestination, toPosition } from '../../src/geo';
import { type MapFile, readMapFile } from '../../src/map-import';
import { completeTask } from '../../src/task';
import type { Position } from '../../src/model';

const FARM_CENTER = { lat: 43.6, lon: -90.8 };

/** Returns the position that lies `eastM` and `northM` from the center of the farm. */
export function getPosition(eastM: number, northM: number): Position {
    const { lon } = getDestination(FARM_CENTER, 90, eastM);
    return [lon, getDestination(FARM_CENTER, 0, northM).lat];
}

/** Returns the corners of a square around `eastM`, `northM`. */
export function listCorners(sideM: number, eastM = 0, northM = 0): Position[] {
    return [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
    ].map(([x, y]) => getPosition(eastM + (x * sideM) / 2, northM + (y * sideM) / 2));
}

export const FARM_CORNERS = listCorners(800);
export const FARM_ACRES = 158.1;
export const WALK_ACRES = 124.2;

/** Walks `turnCount` times around a circle of 400 m radius, with up to 3 m of GPS error. */
export function createWalk(pointCount: number, turnCount = 1): Position[] {
    return Array.from({ length: pointCount }, (_, index) => {
        const spot = getDestination(FARM_CENTER, (360 * turnCount * index) / pointCount, 400);
        return toPosition(getDestination(spot, (index ** 2 * 137) % 360, index % 4));
    });
}

export function encodeText(text: string): Uint8Array {
    return new TextEncoder().encode(text);
}

export function readFile(contents: string | Uint8Array): MapFile {
    return completeTask(
        readMapFile(typeof contents === 'string' ? encodeText(contents) : contents)
    );
}

export function buildGpx(...records: string[]): string {
    return `<gpx xmlns="http://www.topografix.com/GPX/1/1">\n${records.join('\n')}\n</gpx>`;
}

function buildGpxPoints(tagName: string, positions: Position[], content = ''): string {
    return positions
        .map(([lon, lat]) => `<${tagName} lat="${lat}" lon="${lon}">${content}</${tagName}>`)
        .join('');
}

export function buildWaypoint(name: string, position = getPosition(0, 0), content = ''): string {
    return buildGpxPoints('wpt', [position], `<name>${name}</name>${content}`);
}

export function buildTrack(name: string, ...segments: Position[][]): string {
    const content = segments.map((points) => `<trkseg>${buildGpxPoints('trkpt', points)}</trkseg>`);
    return `<trk><name>${name}</name>${content.join('')}</trk>`;
}

export function buildGpxArea(name: string, corners: Position[]): string {
    return `<rte><name>${name}</name><type>Area</type>${buildGpxPoints('rtept', corners)}</rte>`;
}

export function buildKml(...records: string[]): string {
    return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${records.join('')}</Document></kml>`;
}

export function buildPlacemark(name: string, content: string): string {
    return `<Placemark><name>${name}</name>${content}</Placemark>`;
}

export function buildKmlPolygon(coordinates: string, ...holes: string[]): string {
    const buildRing = (tagName: string, text: string) =>
        `<${tagName}><LinearRing><coordinates>${text}</coordinates></LinearRing></${tagName}>`;
    const innerRings = holes.map((text) => buildRing('innerBoundaryIs', text)).join('');
    return `<Polygon>${buildRing('outerBoundaryIs', coordinates)}${innerRings}</Polygon>`;
}

export const KML_POINT = '<Point><coordinates>-90.8,43.6,300</coordinates></Point>';
export const KML_FARM = buildKmlPolygon(FARM_CORNERS.join(' '));
