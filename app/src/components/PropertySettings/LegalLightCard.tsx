import { validateLightOffset } from '@leeside/core/validation';
import type { Control } from 'react-hook-form';
import { Card, FormTextField, Typography } from '../Common';
import { FieldPair } from '../RecordForm';
import { parseCount } from '../Sit/sit-form-values';
import type { LightOffsetName, SettingsFormValues } from './settings-form-values';

const OFFSET_FIELDS: readonly { name: LightOffsetName; label: string }[] = [
    { name: 'minutesBeforeSunrise', label: 'Before sunrise' },
    { name: 'minutesAfterSunset', label: 'After sunset' },
];

export function LegalLightCard({ control }: { control: Control<SettingsFormValues> }) {
    return (
        <Card title="Legal light">
            <Typography color="caption">
                The minutes your state allows at each end of the day. Check its rules: some allow
                fewer than 30.
            </Typography>
            <FieldPair>
                {OFFSET_FIELDS.map(({ name, label }) => (
                    <FormTextField
                        key={name}
                        control={control}
                        name={name}
                        rules={{ validate: (text) => validateLightOffset(parseCount(text)) }}
                        label={label}
                        selectTextOnFocus
                        inputMode="numeric"
                        returnKeyType="done"
                    />
                ))}
            </FieldPair>
        </Card>
    );
}
