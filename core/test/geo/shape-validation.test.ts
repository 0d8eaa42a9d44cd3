import fc from 'fast-check';
import {
    createPolygon,
    createSquare,
    getDestination,
    getVertices,
    toPosition,
    validateBoundary,
    validateFeatureGeometry,
} from '../../src/geo';

const CENTER = { lat: 43.4, lon: -91.2 };
const SQUARE = createSquare(CENTER, 160);
const [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST] = getVertices(SQUARE);

function createRegularPolygon(vertexCount) {
    return createPolygon(
        Array.from({ length: vertexCount }, (_, index) =>
            toPosition(getDestination(CENTER, (360 * index) / vertexCount, 500))
        )
    );
}

describe('validateBoundary', () => {
    it.each([3, 200])('accepts %i vertices', (vertexCount) => {
        expect(validateBoundary(createRegularPolygon(vertexCount))).toBeUndefined();
    });

    it.each([
        [2, /at least 3/],
        [201, /at most 200/],
    ])('rejects %i vertices', (vertexCount, expectedMessage) => {
        expect(validateBoundary(createRegularPolygon(vertexCount))).toMatch(expectedMessage);
    });

    it.each([1.001, 19_999])('accepts %d acres', (acres) => {
        expect(validateBoundary(createSquare(CENTER, acres))).toBeUndefined();
    });

    it.each([
        [0.999, /at least 1 acre/],
        [20_001, /at most 20,000 acres/],
    ])('rejects %d acres', (acres, expectedMessage) => {
        expect(validateBoundary(createSquare(CENTER, acres))).toMatch(expectedMessage);
    });

    it('rejects a self-intersecting ring', () => {
        expect(
            validateBoundary(createPolygon([SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST]))
        ).toMatch(/crosses itself/);
    });

    it('rejects a repeated vertex', () => {
        expect(
            validateBoundary(createPolygon([SOUTHWEST, SOUTHEAST, SOUTHEAST, NORTHEAST]))
        ).toMatch(/same spot/);
    });

    it('rejects an unclosed ring', () => {
        expect(validateBoundary({ type: 'Polygon', coordinates: [getVertices(SQUARE)] })).toMatch(
            /end where it starts/
        );
    });

    it('rejects a thin diagonal whose grid exceeds 1,000,000 cells', () => {
        expect(
            validateBoundary(
                createPolygon([
                    [-91, 43],
                    [-90.5, 43.4],
                    [-90.501, 43.4],
                ])
            )
        ).toMatch(/stretches too far/);
    });

    it('returns a message for arbitrary JSON coordinates', () => {
        fc.assert(
            fc.property(fc.jsonValue(), (coordinates) => {
                expect(validateBoundary({ type: 'Polygon', coordinates })).toEqual(
                    expect.any(String)
                );
            }),
            { seed: 1 }
        );
    });
});

describe('validateFeatureGeometry', () => {
    const line = { type: 'LineString', coordinates: [SOUTHWEST, NORTHEAST] };

    it('accepts a line as a trail', () => {
        expect(validateFeatureGeometry('trail', line)).toBeUndefined();
    });

    it('accepts a zone smaller than an acre', () => {
        expect(validateFeatureGeometry('parking', createSquare(CENTER, 0.05))).toBeUndefined();
    });

    it('rejects a line as a zone', () => {
        expect(validateFeatureGeometry('food', line)).toMatch(/polygon/);
    });

    it('rejects a trail of zero length', () => {
        expect(
            validateFeatureGeometry('trail', { ...line, coordinates: [SOUTHWEST, SOUTHWEST] })
        ).toMatch(/at least 2/);
    });
});
