import { normalizeCode, validateCode, validatePassword } from '@leeside/core/validation';
import { EmailInput } from '../../auth/interfaces/auth.input';
import { Field, TextField } from '../../http/field.decorators';

export class RecoveryInput extends EmailInput {
    @TextField(validateCode, { normalize: normalizeCode })
    code!: string;

    /** The new password. */
    @Field(validatePassword)
    password!: string;
}
