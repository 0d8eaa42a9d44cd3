import type { FeatureKind } from '@leeside/core/model';

/** The same in both themes. Each is light enough for a dark icon, and clear of the score colors. */
export const FEATURE_COLORS: Record<FeatureKind, string> = {
    trail: '#FFF3D6',
    food: '#A6DC55',
    bedding: '#E0AC6E',
    sanctuary: '#FF8A8A',
    parking: '#BFD3E0',
};
