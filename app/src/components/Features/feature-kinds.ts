import { FEATURE_KINDS, type FeatureKind } from '@leeside/core/model';
import type { ChipOption, IconName } from '../Common';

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

export const FEATURE_KIND_OPTIONS: ChipOption<FeatureKind>[] = FEATURE_KINDS.map((kind) => ({
    value: kind,
    label: FEATURE_KIND_LABELS[kind],
    icon: FEATURE_KIND_ICONS[kind],
}));

/** What each kind is, and what it does to the models. */
export const FEATURE_KIND_PURPOSES: Record<FeatureKind, string> = {
    trail: 'Where you walk or drive. Mature bucks bed away from it.',
    food: 'A plot, crop field or oak flat. Likely travel leads to it.',
    bedding: 'Where you know deer bed. Likely travel starts here.',
    sanctuary: 'Bedding you stay out of. No stand is suggested in it.',
    parking: 'Where you leave the truck. Your walk in starts here.',
};
