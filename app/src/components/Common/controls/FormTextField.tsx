import {
    useController,
    type FieldPathByValue,
    type FieldValues,
    type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export type FormTextFieldProps<Values extends FieldValues> = Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
> &
    Omit<TextFieldProps, 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'>;

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
    control,
    name,
    rules,
    ...fieldProps
}: FormTextFieldProps<Values>) {
    const { field, fieldState } = useController({ control, name, rules });
    return (
        <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
