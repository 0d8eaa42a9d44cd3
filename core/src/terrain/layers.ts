/** Marks a gap in a byte layer. */
export const NO_DATA = 255;

export const CellStatus = { land: 0, water: 1, elevationGap: 2, coverGap: 3 } as const;

/** One value per grid cell. Likelihoods and strengths run from 0 to 100. */
export interface TerrainLayers {
    /** A `CellStatus`. The other layers are meaningful only where it is `land`. */
    status: Uint8Array;
    /** 1 where the cell's center is inside the boundary. */
    insideBoundary: Uint8Array;
    coverPct: Uint8Array;
    slopeDeg: Uint8Array;
    beddingLikelihood: Uint8Array;
    foodLikelihood: Uint8Array;
}
