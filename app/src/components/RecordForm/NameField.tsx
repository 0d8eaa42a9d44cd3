import { validateName } from '@leeside/core/validation';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../Common';

/** The name of a record. It is required unless `rules` says otherwise. */
export function NameField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
    return (
        <FormTextField
            rules={{ validate: validateName }}
            autoCapitalize="words"
            returnKeyType="done"
            {...props}
        />
    );
}
