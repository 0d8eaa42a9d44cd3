import fc from 'fast-check';
import { computeDistanceLayer } from '../../src/terrain/kernels/distance-transform';
import { applyMeanFilter } from '../../src/terrain/kernels/filters';
import { fillGaps } from '../../src/terrain/kernels/gap-fill';
import { getCellDistance } from '../../src/terrain/kernels/grid-size';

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

test('the distance transform equals a search of every source', () => {
    fc.assert(
        fc.property(cellLists, (sources) => {
            const flags = new Uint8Array(CELL_COUNT).map((_, cell) =>
                Number(sources.includes(cell))
            );
            const expected = flags.map((_, cell) =>
                Math.min(
                    255,
                    ...sources.map((source) => Math.round(3 * getCellDistance(SIZE, cell, source)))
                )
            );
            expect(computeDistanceLayer(SIZE, flags, 1)).toEqual(expected);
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
