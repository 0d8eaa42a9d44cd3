import {
    COMPASS_POINTS,
    type CompassPoint,
    FEATURE_KINDS,
    STAND_TYPES,
    type StandType,
} from '../model';
import { findStateByCode } from '../region';
import { validateLightOffset, validateRutPeakDate } from '../validation';
import { findText, type Properties } from './formats/source-feature';
import type { ItemKind, PropertySettings } from './types';

/** What an export records beside a name and a shape, so that importing it guesses nothing. */
export interface OwnFields extends PropertySettings {
    kind?: ItemKind;
    standType?: StandType;
    goodWinds?: CompassPoint[];
}

const ITEM_KINDS: readonly ItemKind[] = ['boundary', 'stand', ...FEATURE_KINDS];

function getPropertyKey(fieldName: string): string {
    return `leeside_${fieldName}`;
}

export function toOwnProperties(fields: OwnFields): Record<string, string> {
    return Object.fromEntries(
        Object.entries(fields)
            .filter(([, value]) => value !== null)
            .map(([fieldName, value]) => [getPropertyKey(fieldName), String(value)])
    );
}

/** Returns undefined for each field that is missing or invalid. */
export function readOwnFields(properties: Properties): OwnFields {
    const readField = (name: keyof OwnFields) => findText(properties, [getPropertyKey(name)]);

    function readLightOffset(name: keyof OwnFields): number | undefined {
        const minutes = Number(readField(name));
        return validateLightOffset(minutes) ? undefined : minutes;
    }

    const winds = readField('goodWinds')
        ?.toUpperCase()
        .split(/[^A-Z]+/);
    const rutPeakDate = readField('rutPeakDate');
    return {
        kind: ITEM_KINDS.find((kind) => kind === readField('kind')),
        standType: STAND_TYPES.find((type) => type === readField('standType')),
        goodWinds: winds && COMPASS_POINTS.filter((point) => winds.includes(point)),
        state: findStateByCode(readField('state') ?? '')?.code,
        rutRegion: readField('rutRegion'),
        rutPeakDate: validateRutPeakDate(rutPeakDate) ? undefined : rutPeakDate,
        minutesBeforeSunrise: readLightOffset('minutesBeforeSunrise'),
        minutesAfterSunset: readLightOffset('minutesAfterSunset'),
    };
}
