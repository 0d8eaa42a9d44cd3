import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { createPolygon } from '../../src/geo';
import { exportMap, MAP_FORMATS, type PropertyMap } from '../../src/map-export';
import { findDefaultBoundary, placeItems, planImport } from '../../src/map-import';
import { completeTask } from '../../src/task';
import { COMPASS_POINTS, FEATURE_KINDS, type Position, STAND_TYPES } from '../../src/model';
import { validateName } from '../../src/validation';
import { getPosition, listCorners, readFile } from '../support/map-files';

const MISLEADING_NAMES = [
    'Trail camera',
    'Boundary',
    '=1+1',
    '007',
    'null',
    '<a> & "b" ]]>',
    '&amp;',
];

function createStar(radiiM: number[]): Position[] {
    return radiiM.map((radiusM, index) => {
        const angle = (2 * Math.PI * index) / radiiM.length;
        return getPosition(radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    });
}

const name = fc
    .oneof(
        fc.constantFrom(...MISLEADING_NAMES),
        fc.string({ maxLength: 60, size: 'max' }),
        fc.string({ unit: 'grapheme' })
    )
    .map((text) => text.trim())
    .filter((text) => !validateName(text));
const standOffsetM = fc.integer({ min: -130, max: 130 });
const featureOffsetM = fc.integer({ min: -3000, max: 3000 });

const stand = fc
    .record({
        name,
        type: fc.constantFrom(...STAND_TYPES),
        goodWinds: fc.subarray([...COMPASS_POINTS], { minLength: 1 }),
        eastM: standOffsetM,
        northM: standOffsetM,
    })
    .map(({ eastM, northM, ...fields }) => {
        const [lon, lat] = getPosition(eastM, northM);
        return { ...fields, lat, lon };
    });

const feature = fc
    .tuple(
        name,
        fc.constantFrom(...FEATURE_KINDS),
        fc.integer({ min: 5, max: 3000 }),
        featureOffsetM,
        featureOffsetM
    )
    .map(([featureName, kind, ...square]): PropertyMap['features'][number] => {
        const coordinates = listCorners(...square);
        const geometry =
            kind === 'trail'
                ? ({ type: 'LineString', coordinates } as const)
                : createPolygon(coordinates);
        return { name: featureName, kind, geometry };
    });

const propertyMap: fc.Arbitrary<PropertyMap> = fc.record({
    property: fc.record({
        name,
        state: fc.constantFrom('WI', 'TX'),
        boundary: fc
            .array(fc.integer({ min: 400, max: 900 }), {
                minLength: 3,
                maxLength: 200,
                size: 'max',
            })
            .map((radiiM) => createPolygon(createStar(radiiM))),
        rutRegion: fc.constantFrom(null, 'Trans-Pecos'),
        rutPeakDate: fc.constantFrom(null, '11-08'),
        minutesBeforeSunrise: fc.nat(120),
        minutesAfterSunset: fc.nat(120),
    }),
    stands: fc.array(stand),
    features: fc.array(feature),
});

/** Imports `text` as a new property, accepting every default. */
function importMap(text: string) {
    const { items } = readFile(text);
    const item = findDefaultBoundary(items);
    if (!item) throw new Error('The file has no default boundary.');
    const { rutRegion = null, rutPeakDate = null, ...settings } = item.settings;
    const boundary = item.enclosure.asBoundary.polygon;
    const property = { ...settings, rutRegion, rutPeakDate, name: item.name, boundary };
    const destination = { ...property, isOwner: true, stands: [], features: [] };
    const plan = planImport(completeTask(placeItems(items, destination)), {}, Infinity);
    return {
        property,
        stands: plan.stands.map(({ id, ...fields }) => fields),
        features: plan.features.map(({ id, ...fields }) => fields),
    };
}

/** GPX lists all areas before all lines. */
function sortFeatures<Map extends Pick<PropertyMap, 'features'>>(map: Map): Map {
    const features = [...map.features].sort((first, second) =>
        first.geometry.type.localeCompare(second.geometry.type)
    );
    return { ...map, features };
}

const [SAMPLE_MAP] = fc.sample(
    propertyMap.filter((map) => map.stands.length > 2 && map.features.length > 4),
    { seed: 8, numRuns: 1 }
);

describe.each(MAP_FORMATS)('an export as %s', (format) => {
    it('imports back to the same property', () => {
        const property = fc.property(propertyMap, (map) => {
            expect(sortFeatures(importMap(exportMap(map, format).text))).toEqual(sortFeatures(map));
        });
        fc.assert(property, { seed: 8, numRuns: 100 });
    });

    it('omits the invite code', () => {
        const property = { ...SAMPLE_MAP.property, inviteCode: 'ABCD2346' };
        expect(exportMap({ ...SAMPLE_MAP, property }, format).text).not.toContain('ABCD2346');
    });
});

describe.each([
    ['gpx', gpx],
    ['kml', kml],
] as const)('the XML of a %s export', (format, convertDocument) => {
    it('gives another reader every shape', () => {
        const document = new DOMParser().parseFromString(exportMap(SAMPLE_MAP, format).text);
        const shapes = convertDocument(document).features.filter(({ geometry }) => geometry);
        expect(shapes).toHaveLength(1 + SAMPLE_MAP.stands.length + SAMPLE_MAP.features.length);
    });

    it('escapes the CDATA terminator in a name', () => {
        const property = { ...SAMPLE_MAP.property, name: 'Oak ]]>' };
        expect(exportMap({ ...SAMPLE_MAP, property }, format).text).not.toContain(']]>');
    });
});
