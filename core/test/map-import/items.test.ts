import {
    getAcres,
    getPathLengthM,
    getVertices,
    MAX_FEATURE_VERTICES,
    validateBoundary,
} from '../../src/geo';
import { findDefaultBoundary, listBoundaryCandidates, readMapFile } from '../../src/map-import';
import type { LineString, Position } from '../../src/model';
import {
    buildGpx,
    buildGpxArea,
    buildTrack,
    buildWaypoint,
    createWalk,
    encodeText,
    FARM_CORNERS,
    listCorners,
    readFile,
    WALK_ACRES,
} from '../support/map-files';

function readItems(...records: string[]) {
    return readFile(buildGpx(...records)).items;
}

function readKinds(...records: string[]) {
    return readItems(...records).map(({ kind }) => kind);
}

describe('guessing kinds', () => {
    it.each([
        ['Waypoint 12', 'Tree Stand', 'stand'],
        ['Food plot stand', '', 'stand'],
        ['By the ladder', 'Trail Camera', null],
        ['Big scrape', 'Flag, Blue', null],
        ['Truck', '', 'parking'],
        ['Doe beds', '', 'bedding'],
        ['Standing corn', 'Food Source', 'food'],
    ])('takes the pin "%s" with the icon "%s" for %s', (name, icon, expectedKind) => {
        expect(readKinds(buildWaypoint(name, undefined, `<sym>${icon}</sym>`))).toEqual([
            expectedKind,
        ]);
    });

    it.each([
        ['Clover', 'food'],
        ['Cedar thicket', 'bedding'],
        ['Farm sanctuary', 'sanctuary'],
        ['Apple Hill Farm', 'boundary'],
    ])('takes the area "%s" for %s', (name, expectedKind) => {
        expect(readKinds(buildGpxArea(name, FARM_CORNERS))).toEqual([expectedKind]);
    });

    it.each([
        ['Line 4', 'trail'],
        ['Creek access', 'trail'],
        ['Deer trail', null],
        ['North fence', null],
    ])('takes the line "%s" for %s', (name, expectedKind) => {
        expect(readKinds(buildTrack(name, FARM_CORNERS.slice(0, 2)))).toEqual([expectedKind]);
    });

    it.each([
        ['Creek lock-on', 'hang-on'],
        ['Ground blind', 'blind'],
        ['Ground stand', 'ground'],
        ['Oak', 'ladder'],
    ])('gives the stand "%s" the type %s', (name, expectedType) => {
        expect(readItems(buildWaypoint(name))[0].standType).toBe(expectedType);
    });

    it('takes plain pins for stands only if no pin is marked as one', () => {
        expect(readKinds(buildWaypoint('Oak'), buildWaypoint('Elm'))).toEqual(['stand', 'stand']);
        expect(readKinds(buildWaypoint('Oak'), buildWaypoint('Elm stand'))).toEqual([
            null,
            'stand',
        ]);
    });

    it('takes the largest unnamed area for the boundary', () => {
        const areas = [buildGpxArea('A', listCorners(100)), buildGpxArea('B', FARM_CORNERS)];
        expect(findDefaultBoundary(readItems(...areas))?.name).toBe('B');
    });
});

describe('a walked boundary', () => {
    it.each([
        ['ends at its start', 40_000, 1],
        ['stops 50 m short', 3000, 0.98],
        ['passes its start', 3000, 1.05],
    ])(
        'that %s becomes a valid boundary of the same area',
        (_description, pointCount, turnCount) => {
            const items = readItems(buildTrack('Track 3', createWalk(pointCount, turnCount)));
            const [{ kind, enclosure }] = listBoundaryCandidates(items);
            const { polygon, isSimplified } = enclosure.asBoundary;
            expect({ kind, isSimplified }).toEqual({ kind: 'boundary', isSimplified: true });
            expect(validateBoundary(polygon)).toBeUndefined();
            // A GPS error of 3 m on a radius of 400 m is 1.5% of the area.
            expect(Math.abs(getAcres(polygon) / WALK_ACRES - 1)).toBeLessThan(0.015);
        }
    );

    it('is not found in a walk out and back', () => {
        const out = createWalk(200, 0.3);
        const [item] = readItems(buildTrack('Track 3', [...out, ...[...out].reverse()]));
        expect(item).toMatchObject({ kind: 'trail', enclosure: undefined });
    });
});

describe('simplification', () => {
    it.each([
        [200, false],
        [201, true],
    ])('of a boundary with %i corners is %s', (cornerCount, isExpected) => {
        const items = readItems(buildGpxArea('Farm', createWalk(cornerCount)));
        const { polygon, isSimplified } = listBoundaryCandidates(items)[0].enclosure.asBoundary;
        expect(isSimplified).toBe(isExpected);
        expect(getVertices(polygon).length).toBeLessThanOrEqual(200);
    });

    it('thins a long track to the trail limit, keeping its ends and its course', () => {
        const track: Position[] = createWalk(40_000, 0.5);
        const { coordinates } = readItems(buildTrack('Ridge', track))[0].geometry as LineString;
        expect(coordinates.length).toBeLessThanOrEqual(MAX_FEATURE_VERTICES);
        expect([coordinates[0], coordinates.at(-1)]).toEqual([track[0], track.at(-1)]);
        expect(getPathLengthM(coordinates)).toBeGreaterThan(0.99 * Math.PI * 400);
    });
});

it('reports rising progress in many steps for a long track', () => {
    const steps = [...readMapFile(encodeText(buildGpx(buildTrack('Walk', createWalk(40_000)))))];
    const fractions = steps.filter((fraction) => fraction !== undefined);
    expect(steps.length).toBeGreaterThan(500);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
});
