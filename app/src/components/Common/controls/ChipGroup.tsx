import { View } from 'react-native';
import { useStyles } from '../../../theme';
import type { IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { createStyles } from './style';

export interface ChipOption<Value> {
    value: Value;
    label: string;
    icon?: IconName;
}

interface ChipGroupProps<Value> {
    label: string;
    /** Keeps `label` for screen readers only. */
    hideLabel?: boolean;
    options: readonly ChipOption<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    error?: string;
}

/** A labeled choice of one value, as wrapping chips. */
export function ChipGroup<Value>({
    label,
    hideLabel = false,
    options,
    value,
    onChange,
    error,
}: ChipGroupProps<Value>) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.field}>
            {!hideLabel && <Typography variant="label">{label}</Typography>}
            <View role="radiogroup" aria-label={label} style={styles.chipGroup}>
                {options.map((option) => (
                    <Chip
                        key={option.label}
                        role="radio"
                        label={option.label}
                        icon={option.icon}
                        selected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
            <FieldError message={error} />
        </View>
    );
}
