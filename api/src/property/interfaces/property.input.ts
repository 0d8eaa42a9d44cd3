import { validateBoundary } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import { validateStateCode } from '@leeside/core/region';
import { validateLightOffset, validateName, validateRutPeakDate } from '@leeside/core/validation';
import { Field, GeometryField, TextField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

export class PropertyInput {
    @TextField(validateName)
    name!: string;

    @TextField(validateStateCode, { normalize: (code) => code.trim().toUpperCase() })
    state!: string;

    @GeometryField(validateBoundary)
    boundary!: Polygon;

    @TextField(validateName, { isNullable: true })
    rutRegion?: string | null;

    @TextField(validateRutPeakDate, { isNullable: true })
    rutPeakDate?: string | null;

    @Field(validateLightOffset, { isOptional: true })
    minutesBeforeSunrise?: number;

    @Field(validateLightOffset, { isOptional: true })
    minutesAfterSunset?: number;
}

export class CreatePropertyInput extends CreateInputType(PropertyInput) {}

export class UpdatePropertyInput extends UpdateInputType(PropertyInput) {}
