import type { UnitSystem } from '@leeside/core/model';
import {
    explainCell,
    listModelNotices,
    MODEL_IDS,
    type ModelId,
    NO_DATA,
} from '@leeside/core/terrain';
import {
    analyzeGround,
    buildConditions,
    buildZone,
    getCell,
    type GroundPlan,
    HILLSIDE,
    planNeck,
    SADDLE,
    TIMBER,
    WATER,
    WEST_WIND,
} from '../support/built-ground';

function explainCenter(
    plan: GroundPlan,
    modelId: ModelId,
    conditions = WEST_WIND,
    units: UnitSystem = 'imperial'
) {
    const explanation = explainCell(
        analyzeGround(plan),
        modelId,
        conditions,
        getCell(15, 15),
        units
    );
    const findFactor = (factorId: string) => explanation.factors.find(({ id }) => id === factorId);
    return { ...explanation, findFactor };
}

describe('explainCell', () => {
    test.each(MODEL_IDS)('%s lists slope, aspect, cover, funnel and wind', (modelId) => {
        expect(explainCenter({}, modelId).factors.map(({ id }) => id)).toEqual(
            expect.arrayContaining(['slope', 'aspect', 'cover', 'funnel', 'wind'])
        );
    });

    test('says what a saddle is good for', () => {
        expect(explainCenter(SADDLE, 'movement').summary).toBe(
            'A saddle: the easiest way over this ridge.'
        );
    });

    test.each([
        ['imperial', '66 yd wide', 'W 9 mph'],
        ['metric', '60 m wide', 'W 14 km/h'],
    ] as const)('gives measurements in %s units', (units, expectedWidth, expectedWind) => {
        const { findFactor } = explainCenter(planNeck(60), 'movement', WEST_WIND, units);
        expect(findFactor('funnel')?.measurement).toBe(expectedWidth);
        expect(findFactor('wind')?.measurement).toBe(expectedWind);
    });

    test('gives the direction that a slope faces', () => {
        expect(explainCenter(HILLSIDE, 'bedding').findFactor('aspect')?.measurement).toBe(
            'Faces W'
        );
    });

    test('says when the thermal opposes the wind', () => {
        const { findFactor } = explainCenter(HILLSIDE, 'windThermal', buildConditions(270, 4));
        expect(findFactor('slope')?.sentence).toBe('Cool air drains downhill, against the wind.');
    });

    test('names the bedding that scent reaches', () => {
        const features = [buildZone('bedding', 'Thicket', 180, 0)];
        expect(explainCenter({ features }, 'standPlacement').findFactor('wind')?.sentence).toBe(
            'Your scent drifts east and reaches Thicket, 131 yd out.'
        );
    });

    test('counts an unknown wind as average and says so', () => {
        expect(
            explainCenter({}, 'standPlacement', buildConditions(null, null)).findFactor('wind')
        ).toMatchObject({ value: 50, measurement: 'Wind unknown' });
    });

    test.each<[string, GroundPlan]>([
        ['open water', { getCover: () => WATER }],
        ['elevation data has a gap', { getElevationM: () => NaN }],
        ['tree cover data has a gap', { getCover: () => ({ ...TIMBER, canopyPct: NO_DATA }) }],
        ['sanctuary', { features: [buildZone('sanctuary', 'Refuge', 0, 0)] }],
    ])('gives "%s" as the reason for no score', (reason, plan) => {
        expect(explainCenter(plan, 'standPlacement')).toMatchObject({
            score: null,
            factors: [],
            summary: expect.stringContaining(reason),
        });
    });
});

describe('listModelNotices', () => {
    const bedding = buildZone('bedding', 'Thicket', -300, 0);
    const food = buildZone('food', 'Beans', 300, 0);

    test.each([
        ['Bedding and food are inferred', []],
        ['Food is inferred', [bedding]],
        ['Bedding is inferred', [food]],
    ])('says "%s"', (expected, features) => {
        expect(listModelNotices(analyzeGround({ features }), 'movement')).toEqual([
            expect.stringContaining(expected),
        ]);
    });

    test('has none once bedding and food are drawn', () => {
        expect(listModelNotices(analyzeGround({ features: [bedding, food] }), 'movement')).toEqual(
            []
        );
    });

    test('says that buck bedding lacks trails and parking', () => {
        expect(listModelNotices(analyzeGround({ features: [bedding] }), 'buckBedding')).toEqual([
            expect.stringContaining('No trails or parking'),
        ]);
    });
});
