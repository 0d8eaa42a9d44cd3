import type { FeatureKind } from '@leeside/core/model';
import type { IconName } from '../Common';

export const FEATURE_KIND_LABELS: Record<FeatureKind, string> = {
    trail: 'Trail',
    food: 'Food',
    bedding: 'Bedding',
    sanctuary: 'Sanctuary',
    parking: 'Parking',
};

/** For use in a sentence, after "a". */
export const FEATURE_KIND_NOUNS: Record<FeatureKind, string> = {
    trail: 'trail',
    food: 'food source',
    bedding: 'bedding area',
    sanctuary: 'sanctuary',
    parking: 'parking spot',
};

export const FEATURE_KIND_ICONS: Record<FeatureKind, IconName> = {
    trail: 'walk',
    food: 'corn',
    bedding: 'sleep',
    sanctuary: 'shield',
    parking: 'parking',
};

export const FEATURE_KIND_DEFINITIONS: Record<FeatureKind, string> = {
    trail: 'Where you walk or drive.',
    food: 'A plot, crop field or oak flat.',
    bedding: 'Where you know deer bed.',
    sanctuary: 'Bedding you stay out of.',
    parking: 'Where you leave the truck.',
};

/** What each kind does to the models. */
export const FEATURE_KIND_EFFECTS: Record<FeatureKind, string> = {
    trail: 'Mature bucks tend to bed away from it.',
    food: 'Likely travel leads here.',
    bedding: 'Likely travel starts here.',
    sanctuary: 'No stand is suggested here.',
    parking: 'Your walk in starts here.',
};
