import { toPosition } from '@leeside/core/geo';
import {
    MODEL_IDS,
    scoreCell,
    scoreLayer,
    type TerrainFeature,
    UNSCORED,
} from '@leeside/core/terrain';
import {
    analyzeGround,
    BENCH,
    BRUSH,
    buildConditions,
    buildZone,
    CROPS,
    getCell,
    getLocation,
    getScore,
    HILLSIDE,
    planNeck,
    RIDGE,
    ROAD,
    SADDLE,
    TIMBER,
    WATER,
    WEST_WIND,
} from '../support/built-ground';

const ridge = analyzeGround(RIDGE);
const neck = analyzeGround(planNeck(60));
const ZONES = [buildZone('bedding', 'Thicket', -270, 0), buildZone('food', 'Beans', 450, 0)];

describe('Wind & Thermal Flow', () => {
    test('scores swirling lee ground below the windward side', () => {
        expect(getScore(ridge, 'windThermal', 165, 15)).toBeLessThan(
            getScore(ridge, 'windThermal', -165, 15) - 15
        );
    });

    test('scores a wind against the thermal below one that runs with it', () => {
        const hillside = analyzeGround(HILLSIDE);
        const getWindScore = (fromDeg: number) =>
            getScore(hillside, 'windThermal', 15, 15, buildConditions(fromDeg, 3));
        expect(getWindScore(270)).toBeLessThan(getWindScore(90) - 10);
    });
});

describe('Deer Bedding', () => {
    function getSlopeScore(slopeDeg: number): number {
        const grade = Math.tan((slopeDeg * Math.PI) / 180);
        return getScore(
            analyzeGround({ getElevationM: (_, y) => 1500 + grade * y }),
            'bedding',
            15,
            15
        );
    }

    test('favors the lee side of a ridge', () => {
        expect(getScore(ridge, 'bedding', 165, 15)).toBeGreaterThan(
            getScore(ridge, 'bedding', -165, 15) + 10
        );
    });

    test.each([0, 35])('favors a 15° slope over %i°', (slopeDeg) => {
        expect(getSlopeScore(15)).toBeGreaterThan(getSlopeScore(slopeDeg));
    });

    test('on level ground ranks a woodlot over a fencerow over a field', () => {
        const farm = analyzeGround({ getCover: (x, y) => (x < -180 || y === 15 ? TIMBER : CROPS) });
        const fencerowScore = getScore(farm, 'bedding', 255, 15);
        expect(getScore(farm, 'bedding', -285, 255)).toBeGreaterThan(fencerowScore + 10);
        expect(getScore(farm, 'bedding', 255, 255)).toBeLessThan(fencerowScore - 10);
    });

    test('counts brush without canopy as cover', () => {
        const farm = analyzeGround({ getCover: (x) => (x < 0 ? BRUSH : CROPS) });
        expect(getScore(farm, 'bedding', -135, 15)).toBeGreaterThan(70);
    });

    test.each(['bedding', 'sanctuary'] as const)(
        'ranks a drawn %s zone over better ground outside it',
        (kind) => {
            const analysis = analyzeGround({
                ...RIDGE,
                features: [buildZone(kind, 'Zone', -165, 15)],
            });
            expect(getScore(analysis, 'bedding', -165, 15)).toBeGreaterThan(
                getScore(analysis, 'bedding', 165, 15)
            );
        }
    );
});

