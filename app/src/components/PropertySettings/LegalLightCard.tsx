import { validateLightOffset } from '@leeside/core/validation';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, FormTextField, Typography } from '../Common';
import { parseCount } from '../Sit/sit-form-values';
import type { LightOffsetName, SettingsFormValues } from './settings-form-values';
import { createStyles } from './style';

const OFFSET_FIELDS: readonly { name: LightOffsetName; label: string }[] = [
    { name: 'minutesBeforeSunrise', label: 'Before sunrise' },
    { name: 'minutesAfterSunset', label: 'After sunset' },
];

export function LegalLightCard({ control }: { control: Control<SettingsFormValues> }) {
    const styles = useStyles(createStyles);
    return (
        <Card title="Legal light">
            <Typography color="caption">
                The minutes your state allows at each end of the day. Check its rules: some allow
                fewer than 30.
            </Typography>
            <View style={styles.fieldRow}>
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
                        style={styles.fill}
                    />
                ))}
            </View>
        </Card>
    );
}
