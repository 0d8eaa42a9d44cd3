import type { MeasureKind } from '@leeside/core/validation';
import { MEASURE_UNIT_LABELS, validateMeasureText } from '@leeside/core/vault';
import { useFormContext, type FieldPathByValue } from 'react-hook-form';
import { Keyboard, Platform } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { FormTextField, Typography } from '../Common';
import { FieldPair } from '../RecordForm';
import { createStyles } from './style';
import { CIRCUMFERENCE_INDEXES, type TapeFormValues } from './tape-form-values';

type FieldName = FieldPathByValue<TapeFormValues, string>;
type PairName = 'beams' | `tines.${number}` | `circumferences.${number}`;

/** A decimal pad has no space, dash or slash. */
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

function listFieldNames({ tines }: TapeFormValues): FieldName[] {
    const pairNames: PairName[] = [
        'beams',
        ...tines.map((_pair, index) => `tines.${index}` as const),
        ...CIRCUMFERENCE_INDEXES.map((index) => `circumferences.${index}` as const),
    ];
    return ['spread', ...pairNames.flatMap((name) => [`${name}.left`, `${name}.right`] as const)];
}

interface MeasureProps<Name> {
    name: Name;
    label: string;
    kind: MeasureKind;
}

export function MeasureField({ name, label, kind }: MeasureProps<FieldName>) {
    const styles = useStyles(createStyles);
    const { control, getValues, setFocus } = useFormContext<TapeFormValues>();
    const { units } = usePreferences();

    function validateText(text: string): string | undefined {
        if (text.trim() !== '') return validateMeasureText(text, kind, units);
        return kind === 'tine' ? undefined : 'Enter this measure.';
    }

    function focusNextField() {
        const names = listFieldNames(getValues());
        const nextName = names.at(names.indexOf(name) + 1);
        if (nextName) setFocus(nextName);
        else Keyboard.dismiss();
    }

    return (
        <FormTextField
            control={control}
            name={name}
            rules={{ validate: validateText }}
            label={label}
            keyboardType={units === 'metric' ? 'decimal-pad' : FRACTION_KEYBOARD}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={focusNextField}
            accessory={
                <Typography variant="caption" style={styles.unit}>
                    {MEASURE_UNIT_LABELS[units]}
                </Typography>
            }
        />
    );
}

/** One measure of both antlers. */
export function MeasurePair({ name, label, kind }: MeasureProps<PairName>) {
    return (
        <FieldPair>
            <MeasureField name={`${name}.left`} label={`Left ${label}`} kind={kind} />
            <MeasureField name={`${name}.right`} label={`Right ${label}`} kind={kind} />
        </FieldPair>
    );
}
