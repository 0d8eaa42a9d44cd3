import { createSquare } from '../../src/geo';
import type { FeatureFields } from '../../src/model';
import { computeInputsDigest, isRunOutdated } from '../../src/run';

const CENTER = { lat: 44.3, lon: -91.7 };
const BOUNDARY = createSquare(CENTER, 240);
const PLOT: FeatureFields = {
    propertyId: 'property',
    kind: 'food',
    name: 'Clover',
    geometry: createSquare(CENTER, 2),
};
const THICKET: FeatureFields = { ...PLOT, kind: 'bedding', geometry: createSquare(CENTER, 9) };
const RUN = { inputsDigest: computeInputsDigest(BOUNDARY, [PLOT, THICKET]) };

describe('isRunOutdated', () => {
    it.each<[string, FeatureFields[]]>([
        ['unchanged', [PLOT, THICKET]],
        ['reordered', [THICKET, PLOT]],
        ['renamed', [{ ...PLOT, name: 'Beans' }, THICKET]],
    ])('is false when the features are %s', (_change, features) => {
        expect(isRunOutdated(RUN, BOUNDARY, features)).toBe(false);
    });

    it.each<[string, FeatureFields[]]>([
        ['added', [PLOT, THICKET, { ...PLOT, kind: 'parking' }]],
        ['removed', [PLOT]],
        ['reshaped', [{ ...PLOT, geometry: createSquare(CENTER, 2.01) }, THICKET]],
        ['given another kind', [PLOT, { ...THICKET, kind: 'sanctuary' }]],
    ])('is true when a feature is %s', (_change, features) => {
        expect(isRunOutdated(RUN, BOUNDARY, features)).toBe(true);
    });

    it('is true when the boundary changes', () => {
        expect(isRunOutdated(RUN, createSquare(CENTER, 241), [PLOT, THICKET])).toBe(true);
    });

    it('is false for a run that has not read its inputs', () => {
        expect(isRunOutdated({ inputsDigest: null }, BOUNDARY, [])).toBe(false);
    });
});
