import { isIntegerInRange } from '@leeside/core/validation';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { FieldError } from './FieldError';
import { SquareButton } from './SquareButton';
import { createStyles } from './style';
import { TextField, type TextFieldProps } from './TextField';

interface StepperFieldProps extends Pick<
    TextFieldProps,
    'ref' | 'label' | 'error' | 'maxLength' | 'onBlur'
> {
    value: string;
    min: number;
    max: number;
    decrementLabel: string;
    incrementLabel: string;
    onChangeText: (text: string) => void;
}

/** An integer that can be stepped in gloves, or typed when it is far from the current value. */
export function StepperField({
    min,
    max,
    decrementLabel,
    incrementLabel,
    error,
    ...fieldProps
}: StepperFieldProps) {
    const styles = useStyles(createStyles);
    const value = Number(fieldProps.value) || 0;
    const steps = [
        { icon: 'minus', label: decrementLabel, nextValue: value - 1 },
        { icon: 'plus', label: incrementLabel, nextValue: value + 1 },
    ] as const;
    return (
        <View style={styles.field}>
            <View style={styles.stepper}>
                <TextField
                    selectTextOnFocus
                    inputMode="numeric"
                    returnKeyType="done"
                    isInvalid={Boolean(error)}
                    style={styles.fill}
                    {...fieldProps}
                />
                {steps.map(({ icon, label, nextValue }) => (
                    <SquareButton
                        key={icon}
                        icon={icon}
                        label={label}
                        disabled={!isIntegerInRange(nextValue, min, max)}
                        onPress={() => fieldProps.onChangeText(String(nextValue))}
                        style={styles.stepperButton}
                    />
                ))}
            </View>
            <FieldError message={error} />
        </View>
    );
}
