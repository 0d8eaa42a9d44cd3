import { MAX_DEER_SEEN, validateDeerSeen } from '@leeside/core/validation';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { FieldError, SquareButton, TextField } from '../Common';
import { parseCount, type SitFormValues } from './sit-form-values';
import { createStyles } from './style';

/** A count that can be stepped in gloves, or typed when it is large. */
export function DeerCountField({ control }: { control: Control<SitFormValues> }) {
    const styles = useStyles(createStyles);
    const { field, fieldState } = useController({
        control,
        name: 'deerSeen',
        rules: { validate: (text) => validateDeerSeen(parseCount(text)) },
    });
    const count = parseCount(field.value) || 0;

    return (
        <View style={styles.field}>
            <View style={styles.counter}>
                <TextField
                    ref={field.ref}
                    selectTextOnFocus
                    label="Deer seen"
                    inputMode="numeric"
                    returnKeyType="done"
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    style={styles.fill}
                />
                <SquareButton
                    icon="minus"
                    label="One deer fewer"
                    disabled={count === 0}
                    onPress={() => field.onChange(String(count - 1))}
                    style={styles.counterButton}
                />
                <SquareButton
                    icon="plus"
                    label="One deer more"
                    disabled={count >= MAX_DEER_SEEN}
                    onPress={() => field.onChange(String(count + 1))}
                    style={styles.counterButton}
                />
            </View>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
}
