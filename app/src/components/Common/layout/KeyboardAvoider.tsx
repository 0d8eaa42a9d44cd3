import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { createStyles } from './style';

interface KeyboardAvoiderProps extends ViewProps {
    /** The content ends in padding for the bottom inset, which the keyboard then covers. */
    hasBottomInset?: boolean;
}

/**
 * Shrinks its content to the space above the keyboard. Its parent must start at the top of the
 * window. Android needs the padding too, because an edge-to-edge window does not resize.
 */
export function KeyboardAvoider({ hasBottomInset, style, ...props }: KeyboardAvoiderProps) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={hasBottomInset ? -insets.bottom : 0}
            style={[styles.fill, style]}
            {...props}
        />
    );
}
