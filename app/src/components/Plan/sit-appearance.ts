import type { AssessedSit } from '@leeside/core/plan';
import type { ColorName } from '../../theme';
import type { IconName } from '../Common';

export interface SitAppearance {
    label: string;
    /** Differs between appearances, so that color is not the only cue. */
    icon: IconName;
    fill: ColorName;
    color: ColorName;
}

export const SIT_APPEARANCES = {
    good: { label: 'Good', icon: 'check-bold', fill: 'selectionFill', color: 'onControl' },
    risky: { label: 'Risky', icon: 'alert', fill: 'warningFill', color: 'warning' },
    excluded: { label: 'Stay out', icon: 'close', fill: 'divider', color: 'caption' },
    own: { label: 'Yours', icon: 'flag-variant', fill: 'control', color: 'onControl' },
    claimed: { label: 'Taken', icon: 'account', fill: 'infoFill', color: 'heading' },
    unknown: { label: 'Unknown', icon: 'help', fill: 'divider', color: 'caption' },
} satisfies Record<string, SitAppearance>;

export function getSitAppearance({ rating, warnings, ownClaim }: AssessedSit): SitAppearance {
    const mainWarning = warnings.at(0)?.kind;
    if (mainWarning === 'claimed') return SIT_APPEARANCES.claimed;
    if (mainWarning === 'unknownWind') return SIT_APPEARANCES.unknown;
    return ownClaim && rating !== 'excluded' ? SIT_APPEARANCES.own : SIT_APPEARANCES[rating];
}
