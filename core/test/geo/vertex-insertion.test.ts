import { findInsertionIndex } from '../../src/geo';

const VERTICES = [
    [-91.21, 43.4],
    [-91.2, 43.4],
    [-91.2, 43.41],
    [-91.21, 43.41],
];

describe('findInsertionIndex', () => {
    it('splits the nearest edge', () => {
        expect(findInsertionIndex(VERTICES, [-91.199, 43.405], true)).toBe(2);
    });

    it('splits the closing edge of a ring', () => {
        expect(findInsertionIndex(VERTICES, [-91.211, 43.404], true)).toBe(4);
    });

    it('extends a line at its start', () => {
        expect(findInsertionIndex(VERTICES, [-91.212, 43.4], false)).toBe(0);
    });

    it('returns 0 for an empty shape', () => {
        expect(findInsertionIndex([], [-91.2, 43.4], true)).toBe(0);
    });
});
