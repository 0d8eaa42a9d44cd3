import type { Feature, FeatureKind } from '@leeside/core/model';
import { FEATURE_KIND_LABELS } from '../Features';

/** Returns the first name such as "Trail 2" that none of `features` has. */
export function suggestFeatureName(kind: FeatureKind, features: readonly Feature[]): string {
    const usedNames = new Set(features.map((feature) => feature.name));
    let number = 1;
    while (usedNames.has(`${FEATURE_KIND_LABELS[kind]} ${number}`)) number++;
    return `${FEATURE_KIND_LABELS[kind]} ${number}`;
}
