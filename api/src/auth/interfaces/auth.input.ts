import {
    type FieldRule,
    normalizeEmail,
    validateEmail,
    validateName,
    validatePassword,
} from '@leeside/core/validation';
import { Field, TextField } from '../../http/field.decorators';

const validatePasswordPresence: FieldRule = (value) =>
    typeof value === 'string' && value !== '' ? undefined : 'Enter your password.';

export class EmailInput {
    @TextField(validateEmail, { normalize: normalizeEmail })
    email!: string;
}

export class LoginInput extends EmailInput {
    @Field(validatePasswordPresence)
    password!: string;
}

export class RegisterInput extends EmailInput {
    @Field(validatePassword)
    password!: string;

    @TextField(validateName)
    displayName!: string;
}
