import fc from 'fast-check';
import {
    createGridSpec,
    createSquare,
    findCellIndex,
    getCellCenter,
    getCellCount,
    getDestination,
    getDistanceM,
    getVertices,
    toLatLon,
} from '../../src/geo';

const BOUNDARY = createSquare({ lat: 43.4, lon: -91.2 }, 640);
const GRID = createGridSpec(BOUNDARY);
const SOUTHWEST_CORNER = toLatLon(getVertices(BOUNDARY)[0]);

describe('grid', () => {
    it.each([
        ['columns', 1],
        ['rows', GRID.columnCount],
    ])('spaces %s 30 m apart', (_axis, neighborIndex) => {
        expect(
            getDistanceM(getCellCenter(GRID, 0), getCellCenter(GRID, neighborIndex))
        ).toBeCloseTo(30, 1);
    });

    it('covers 500 m beyond the boundary', () => {
        expect(findCellIndex(GRID, getDestination(SOUTHWEST_CORNER, 270, 499))).not.toBeNull();
    });

    it('has no cell past the margin', () => {
        expect(findCellIndex(GRID, getDestination(SOUTHWEST_CORNER, 270, 530))).toBeNull();
    });

    it('maps each cell center back to its index', () => {
        fc.assert(
            fc.property(fc.nat(getCellCount(GRID) - 1), (cellIndex) => {
                expect(findCellIndex(GRID, getCellCenter(GRID, cellIndex))).toBe(cellIndex);
            }),
            { seed: 1 }
        );
    });
});
