import fc from 'fast-check';
import { computeDistanceLayer } from '../../src/terrain/kernels/distance-transform';
import { applyByteMeanFilter, applyMeanFilter } from '../../src/terrain/kernels/filters';
import { fillGaps } from '../../src/terrain/kernels/gap-fill';
import { clearBorder, getCellDistance } from '../../src/terrain/kernels/grid-size';
import { forEachRegion, removeSmallRegions } from '../../src/terrain/kernels/regions';

const SIZE = { columnCount: 13, rowCount: 7 };
const CELL_COUNT = SIZE.columnCount * SIZE.rowCount;
const cellLists = fc.array(fc.nat(CELL_COUNT - 1), { maxLength: 12 });
const byteGrids = fc.uint8Array({ minLength: CELL_COUNT, maxLength: CELL_COUNT });

function computeMeanDirectly(values: Uint8Array, cell: number, radius: number): number {
    const clampIndex = (index: number, count: number) => Math.max(0, Math.min(count - 1, index));
    let sum = 0;
    for (let rows = -radius; rows <= radius; rows++) {
        for (let columns = -radius; columns <= radius; columns++) {
            const row = clampIndex(Math.floor(cell / SIZE.columnCount) + rows, SIZE.rowCount);
            const column = clampIndex((cell % SIZE.columnCount) + columns, SIZE.columnCount);
            sum += values[row * SIZE.columnCount + column];
        }
    }
    return sum / (2 * radius + 1) ** 2;
}

test('the distance transform is within 6% of a search of every source', () => {
    fc.assert(
        fc.property(cellLists, (sources) => {
            const flags = new Uint8Array(CELL_COUNT).map((_, cell) =>
                Number(sources.includes(cell))
            );
            computeDistanceLayer(SIZE, flags, 1).forEach((distance, cell) => {
                const expected = Math.min(
                    255,
                    ...sources.map((source) => 3 * getCellDistance(SIZE, cell, source))
                );
                expect(Math.abs(distance - expected)).toBeLessThanOrEqual(0.06 * expected);
            });
        }),
        { seed: 1 }
    );
});

test('the byte mean equals the rounded direct mean', () => {
    fc.assert(
        fc.property(byteGrids, fc.integer({ min: 1, max: 8 }), (values, radius) => {
            const expected = values.map((_, cell) =>
                Math.round(computeMeanDirectly(values, cell, radius))
            );
            expect(applyByteMeanFilter(SIZE, values, radius)).toEqual(expected);
        }),
        { seed: 1, numRuns: 20 }
    );
});

test('small regions are removed as a full traversal would remove them', () => {
    fc.assert(
        fc.property(byteGrids, fc.integer({ min: 2, max: 9 }), (values, minCellCount) => {
            const mask = values.map((value) => value % 2);
            clearBorder(SIZE, mask, 1);
            const expected = mask.slice();
            forEachRegion(SIZE, mask, (cells) => {
                if (cells.length < minCellCount) cells.forEach((cell) => (expected[cell] = 0));
            });

            removeSmallRegions(SIZE, mask, 4, minCellCount);

            expect(mask).toEqual(expected);
        }),
        { seed: 1 }
    );
});

test('the running mean equals the direct mean, even for a window larger than the grid', () => {
    fc.assert(
        fc.property(
            byteGrids,
            fc.integer({ min: 1, max: 16 }),
            fc.nat(CELL_COUNT - 1),
            (values, radius, cell) => {
                const means = applyMeanFilter(SIZE, new Float32Array(values), radius);
                expect(means[cell]).toBeCloseTo(computeMeanDirectly(values, cell, radius), 3);
            }
        ),
        { seed: 1 }
    );
});

test('gaps in level ground are filled at that level', () => {
    fc.assert(
        fc.property(
            cellLists.filter((cells) => cells.length > 0),
            (knownCells) => {
                const values = new Float32Array(CELL_COUNT).map((_, cell) =>
                    knownCells.includes(cell) ? 250 : NaN
                );
                expect(new Set(fillGaps(SIZE, values))).toEqual(new Set([250]));
            }
        ),
        { seed: 1 }
    );
});
