import { Input, type InputProps } from '@rneui/themed';
import { useContext, useState, type ReactElement } from 'react';
import { View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { MaxFontScaleContext } from '../content/CompactText';
import { Typography } from '../content/Typography';
import { FieldError } from './FieldError';
import { createStyles } from './style';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Pick<InputProps, 'ref'> {
    label: string;
    /** Help text below the field. `error` replaces it. */
    hint?: string;
    error?: string;
    /** Marks the frame, for a parent that displays the error itself. */
    isInvalid?: boolean;
    /** A control inside the field's trailing edge. */
    accessory?: ReactElement<object>;
    style?: StyleProp<ViewStyle>;
}

// The themed export declares its ref as the props type. At run time it forwards to the input.
const ElementsInput = Input as (props: InputProps) => ReactElement;

export function TextField({
    label,
    hint,
    error,
    isInvalid = Boolean(error),
    accessory,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const maxFontScale = useContext(MaxFontScaleContext);
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.field, style]}>
            <Typography aria-hidden variant="label">
                {label}
            </Typography>
            <ElementsInput
                accessibilityLabel={label}
                accessibilityHint={error ?? hint}
                keyboardAppearance={palette.scheme}
                cursorColor={palette.selection}
                maxFontSizeMultiplier={maxFontScale}
                renderErrorMessage={false}
                rightIcon={accessory}
                rightIconContainerStyle={styles.inputAccessory}
                containerStyle={styles.inputContainer}
                inputContainerStyle={[
                    styles.inputFrame,
                    isFocused && styles.focusedInputFrame,
                    isInvalid && styles.invalidInputFrame,
                ]}
                inputStyle={[styles.input, inputProps.multiline && styles.multilineInput]}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                {...inputProps}
            />
            {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
            <FieldError message={error} />
        </View>
    );
}