describe('Mature Buck Bedding', () => {
    const trail: TerrainFeature = {
        kind: 'trail',
        name: 'Lane',
        geometry: {
            type: 'LineString',
            coordinates: [getLocation(15, -400), getLocation(15, 400)].map(toPosition),
        },
    };

    test.each([
        ['a trail', { features: [trail] }],
        ['parking smaller than a cell', { features: [buildZone('parking', 'Gate', 6, 6, 8)] }],
        ['a mapped road', { getCover: (x: number) => (x === 15 ? ROAD : TIMBER) }],
    ])('rises with distance from %s', (_, plan) => {
        const analysis = analyzeGround(plan);
        const [near, middle, far] = [45, 135, 225].map((x) =>
            getScore(analysis, 'buckBedding', x, 15)
        );
        expect(near).toBeLessThan(middle);
        expect(middle).toBeLessThan(far);
    });

    test('gains nothing beyond 200 m', () => {
        const analysis = analyzeGround({ features: [trail] });
        expect(getScore(analysis, 'buckBedding', 465, 15)).toBe(
            getScore(analysis, 'buckBedding', 225, 15)
        );
    });

    test('is the only bedding model that a trail affects', () => {
        expect(getScore(analyzeGround({ features: [trail] }), 'bedding', 45, 15)).toBe(
            getScore(analyzeGround({}), 'bedding', 45, 15)
        );
    });
});

describe('Deer Movement', () => {
    test('in unbroken forest favors a saddle over the rest of the crest', () => {
        const saddle = analyzeGround(SADDLE);
        expect(getScore(saddle, 'movement', 15, 15)).toBeGreaterThan(
            getScore(saddle, 'movement', 15, 435) + 8
        );
    });

    test('in unbroken forest favors a bench over the hillside', () => {
        const bench = analyzeGround(BENCH);
        expect(getScore(bench, 'movement', 15, 15)).toBeGreaterThan(
            getScore(bench, 'movement', 315, 15) + 15
        );
    });

    test('on level ground ranks a neck over an edge over an open field', () => {
        const edgeScore = getScore(neck, 'movement', 405, 285);
        expect(getScore(neck, 'movement', 15, 15)).toBeGreaterThan(edgeScore + 5);
        expect(getScore(neck, 'movement', 15, 495)).toBeLessThan(edgeScore - 20);
    });

    test('favors ground between drawn bedding and food', () => {
        const forest = analyzeGround({ features: ZONES });
        expect(getScore(forest, 'movement', 105, 15)).toBeGreaterThan(
            getScore(forest, 'movement', 105, 795) + 10
        );
    });
});

describe('Stand Placement', () => {
    test('falls when scent blows into bedding', () => {
        const analysis = analyzeGround({ ...planNeck(60), features: ZONES });
        const getWindScore = (fromDeg: number) =>
            getScore(analysis, 'standPlacement', -75, 15, buildConditions(fromDeg, 8));
        expect(getWindScore(90)).toBeLessThan(getWindScore(180) - 10);
    });

    test('ranks a funnel over an empty field with a clean wind', () => {
        const southWind = buildConditions(180, 8);
        expect(getScore(neck, 'standPlacement', 15, 15, southWind)).toBeGreaterThan(
            getScore(neck, 'standPlacement', 15, 495, southWind) + 30
        );
    });

    test('is the only model that leaves a sanctuary unscored', () => {
        const analysis = analyzeGround({ features: [buildZone('sanctuary', 'Refuge', 0, 0)] });
        const unscoredIds = MODEL_IDS.filter(
            (modelId) => scoreCell(analysis, modelId, WEST_WIND, getCell(15, 15)) === null
        );
        expect(unscoredIds).toEqual(['standPlacement']);
    });
});

describe('scoreLayer', () => {
    const lake = analyzeGround({ getCover: (x, y) => (Math.hypot(x, y) < 200 ? WATER : TIMBER) });

    test.each(MODEL_IDS)('leaves a lake unscored in %s', (modelId) => {
        expect(scoreLayer(lake, modelId, WEST_WIND)[getCell(15, 15)]).toBe(UNSCORED);
    });

    test('gives the same layer after other hours have been scored', () => {
        const expected = scoreLayer(ridge, 'standPlacement', WEST_WIND);
        scoreLayer(ridge, 'bedding', buildConditions(90, 4));
        expect(scoreLayer(ridge, 'standPlacement', WEST_WIND)).toEqual(expected);
    });
});

describe('scoreCell', () => {
    test.each([-1, 0.5, 1e9])('rejects the cell index %p', (cellIndex) => {
        expect(() => scoreCell(ridge, 'bedding', WEST_WIND, cellIndex)).toThrow(
            `cellIndex ${cellIndex}`
        );
    });
});
