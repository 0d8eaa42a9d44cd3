/** Marks a gap in a byte layer. */
export const NO_DATA = 255;

/** Distance layers count steps of this length, and saturate at 255. */
export const DISTANCE_STEP_M = 10;
/** The stored value of 1 in the `response` layers. */
export const RESPONSE_SCALE = 64;
/** The stored value of 1 in the `downhill` layers. */
export const DOWNHILL_SCALE = 127;

export const CellStatus = { land: 0, water: 1, elevationGap: 2, coverGap: 3 } as const;

export const Landform = { none: 0, saddle: 1, bench: 2, point: 3, ridge: 4, draw: 5 } as const;

/** What narrows a passage. */
export const Barrier = { none: 0, openGround: 1, steepGround: 2, water: 3 } as const;

/** The bits of the `flags` layer. */
export const CellFlag = {
    foodZone: 1,
    /** Also set in a sanctuary. */
    beddingZone: 2,
    sanctuary: 4,
    /** A trail or parking. */
    access: 8,
    /** Drawn bedding, or inferred bedding if none is drawn. */
    bedding: 16,
    /** Drawn food, or inferred food if none is drawn. */
    food: 32,
    corridor: 64,
    insideCorner: 128,
} as const;

/** The terrain's response to any wind. One value per grid cell. */
export interface WindLayers {
    /** The symmetric tensor that maps the forecast wind vector to its local perturbation. */
    responseEastEast: Int8Array;
    responseEastNorth: Int8Array;
    responseNorthNorth: Int8Array;
    /** The downhill direction. Its length falls from 1 on a hillside to 0 on level ground. */
    downhillEast: Int8Array;
    downhillNorth: Int8Array;
    /** How fully night drainage reaches stand height, from 0 to 100. */
    drainageStrength: Uint8Array;
}

/** One value per grid cell. Likelihoods and strengths run from 0 to 100. */
export interface TerrainLayers extends WindLayers {
    /** A `CellStatus`. The other layers are meaningful only where it is `land`. */
    status: Uint8Array;
    /** 1 where the cell's center is inside the boundary. */
    insideBoundary: Uint8Array;
    /** A union of `CellFlag` bits. */
    flags: Uint8Array;
    slopeDeg: Uint8Array;
    /** An NLCD class, or `NO_DATA`. */
    landClass: Uint8Array;
    /** Tree canopy. */
    coverPct: Uint8Array;
    /** Tree canopy, raised where the land class implies brush or marsh. */
    concealmentPct: Uint8Array;
    /** The mean of `concealmentPct` within about 100 m. */
    nearbyConcealmentPct: Uint8Array;
    edgeDistance: Uint8Array;
    edgeStrength: Uint8Array;
    /** A `Landform`. */
    landform: Uint8Array;
    travelLandformStrength: Uint8Array;
    beddingLandformStrength: Uint8Array;
    /** The width of a narrow passage between two larger areas, or 0 elsewhere. */
    passageWidthM: Uint8Array;
    /** A `Barrier`, where `passageWidthM` is above 0. */
    passageBarrier: Uint8Array;
    funnelStrength: Uint8Array;
    /** To the nearest trail, parking, road or building. */
    accessDistance: Uint8Array;
    beddingLikelihood: Uint8Array;
    beddingDistance: Uint8Array;
    foodLikelihood: Uint8Array;
    foodDistance: Uint8Array;
    /** The food within about 200 m that a deer can reach from cover. */
    nearbyFood: Uint8Array;
    /** How directly the cell lies between bedding and food. */
    routeStrength: Uint8Array;
    /** The part of Deer Movement that no wind changes, within shooting distance. */
    nearbyTravel: Uint8Array;
    /** The harm that human scent does at the cell. */
    scentRisk: Uint8Array;
}
