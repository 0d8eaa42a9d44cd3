import { STAND_TYPES, type StandType } from '@leeside/core/model';
import type { WindMatch } from '@leeside/core/score';

export const STAND_TYPE_LABELS: Record<StandType, string> = {
    ladder: 'Ladder',
    'hang-on': 'Hang-on',
    blind: 'Blind',
    ground: 'Ground',
};

export const STAND_TYPE_OPTIONS = STAND_TYPES.map((value) => ({
    value,
    label: STAND_TYPE_LABELS[value],
}));

export const WIND_MATCH_LABELS: Record<WindMatch, string> = {
    good: 'Good wind',
    marginal: 'Marginal wind',
    wrong: 'Wrong wind',
    unknown: 'Wind unknown',
};
