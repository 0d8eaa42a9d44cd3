import type { WeatherHour } from '@leeside/core/model';
import {
    validateDeerSeen,
    validateNotes,
    validatePredictedScore,
    validateWeatherHour,
} from '@leeside/core/validation';
import { DateField, Field, IdField, ObjectField, TextField } from '../../http/field.decorators';
import {
    CreateInputType,
    PropertyFilterInput,
    UpdateInputType,
} from '../../record/interfaces/record.input';

const WEATHER_HOUR_KEYS: (keyof WeatherHour)[] = [
    'hourStart',
    'temperatureF',
    'windFromDeg',
    'windMph',
    'precipitationPct',
];

export class HuntInput {
    @IdField('stand')
    standId!: string;

    @DateField('start')
    start!: Date;

    @DateField('end')
    end!: Date;

    @Field(validateDeerSeen)
    deerSeen!: number;

    @TextField(validateNotes, { isNullable: true })
    notes?: string | null;

    @ObjectField(validateWeatherHour, WEATHER_HOUR_KEYS, { isNullable: true })
    forecast?: WeatherHour | null;

    @Field(validatePredictedScore, { isNullable: true, schema: { type: Number } })
    predictedScore?: number | null;
}

export class CreateHuntInput extends CreateInputType(HuntInput) {}

export class UpdateHuntInput extends UpdateInputType(HuntInput) {}

export class HuntFilterInput extends PropertyFilterInput {
    @IdField('stand', { isOptional: true })
    standId?: string;
}
