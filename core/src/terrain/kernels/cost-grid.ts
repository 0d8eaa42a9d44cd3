import type { GridSize } from './grid-size';

/**
 * The cost of moving through each cell: at least 1 per cell of distance, and Infinity where
 * impassable. A search reaches a small part of a large grid, so a cost is computed on first use.
 */
export class CostGrid {
    private readonly costs: Float32Array;

    constructor(
        { columnCount, rowCount }: GridSize,
        private readonly computeCost: (cell: number) => number
    ) {
        this.costs = new Float32Array(columnCount * rowCount);
    }

    getCost(cell: number): number {
        if (this.costs[cell] === 0) this.costs[cell] = this.computeCost(cell);
        return this.costs[cell];
    }

    addCost(cell: number, addedCost: number): void {
        this.costs[cell] = this.getCost(cell) + addedCost;
    }
}
