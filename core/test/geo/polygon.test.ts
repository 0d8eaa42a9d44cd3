import { containsPoint, createPolygon, getAcres, getCentroid, getVertices } from '../../src/geo';

const RECTANGLE = createPolygon([
    [-91.21, 43.4],
    [-91.2, 43.4],
    [-91.2, 43.41],
    [-91.21, 43.41],
]);

describe('polygon', () => {
    it('has the area that the equal-area projection EPSG:5070 gives', () => {
        expect(getAcres(RECTANGLE)).toBeCloseTo(222.38, 1);
    });

    it('has the same area in either winding order', () => {
        expect(getAcres(createPolygon(getVertices(RECTANGLE).reverse()))).toBeCloseTo(
            getAcres(RECTANGLE),
            6
        );
    });

    it('keeps its centroid when a vertex is added on an edge', () => {
        const polygon = createPolygon([...getVertices(RECTANGLE), [-91.21, 43.402]]);
        expect(getCentroid(polygon)).toEqual({
            lat: expect.closeTo(43.405, 6),
            lon: expect.closeTo(-91.205, 6),
        });
    });

    it('excludes a point outside', () => {
        expect(containsPoint(RECTANGLE, { lat: 43.42, lon: -91.205 })).toBe(false);
    });
});
