import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useStyles } from '../../../theme';
import { createStyles } from './style';

/**
 * Shrinks its content to the space above the keyboard. Its parent must start at the top of the
 * window. Android needs the padding too, because an edge-to-edge window does not resize.
 */
export function KeyboardAvoider({ style, ...props }: ViewProps) {
    const styles = useStyles(createStyles);
    return <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]} {...props} />;
}
