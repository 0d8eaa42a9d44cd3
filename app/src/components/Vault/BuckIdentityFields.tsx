import type { BuckFields } from '@leeside/core/model';
import { validateName } from '@leeside/core/validation';
import { useController, useFormContext } from 'react-hook-form';
import { ChipGroup, FormTextField } from '../Common';
import { SOURCE_OPTIONS } from './buck-labels';

/** The name and source of a buck, bound to the enclosing FormProvider. */
export function BuckIdentityFields() {
    const { control } = useFormContext<BuckFields>();
    const { field: source } = useController({ control, name: 'source' });
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                rules={{ validate: validateName }}
                label="Name"
                placeholder="What you call him"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            <ChipGroup
                label="Source"
                options={SOURCE_OPTIONS}
                value={source.value}
                onChange={source.onChange}
            />
        </>
    );
}
