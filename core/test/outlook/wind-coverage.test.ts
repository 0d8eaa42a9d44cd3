import { computeWindCoverage } from '../../src/outlook';

test('a stand covers its good winds and their neighbors, across north', () => {
    const coveredWinds = computeWindCoverage([{ goodWinds: ['N'] }]).filter(
        ({ standCount }) => standCount > 0
    );
    expect(coveredWinds.map(({ point }) => point)).toEqual(['N', 'NNE', 'NNW']);
});

test('each stand counts once for a wind', () => {
    const coverage = computeWindCoverage([{ goodWinds: ['N', 'NNE'] }, { goodWinds: ['NNW'] }]);
    expect(coverage[0]).toEqual({ point: 'N', standCount: 2 });
});
