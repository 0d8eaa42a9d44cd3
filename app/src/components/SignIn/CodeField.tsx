import { validateCode } from '@leeside/core/validation';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../Common';

/** A field for an invite code or a recovery code. */
export function CodeField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
    return (
        <FormTextField
            rules={{ validate: validateCode }}
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            {...props}
        />
    );
}
