import fc from 'fast-check';
import {
    ANSWER_THRESHOLDS,
    createEstimate,
    isReadable,
    RACK_TRAITS,
    refineReading,
    type RackReading,
} from '../../src/antler';

const READING: RackReading = {
    confidence: 0.9,
    logScore: Math.log(125),
    lowMargin: 0.1,
    highMargin: 0.1,
    traits: { pointsPerSide: 4, insideSpread: 16, longestTine: 9 },
};
const AGREEING_ANSWERS = { pointsPerSide: 3, insideSpread: 2, longestTine: 2 };

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const readings = fc.record({
    confidence: createRange(0, 1),
    logScore: createRange(3, 5.5),
    lowMargin: createRange(0.03, 0.4),
    highMargin: createRange(0.03, 0.4),
    traits: fc.record({
        pointsPerSide: createRange(0.5, 8),
        insideSpread: createRange(3, 26),
        longestTine: createRange(-1, 16),
    }),
});
const answerSets = fc.record(
    Object.fromEntries(
        RACK_TRAITS.map((trait) => [trait, fc.nat(ANSWER_THRESHOLDS[trait].length)])
    ),
    { requiredKeys: [] }
);

test.each([
    [0.399, false],
    [0.4, true],
])('an estimate with confidence %f is readable: %s', (confidence, expected) => {
    expect(isReadable(createEstimate({ ...READING, confidence }))).toBe(expected);
});

test('no answers leave the reading unchanged', () => {
    expect(refineReading(READING, {})).toEqual(READING);
});

test('answers that agree with the model keep the score', () => {
    expect(createEstimate(refineReading(READING, AGREEING_ANSWERS)).score).toBe(125);
});

test('answers narrow the range', () => {
    expect(refineReading(READING, AGREEING_ANSWERS).lowMargin).toBeLessThan(
        0.9 * READING.lowMargin
    );
});

test.each(RACK_TRAITS)('each larger answer for %s raises the score', (trait) => {
    const getLogScore = (answer: number) =>
        refineReading(READING, { ...AGREEING_ANSWERS, [trait]: answer }).logScore;
    for (const answer of ANSWER_THRESHOLDS[trait].keys()) {
        expect(getLogScore(answer + 1)).toBeGreaterThan(getLogScore(answer));
    }
});

test('any answers give a positive score inside its range', () => {
    fc.assert(
        fc.property(readings, answerSets, (reading, answers) => {
            const { low, score, high } = createEstimate(refineReading(reading, answers));
            expect(low).toBeGreaterThan(0);
            expect(score).toBeGreaterThanOrEqual(low);
            expect(high).toBeGreaterThanOrEqual(score);
        }),
        { seed: 1 }
    );
});
