import { isIntegerInRange, MIN_BUCK_YEAR } from '@leeside/core/validation';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { StepperField } from '../Common';
import { useCurrentYear } from './useCurrentYear';

/** The `year` field of a form. */
export function YearField<Values extends { year: string }>(props: { control: Control<Values> }) {
    const currentYear = useCurrentYear();
    const { field, fieldState } = useController({
        control: props.control,
        name: 'year' as FieldPath<Values>,
        rules: {
            validate: (text) =>
                isIntegerInRange(Number(text), MIN_BUCK_YEAR, currentYear) ||
                `Enter a year from ${MIN_BUCK_YEAR} to ${currentYear}.`,
        },
    });

    return (
        <StepperField
            ref={field.ref}
            label="Year"
            decrementLabel="One year earlier"
            incrementLabel="One year later"
            min={MIN_BUCK_YEAR}
            max={currentYear}
            maxLength={4}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
        />
    );
}
