import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { CompactText, type FormTextFieldProps } from '../Common';
import { NameField } from '../RecordForm';
import { StateField } from './StateField';
import { createStyles } from './style';

interface NameAndStateFieldsProps<Values extends FieldValues> {
    control: FormTextFieldProps<Values>['control'];
    /** The form field that holds the property's name. */
    name: FormTextFieldProps<Values>['name'];
    state: string | undefined;
    onStateChange: (stateCode: string) => void;
}

export function NameAndStateFields<Values extends FieldValues>({
    state,
    onStateChange,
    ...nameProps
}: NameAndStateFieldsProps<Values>) {
    const styles = useStyles(createStyles);
    return (
        <CompactText>
            <View style={styles.fieldRow}>
                <NameField label="Property name" style={styles.nameField} {...nameProps} />
                <StateField value={state} onChange={onStateChange} />
            </View>
        </CompactText>
    );
}
