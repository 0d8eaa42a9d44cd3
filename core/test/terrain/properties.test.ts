import { getCellCenter, getCellCount, validateFeatureGeometry } from '@leeside/core/geo';
import {
    CellStatus,
    computeWindField,
    explainCell,
    type HourConditions,
    MODEL_IDS,
    NO_DATA,
    scoreCell,
    scoreLayer,
    traceScentPlume,
    UNSCORED,
} from '@leeside/core/terrain';
import fc from 'fast-check';
import {
    analyzeGround,
    BEFORE_DAWN_MS,
    buildZone,
    CROPS,
    getBellHeight,
    type GroundPlan,
    NOON_MS,
    SPEC,
    TIMBER,
    WATER,
} from '../support/built-ground';

const SETTINGS = { seed: 1, numRuns: 10, endOnFailure: true };

const coordinates = fc
    .noBias(fc.integer({ min: -8000, max: 8000 }))
    .map((value) => value / 10 + 0.03);
const discs = fc.record({
    x: coordinates,
    y: coordinates,
    radiusM: fc.integer({ min: 110, max: 350 }),
});
const landscapes = fc.record({
    hills: fc.array(discs, { minLength: 6, maxLength: 10 }),
    fields: fc.array(discs, { minLength: 3, maxLength: 8 }),
    lake: discs,
    elevationGap: discs,
    coverGap: discs,
    zoneKinds: fc.subarray(['bedding', 'food', 'sanctuary', 'parking'] as const),
});
const knownHours = fc.record({
    timeMs: fc.integer({ min: BEFORE_DAWN_MS, max: NOON_MS }),
    windFromDeg: fc.nat(359),
    windMph: fc.nat(30),
});
const hours = fc.oneof(
    { weight: 4, arbitrary: knownHours },
    { weight: 1, arbitrary: fc.constant({ timeMs: NOON_MS, windFromDeg: null, windMph: null }) }
);
const cellLists = fc.array(fc.nat(getCellCount(SPEC) - 1), { minLength: 30, maxLength: 30 });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Disc = ValueOf<typeof discs>;

/** With `isTurned`, the landscape is turned 90° clockwise about the origin. */
function planLandscape(landscape: ValueOf<typeof landscapes>, isTurned = false): GroundPlan {
    const { hills, fields, lake, elevationGap, coverGap, zoneKinds } = landscape;
    const turnPoint = ({ x, y }: Pick<Disc, 'x' | 'y'>) => (isTurned ? { x: y, y: -x } : { x, y });
    const getDistanceM = (disc: Disc, x: number, y: number) =>
        Math.hypot(x - turnPoint(disc).x, y - turnPoint(disc).y);
    const isInDisc = (disc: Disc, x: number, y: number) => getDistanceM(disc, x, y) < disc.radiusM;
    return {
        getElevationM: (x, y) =>
            isInDisc(elevationGap, x, y)
                ? NaN
                : hills.reduce(
                      (sum, hill) =>
                          sum + 60 * getBellHeight(getDistanceM(hill, x, y), hill.radiusM),
                      200
                  ),
        getCover: (x, y) => {
            if (isInDisc(lake, x, y)) return WATER;
            if (isInDisc(coverGap, x, y)) return { canopyPct: NO_DATA, landClass: NO_DATA };
            return fields.some((field) => isInDisc(field, x, y)) ? CROPS : TIMBER;
        },
        features: zoneKinds.map((kind, index) => {
            const { x, y } = turnPoint(hills[index]);
            return buildZone(kind, kind, x, y, 150);
        }),
    };
}

function turnLayer(layer: Uint8Array): Uint8Array {
    const size = SPEC.columnCount;
    return layer.map(
        (_, cell) => layer[(size - 1 - (cell % size)) * size + Math.floor(cell / size)]
    );
}

// An analysis is costly, so all but the first property draw from one sample of landscapes.
const ANALYSES = fc
    .sample(landscapes, { seed: 2, numRuns: 5 })
    .map((landscape) => analyzeGround(planLandscape(landscape)));
const analysisIndexes = fc.nat(ANALYSES.length - 1);

