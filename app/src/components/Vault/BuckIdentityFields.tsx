import type { BuckFields } from '@leeside/core/model';
import { useController, useFormContext } from 'react-hook-form';
import { ChipGroup } from '../Common';
import { NameField } from '../RecordForm';
import { SOURCE_OPTIONS } from './buck-labels';

/** The name and source of a buck, bound to the enclosing FormProvider. */
export function BuckIdentityFields() {
    const { control } = useFormContext<BuckFields>();
    const { field: source } = useController({ control, name: 'source' });
    return (
        <>
            <NameField
                control={control}
                name="name"
                label="Name"
                placeholder="What you call him"
                autoCorrect={false}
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
