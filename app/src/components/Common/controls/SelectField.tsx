import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';
import { Touchable } from './Touchable';

interface SelectFieldProps {
    label: string;
    value: string | undefined;
    /** Read by screen readers in place of an abbreviated `value`. */
    spokenValue?: string;
    /** Opens the list of choices. */
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

export function SelectField({
    label,
    value,
    spokenValue = value,
    onPress,
    style,
}: SelectFieldProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.field, style]}>
            <Typography aria-hidden variant="label">
                {label}
            </Typography>
            <Touchable
                aria-label={`${label}: ${spokenValue ?? 'not chosen'}`}
                onPress={() => onPress()}
                style={[styles.inputFrame, styles.select]}
            >
                <Typography variant="label" numberOfLines={1} style={styles.selectValue}>
                    {value}
                </Typography>
                <Icon name="chevron-down" />
            </Touchable>
        </View>
    );
}