function listExplanations(analysisIndex: number, conditions: HourConditions, cells: number[]) {
    const analysis = ANALYSES[analysisIndex];
    return MODEL_IDS.flatMap((modelId) =>
        cells.map((cell) => explainCell(analysis, modelId, conditions, cell, 'imperial'))
    );
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

test('turning the ground and the wind by 90° turns every layer, within 1 point', () => {
    fc.assert(
        fc.property(landscapes, knownHours, (landscape, conditions) => {
            const original = analyzeGround(planLandscape(landscape));
            const turned = analyzeGround(planLandscape(landscape, true));
            const turnedConditions = { ...conditions, windFromDeg: conditions.windFromDeg + 90 };
            for (const modelId of MODEL_IDS) {
                const expected = turnLayer(scoreLayer(original, modelId, conditions));
                const mismatches = scoreLayer(turned, modelId, turnedConditions).filter(
                    (score, cell) => Math.abs(score - expected[cell]) > 1
                );
                expect({ modelId, mismatchCount: mismatches.length }).toEqual({
                    modelId,
                    mismatchCount: 0,
                });
            }
        }),
        SETTINGS
    );
});

test('weighted factor values sum to the score within 1', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, cellLists, (...inputs) => {
            for (const { score, factors } of listExplanations(...inputs)) {
                const total = sumValues(factors.map(({ value, weight }) => value * weight));
                expect(Math.abs(total - (score ?? 0))).toBeLessThan(1);
            }
        }),
        SETTINGS
    );
});

test('displayed points sum to the score exactly', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, cellLists, (...inputs) => {
            for (const { score, factors } of listExplanations(...inputs)) {
                expect(sumValues(factors.map(({ points }) => points))).toBe(score ?? 0);
            }
        }),
        SETTINGS
    );
});

test('the weights of a scored cell sum to 1', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, cellLists, (...inputs) => {
            for (const { score, factors } of listExplanations(...inputs)) {
                expect(sumValues(factors.map(({ weight }) => weight))).toBeCloseTo(
                    score === null ? 0 : 1,
                    9
                );
            }
        }),
        SETTINGS
    );
});

test('a single cell scores as it does in its layer', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, cellLists, (analysisIndex, conditions, cells) => {
            const analysis = ANALYSES[analysisIndex];
            for (const modelId of MODEL_IDS) {
                const layer = scoreLayer(analysis, modelId, conditions);
                expect(
                    cells.map((cell) => scoreCell(analysis, modelId, conditions, cell) ?? UNSCORED)
                ).toEqual(cells.map((cell) => layer[cell]));
            }
        }),
        SETTINGS
    );
});

test('exactly the gaps and the water are unscored', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, (analysisIndex, conditions) => {
            const analysis = ANALYSES[analysisIndex];
            const { status } = analysis.layers;
            const invalidScores = scoreLayer(analysis, 'movement', conditions).filter(
                (score, cell) =>
                    status[cell] === CellStatus.land ? score > 100 : score !== UNSCORED
            );
            expect(invalidScores).toHaveLength(0);
        }),
        SETTINGS
    );
});

test('gaps put no NaN in the wind field', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, (analysisIndex, conditions) => {
            const { eastMph, northMph } = computeWindField(ANALYSES[analysisIndex], conditions);
            expect([...eastMph, ...northMph].every(Number.isFinite)).toBe(true);
        }),
        SETTINGS
    );
});

test('gaps put no NaN or missing value in an explanation', () => {
    fc.assert(
        fc.property(analysisIndexes, hours, cellLists, (...inputs) => {
            const factors = listExplanations(...inputs).flatMap(
                (explanation) => explanation.factors
            );
            expect(factors.flatMap(Object.values).map(String).join(' ')).not.toMatch(
                /NaN|undefined|null/
            );
        }),
        SETTINGS
    );
});

test('a scent plume is a simple polygon', () => {
    fc.assert(
        fc.property(analysisIndexes, knownHours, cellLists, (analysisIndex, conditions, cells) => {
            const analysis = ANALYSES[analysisIndex];
            const plumes = cells.flatMap(
                (cell) => traceScentPlume(analysis, conditions, getCellCenter(SPEC, cell)) ?? []
            );
            expect(
                plumes.flatMap(({ polygon }) => validateFeatureGeometry('bedding', polygon) ?? [])
            ).toEqual([]);
        }),
        SETTINGS
    );
});
