import { validateEmail } from '@leeside/core/validation';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../Common';

export function EmailField<Values extends FieldValues>(
    props: Omit<FormTextFieldProps<Values>, 'label'>
) {
    return (
        <FormTextField
            label="E-mail"
            rules={{ validate: validateEmail }}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="email"
            // iOS offers and saves a password only beside a field marked as the user name.
            textContentType="username"
            returnKeyType="next"
            submitBehavior="submit"
            {...props}
        />
    );
}
