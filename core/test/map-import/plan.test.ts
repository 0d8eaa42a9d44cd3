import { containsPoint, createPolygon, toLatLon } from '../../src/geo';
import {
    type ChoiceOverrides,
    createBoxBoundary,
    createWindSuggester,
    type Destination,
    findMatchingProperty,
    type ImportPlan,
    LEFT_OUT_REASONS,
    placeItems,
    planImport,
} from '../../src/map-import';
import { completeTask } from '../../src/task';
import { suggestWinds } from '../../src/terrain';
import { analyzeGround, getLocation, RIDGE } from '../support/built-ground';
import {
    buildGpx,
    buildGpxArea,
    buildTrack,
    buildWaypoint,
    createWalk,
    FARM_CORNERS,
    getPosition,
    listCorners,
    readFile,
} from '../support/map-files';

const FARM: Destination = {
    name: 'Farm',
    boundary: createPolygon(FARM_CORNERS),
    isOwner: true,
    stands: [],
    features: [],
};

interface PlanOptions extends Partial<Destination> {
    overrides?: ChoiceOverrides;
    maxStandCount?: number;
}

function createPlan(records: string[], options: PlanOptions = {}): ImportPlan {
    const { overrides = {}, maxStandCount = Infinity, ...destination } = options;
    const { items } = readFile(buildGpx(...records));
    const placements = completeTask(placeItems(items, { ...FARM, ...destination }));
    return planImport(placements, overrides, maxStandCount);
}

function listReasons({ entries }: ImportPlan) {
    return entries.map(({ leftOutReason }) => leftOutReason);
}

describe('leaving items out', () => {
    it.each([
        ['outside', buildWaypoint('Stand', getPosition(450, 0))],
        ['remote', buildGpxArea('Clover', listCorners(100, 5000))],
        ['extraParcel', buildGpxArea('East parcel', listCorners(200, 600))],
        ['unrecognized', buildWaypoint('Scrape')],
    ] as const)('gives the reason "%s"', (reasonName, record) => {
        expect(listReasons(createPlan([record]))).toEqual([LEFT_OUT_REASONS[reasonName]]);
    });

    it('does not list the boundary itself', () => {
        expect(createPlan([buildGpxArea('Another name', FARM_CORNERS)]).entries).toEqual([]);
    });

    it('keeps parking outside the boundary', () => {
        const plan = createPlan([buildWaypoint('Truck', getPosition(450, 0))]);
        expect(plan.features).toMatchObject([{ kind: 'parking', geometry: { type: 'Polygon' } }]);
    });

    it('lets a member add a zone but no stand', () => {
        const plan = createPlan([buildWaypoint('Stand'), buildWaypoint('Truck')], {
            isOwner: false,
        });
        expect(listReasons(plan)).toEqual([LEFT_OUT_REASONS.notOwner, undefined]);
    });

    it('gives the slot of an unchecked stand to the next one', () => {
        const plan = createPlan(
            ['A', 'B', 'C'].map((name) => buildWaypoint(name)),
            { maxStandCount: 1, overrides: { 0: { isIncluded: false } } }
        );
        expect(listReasons(plan)).toEqual([
            LEFT_OUT_REASONS.unchecked,
            undefined,
            LEFT_OUT_REASONS.overLimit,
        ]);
    });
});

describe('duplicates', () => {
    const records = [
        buildWaypoint('Oak stand'),
        buildWaypoint('Truck', getPosition(300, 300)),
        buildTrack('Ridge road', createWalk(3000, 0.4)),
        buildTrack('Bean field', createWalk(3000)),
        buildGpxArea('Clover', listCorners(100)),
    ];
    const { stands, features } = createPlan(records);
    const allExisting = records.map(() => LEFT_OUT_REASONS.existing);

    it('adds nothing on a second import', () => {
        expect(listReasons(createPlan(records, { stands, features }))).toEqual(allExisting);
    });

    it('recognizes records that were renamed since', () => {
        const plan = createPlan(records, {
            stands: stands.map((stand) => ({ ...stand, name: 'Renamed' })),
            features: features.map((feature) => ({ ...feature, name: 'Renamed' })),
        });
        expect(listReasons(plan)).toEqual(allExisting);
    });

    it('recognizes a stand that was moved a few yards', () => {
        const plan = createPlan([buildWaypoint('Oak stand', getPosition(15, 0))], { stands });
        expect(plan.stands).toEqual([]);
    });

    it('adds a different stand a few yards from an existing one', () => {
        const plan = createPlan([buildWaypoint('Elm stand', getPosition(15, 0))], { stands });
        expect(plan.stands).toHaveLength(1);
    });

    it('adds an item that the file lists twice once', () => {
        expect(listReasons(createPlan([records[0], records[0]]))).toEqual([
            undefined,
            LEFT_OUT_REASONS.repeated,
        ]);
    });
});

describe('choosing a destination', () => {
    const neighbor = { name: 'Neighbor', boundary: createPolygon(listCorners(800, 900)) };
    const { items } = readFile(
        buildGpx(buildWaypoint('Oak'), buildWaypoint('Elm', getPosition(90, 90)))
    );

    it('finds the property that holds the items', () => {
        expect(findMatchingProperty(items, [neighbor, FARM])).toBe(FARM);
    });

    it('finds no property for items on other ground', () => {
        expect(findMatchingProperty(items, [neighbor])).toBeUndefined();
    });

    it('builds a box that holds the pins', () => {
        const box = createBoxBoundary(items);
        expect(box && containsPoint(box, toLatLon(getPosition(90, 90)))).toBe(true);
    });

    it('builds no box around pins that are counties apart', () => {
        const distant = readFile(buildGpx(buildWaypoint('Far', getPosition(60_000, 60_000)))).items;
        expect(createBoxBoundary([...items, ...distant])).toBeUndefined();
    });
});

describe('suggesting winds', () => {
    const center = toLatLon(getPosition(0, 0));
    const suggestWithoutRun = createWindSuggester(undefined);

    it('uses the scouting run when there is one', () => {
        const analysis = analyzeGround(RIDGE);
        const location = getLocation(0, 0);
        expect(createWindSuggester(analysis)(location, [])).toEqual({
            basis: 'terrain',
            winds: suggestWinds(analysis, location),
        });
    });

    it.each([100, 10])('suggests north winds for bedding %i m wide to the north', (sideM) => {
        const geometry = createPolygon(listCorners(sideM, 0, 165));
        expect(suggestWithoutRun(center, [{ kind: 'bedding', geometry }])).toEqual({
            basis: 'zones',
            winds: ['N', 'NNE', 'NE', 'ENE', 'WNW', 'NW', 'NNW'],
        });
    });

    it('says that it knows nothing when no zone is within reach of scent', () => {
        const geometry = createPolygon(listCorners(100, 0, 600));
        expect(suggestWithoutRun(center, [{ kind: 'bedding', geometry }]).basis).toBe('coldFront');
    });
});
