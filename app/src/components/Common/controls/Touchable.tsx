import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { createStyles } from './style';

interface TouchableProps extends PressableProps {
    style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
    const styles = useStyles(createStyles);
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}
