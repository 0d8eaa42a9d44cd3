import type { FieldRule } from '@leeside/core/validation';
import { DateField, Field, IdField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

const validateSwitch: FieldRule = (value) =>
    typeof value === 'boolean' ? undefined : '"isSwitch" must be true or false.';

export class ClaimInput {
    @IdField('stand')
    standId!: string;

    @DateField('start')
    start!: Date;

    @DateField('end')
    end!: Date;
}

export class NewClaimInput extends ClaimInput {
    @Field(validateSwitch, { isOptional: true, schema: { type: Boolean } })
    isSwitch?: boolean;
}

export class CreateClaimInput extends CreateInputType(NewClaimInput) {}

export class UpdateClaimInput extends UpdateInputType(ClaimInput) {}
