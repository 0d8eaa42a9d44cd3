import type { FeatureKind } from '@leeside/core/model';

/**
 * Overlay colors. They are the same in both themes, because every mark has a casing that separates
 * it from light topo, dark topo and score layers alike.
 */
export const MAP_COLORS = {
    darkCasing: '#14252C',
    lightCasing: '#FFFFFF',
    boundary: '#F4691E',
    stand: '#F4691E',
    scentCone: '#F4691E',
    scentPlume: '#E0218A',
    scentPlumeFill: '#FFD9E8',
    corridor: '#FFD23F',
    flow: '#FFFFFF',
    featureInk: '#4A2C14',
    sanctuaryFence: '#C8324F',
    selection: '#3FE0BE',
    deviceLocation: '#1C68D1',
    route: '#00B0FF',
    routeRisk: '#FFD23F',
} as const;

/** Each is light enough for a dark icon, and clear of the score colors. */
export const FEATURE_COLORS: Record<FeatureKind, string> = {
    trail: '#FFF3D6',
    food: '#A6DC55',
    bedding: '#E0AC6E',
    sanctuary: '#FF8A8A',
    parking: '#BFD3E0',
};

/** The colors of food and bedding zones, translucent, for ground that a run inferred. */
export const INFERRED_GROUND_COLORS = {
    food: [166, 220, 85, 130],
    bedding: [224, 172, 110, 170],
} as const;

export const PICTURE_COLORS = {
    light: { ground: '#C3DCCB', parcel: '#EEE6C8', contour: 'rgba(38, 70, 83, 0.4)' },
    dark: { ground: '#1C3836', parcel: '#35504A', contour: 'rgba(160, 214, 200, 0.35)' },
} as const;
