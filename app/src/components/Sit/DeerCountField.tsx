import { MAX_DEER_SEEN, validateDeerSeen } from '@leeside/core/validation';
import { type Control, useController } from 'react-hook-form';
import { StepperField } from '../Common';
import { parseCount, type SitFormValues } from './sit-form-values';

export function DeerCountField({ control }: { control: Control<SitFormValues> }) {
    const { field, fieldState } = useController({
        control,
        name: 'deerSeen',
        rules: { validate: (text) => validateDeerSeen(parseCount(text)) },
    });

    return (
        <StepperField
            ref={field.ref}
            label="Deer seen"
            decrementLabel="One deer fewer"
            incrementLabel="One deer more"
            min={0}
            max={MAX_DEER_SEEN}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
        />
    );
}
