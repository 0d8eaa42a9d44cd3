import type { RackMeasurements } from '@leeside/core/model';
import {
    validateBuckYear,
    validateConfidence,
    validateEstimatedScore,
    validateRackMeasurements,
} from '@leeside/core/validation';
import { Field, IdField, ObjectField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

const NULLABLE_NUMBER = { isNullable: true, schema: { type: Number } };

export class BuckYearInput {
    @IdField('buck')
    buckId!: string;

    @Field(validateBuckYear)
    year!: number;

    @Field(validateEstimatedScore, NULLABLE_NUMBER)
    estScore?: number | null;

    @Field(validateEstimatedScore, NULLABLE_NUMBER)
    estLow?: number | null;

    @Field(validateEstimatedScore, NULLABLE_NUMBER)
    estHigh?: number | null;

    @Field(validateConfidence, NULLABLE_NUMBER)
    confidence?: number | null;

    @ObjectField(validateRackMeasurements, ['insideSpread', 'left', 'right'], { isNullable: true })
    measurements?: RackMeasurements | null;
}

export class CreateBuckYearInput extends CreateInputType(BuckYearInput) {}

export class UpdateBuckYearInput extends UpdateInputType(BuckYearInput) {}

export class BuckFilterInput {
    @IdField('buck', { isOptional: true })
    buckId?: string;
}
