import { validatePassword } from '@leeside/core/validation';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, SquareButton, type FormTextFieldProps } from '../Common';

type PasswordFieldProps<Values extends FieldValues> = FormTextFieldProps<Values> & {
    /** The user is choosing the password, so it must meet the server's rules. */
    isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
    isNew,
    ...props
}: PasswordFieldProps<Values>) {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            rules={isNew ? { validate: validatePassword } : { required: 'Enter your password.' }}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            accessory={
                <SquareButton
                    variant="link"
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? 'Hide password' : 'Show password'}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}
