import type { PropertyFields } from '@leeside/core/model';
import { parseCount } from '../Sit/sit-form-values';

type SettingsFields = Omit<PropertyFields, 'boundary'>;

export type LightOffsetName = 'minutesBeforeSunrise' | 'minutesAfterSunset';

export type SettingsFormValues = Omit<SettingsFields, LightOffsetName> &
    Record<LightOffsetName, string>;

export function toFormValues(property: SettingsFields): SettingsFormValues {
    return {
        name: property.name,
        state: property.state,
        rutRegion: property.rutRegion,
        rutPeakDate: property.rutPeakDate,
        minutesBeforeSunrise: String(property.minutesBeforeSunrise),
        minutesAfterSunset: String(property.minutesAfterSunset),
    };
}

export function toPropertyFields(values: SettingsFormValues): SettingsFields {
    return {
        ...values,
        name: values.name.trim(),
        minutesBeforeSunrise: parseCount(values.minutesBeforeSunrise),
        minutesAfterSunset: parseCount(values.minutesAfterSunset),
    };
}
