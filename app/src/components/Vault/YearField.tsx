import { isIntegerInRange, MIN_BUCK_YEAR } from '@leeside/core/validation';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { FieldError, SquareButton, TextField } from '../Common';
import { createStyles } from './style';
import { useCurrentYear } from './useCurrentYear';

/** The `year` field of a form. It can be stepped in gloves, or typed when it is far off. */
export function YearField<Values extends { year: string }>(props: { control: Control<Values> }) {
    const styles = useStyles(createStyles);
    const currentYear = useCurrentYear();
    const isAllowed = (year: number) => isIntegerInRange(year, MIN_BUCK_YEAR, currentYear);
    const { field, fieldState } = useController({
        control: props.control,
        name: 'year' as FieldPath<Values>,
        rules: {
            validate: (text) =>
                isAllowed(Number(text)) || `Enter a year from ${MIN_BUCK_YEAR} to ${currentYear}.`,
        },
    });
    const year = Number(field.value);

    return (
        <View style={styles.field}>
            <View style={styles.stepper}>
                <TextField
                    ref={field.ref}
                    selectTextOnFocus
                    label="Year"
                    inputMode="numeric"
                    returnKeyType="done"
                    maxLength={4}
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    style={styles.fill}
                />
                <SquareButton
                    icon="minus"
                    label="One year earlier"
                    disabled={!isAllowed(year - 1)}
                    onPress={() => field.onChange(String(year - 1))}
                    style={styles.stepperButton}
                />
                <SquareButton
                    icon="plus"
                    label="One year later"
                    disabled={!isAllowed(year + 1)}
                    onPress={() => field.onChange(String(year + 1))}
                    style={styles.stepperButton}
                />
            </View>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
}
