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
    deviceLocation: '#1C68D1',
} as const;
