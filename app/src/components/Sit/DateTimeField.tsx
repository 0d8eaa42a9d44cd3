import { View } from 'react-native';
import { useStyles } from '../../theme';
import { FieldError, Typography } from '../Common';
import { DateTimeInput } from './DateTimeInput';
import { createStyles } from './style';
import type { DateTimeInputProps } from './types';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'isInvalid'> {
    error?: string;
}

export function DateTimeField({ error, ...inputProps }: DateTimeFieldProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.field}>
            <Typography aria-hidden variant="label">
                {inputProps.label}
            </Typography>
            <DateTimeInput {...inputProps} isInvalid={Boolean(error)} />
            <FieldError message={error} />
        </View>
    );
}
