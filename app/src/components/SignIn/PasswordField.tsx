import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, SquareButton, type FormTextFieldProps } from '../Common';

export function PasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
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
