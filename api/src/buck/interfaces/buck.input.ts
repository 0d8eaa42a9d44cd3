import { BUCK_SOURCES, type BuckFields, type BuckSource } from '@leeside/core/model';
import { validateName } from '@leeside/core/validation';
import { ChoiceField, TextField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

export class BuckInput implements BuckFields {
    @TextField(validateName)
    name!: string;

    @ChoiceField('source', BUCK_SOURCES)
    source!: BuckSource;
}

export class CreateBuckInput extends CreateInputType(BuckInput) {}

export class UpdateBuckInput extends UpdateInputType(BuckInput) {}
