import { getScoreRange } from '../../src/components/Assessment/score-range';

const buildWeeks = (...scores: number[]) => scores.map((score) => ({ score, forecast: null }));

describe("the outlook chart's score range", () => {
    it('runs from a round number below the lowest week to the highest week', () => {
        expect(getScoreRange(buildWeeks(82, 97))).toEqual({ minScore: 70, maxScore: 97 });
    });

    it('includes a forecast below every bar', () => {
        const week = { score: 82, forecast: { score: 56, dayCount: 3 } };
        expect(getScoreRange([week]).minScore).toBe(50);
    });

    it('has a height when every score is zero', () => {
        expect(getScoreRange(buildWeeks(0, 0))).toEqual({ minScore: 0, maxScore: 10 });
    });
});
