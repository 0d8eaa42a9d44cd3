import fc from 'fast-check';
import { computeGrossScore, measureRackTraits } from '../../src/antler';
import type { AntlerMeasurements, RackMeasurements } from '../../src/model';

const ANTLER: AntlerMeasurements = {
    beamLength: 21,
    tineLengths: [4, 8, 6],
    circumferences: [4.5, 4, 3.5, 3],
};
const RACK: RackMeasurements = { insideSpread: 17, left: ANTLER, right: ANTLER };

const inches = fc.integer({ min: 0, max: 240 }).map((eighths) => eighths / 8);
const antlers = fc.record({
    beamLength: inches,
    tineLengths: fc.array(inches),
    circumferences: fc.tuple(inches, inches, inches, inches),
});

test('the gross score sums spread, beams, tines and circumferences', () => {
    expect(computeGrossScore(RACK)).toBe(125);
});

test('the spread counts only up to the longer beam', () => {
    const rack = { ...RACK, insideSpread: 26, left: { ...ANTLER, beamLength: 22 } };
    expect(computeGrossScore(rack)).toBe(131);
});

test.each([
    [0.875, 125],
    [1, 126],
])('an extra tine of %f inches gives %f', (length, expectedScore) => {
    const left = { ...ANTLER, tineLengths: [...ANTLER.tineLengths, length] };
    expect(computeGrossScore({ ...RACK, left })).toBe(expectedScore);
});

test('swapping the sides never changes the gross score', () => {
    fc.assert(
        fc.property(inches, antlers, antlers, (insideSpread, left, right) => {
            expect(computeGrossScore({ insideSpread, left, right })).toBe(
                computeGrossScore({ insideSpread, left: right, right: left })
            );
        }),
        { seed: 1 }
    );
});

test('the tip of a beam counts as a point', () => {
    expect(measureRackTraits(RACK)).toEqual({ pointsPerSide: 4, insideSpread: 17, longestTine: 8 });
});
