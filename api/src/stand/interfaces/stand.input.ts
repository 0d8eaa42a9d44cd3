import {
    COMPASS_POINTS,
    type CompassPoint,
    STAND_TYPES,
    type StandFields,
    type StandType,
} from '@leeside/core/model';
import {
    validateGoodWinds,
    validateLatitude,
    validateLongitude,
    validateName,
} from '@leeside/core/validation';
import { Transform } from 'class-transformer';
import { ChoiceField, Field, IdField, TextField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

function normalizeWinds({ value }: { value: unknown }): unknown {
    if (!Array.isArray(value)) return value;
    return value.map((wind: unknown) =>
        typeof wind === 'string' ? wind.trim().toUpperCase() : wind
    );
}

export class StandInput implements StandFields {
    @IdField('property')
    propertyId!: string;

    @TextField(validateName)
    name!: string;

    @Field(validateLatitude)
    lat!: number;

    @Field(validateLongitude)
    lon!: number;

    @ChoiceField('stand type', STAND_TYPES)
    type!: StandType;

    @Transform(normalizeWinds)
    @Field(validateGoodWinds, { schema: { enum: [...COMPASS_POINTS], isArray: true } })
    goodWinds!: CompassPoint[];
}

export class CreateStandInput extends CreateInputType(StandInput) {}

export class UpdateStandInput extends UpdateInputType(StandInput) {}
