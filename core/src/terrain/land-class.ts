export const OPEN_WATER_CLASS = 11;

/** Ground with at least this much concealment counts as cover; the rest is open. */
export const MIN_COVER_PCT = 30;

/** NLCD maps roads, yards and buildings as classes 21 to 24. */
export function isDeveloped(landClass: number): boolean {
    return landClass >= 21 && landClass <= 24;
}

interface LandClassTraits {
    groundName: string;
    /** Concealment that the class gives without any tree canopy. */
    concealmentPct: number;
    /** Fall food value, from 0 to 100. */
    forage: number;
}

/** Keyed by NLCD class. */
const LAND_CLASSES: Partial<Record<number, LandClassTraits>> = {
    [OPEN_WATER_CLASS]: { groundName: 'the water', concealmentPct: 0, forage: 0 },
    12: { groundName: 'the snowfield', concealmentPct: 0, forage: 0 },
    21: { groundName: 'the clearing', concealmentPct: 0, forage: 20 },
    22: { groundName: 'the houses', concealmentPct: 0, forage: 10 },
    23: { groundName: 'the houses', concealmentPct: 0, forage: 0 },
    24: { groundName: 'the houses', concealmentPct: 0, forage: 0 },
    31: { groundName: 'the bare ground', concealmentPct: 0, forage: 0 },
    41: { groundName: 'the hardwoods', concealmentPct: 0, forage: 45 },
    42: { groundName: 'the evergreens', concealmentPct: 0, forage: 20 },
    43: { groundName: 'the mixed timber', concealmentPct: 0, forage: 35 },
    52: { groundName: 'the brush', concealmentPct: 55, forage: 55 },
    71: { groundName: 'the grass', concealmentPct: 15, forage: 65 },
    81: { groundName: 'the pasture', concealmentPct: 0, forage: 80 },
    82: { groundName: 'the crop field', concealmentPct: 0, forage: 100 },
    90: { groundName: 'the swamp', concealmentPct: 65, forage: 35 },
    95: { groundName: 'the marsh', concealmentPct: 55, forage: 30 },
};

export const UNCLASSIFIED_COVER: LandClassTraits = {
    groundName: 'the timber',
    concealmentPct: 0,
    forage: 35,
};

export const UNCLASSIFIED_OPENING: LandClassTraits = {
    groundName: 'the open ground',
    concealmentPct: 0,
    forage: 80,
};

/** Returns a trait for each byte value of a land class layer, or `fallback` for unknown classes. */
export function createTraitTable(trait: 'concealmentPct' | 'forage', fallback: number): Uint8Array {
    return new Uint8Array(256).map((_, landClass) => LAND_CLASSES[landClass]?.[trait] ?? fallback);
}

export function getGroundName(landClass: number, concealmentPct: number): string {
    const fallback = concealmentPct >= MIN_COVER_PCT ? UNCLASSIFIED_COVER : UNCLASSIFIED_OPENING;
    return (LAND_CLASSES[landClass] ?? fallback).groundName;
}
