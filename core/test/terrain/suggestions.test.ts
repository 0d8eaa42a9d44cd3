import { containsPoint, getDistanceM } from '@leeside/core/geo';
import { suggestStands, suggestWinds } from '@leeside/core/terrain';
import {
    analyzeGround,
    BOUNDARY,
    buildZone,
    CROPS,
    getLocation,
    planNeck,
    SADDLE,
} from '../support/built-ground';

describe('suggestStands', () => {
    const suggestions = suggestStands(analyzeGround(planNeck(60)));

    test('gives five sites inside the boundary', () => {
        expect(
            suggestions.filter(({ location }) => containsPoint(BOUNDARY, location))
        ).toHaveLength(5);
    });

    test('keeps the sites at least 150 m apart', () => {
        const distancesM = suggestions.flatMap(({ location }, index) =>
            suggestions.slice(index + 1).map((other) => getDistanceM(location, other.location))
        );
        expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(150);
    });

    test('gives each site its own name', () => {
        expect(new Set(suggestions.map(({ name }) => name)).size).toBe(5);
    });

    test('gives each site at least one wind', () => {
        expect(suggestions.filter(({ goodWinds }) => goodWinds.length > 0)).toHaveLength(5);
    });

    test('puts the neck first on a farm', () => {
        expect(suggestions[0].reason).toMatch(/^A funnel/);
    });

    test('includes the saddle in unbroken forest', () => {
        expect(suggestStands(analyzeGround(SADDLE)).map(({ name }) => name)).toContain(
            'Middle Saddle'
        );
    });

    test('suggests nothing in a sanctuary', () => {
        const features = [buildZone('sanctuary', 'Refuge', 0, 0, 1200)];
        expect(suggestStands(analyzeGround({ ...planNeck(60), features }))).toEqual([]);
    });

    test('suggests nothing in a bare field', () => {
        expect(suggestStands(analyzeGround({ getCover: () => CROPS }))).toEqual([]);
    });
});

describe('suggestWinds', () => {
    const analysis = analyzeGround({ features: [buildZone('bedding', 'Thicket', 0, 210, 180)] });
    const windsSouthOfBedding = suggestWinds(analysis, getLocation(15, 15));

    test('includes the winds that blow from bedding', () => {
        expect(windsSouthOfBedding).toEqual(expect.arrayContaining(['NW', 'N', 'NE']));
    });

    test.each(['SSE', 'S', 'SSW'])('excludes %s, which blows into bedding', (wind) => {
        expect(windsSouthOfBedding).not.toContain(wind);
    });

    test('inside bedding gives the winds that carry scent out soonest', () => {
        const winds = suggestWinds(analysis, getLocation(15, 135));
        expect(winds).toContain('N');
        expect(winds).not.toContain('S');
    });

    test('gives none outside the grid', () => {
        expect(suggestWinds(analysis, getLocation(5000, 0))).toEqual([]);
    });
});
