import { DateField, IdField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

export class ClaimInput {
    @IdField('stand')
    standId!: string;

    @DateField('start')
    start!: Date;

    @DateField('end')
    end!: Date;
}

export class CreateClaimInput extends CreateInputType(ClaimInput) {}

export class UpdateClaimInput extends UpdateInputType(ClaimInput) {}
