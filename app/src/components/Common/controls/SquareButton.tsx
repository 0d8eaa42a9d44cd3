import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { createStyles } from './style';
import { Touchable } from './Touchable';

const ICON_COLORS = {
    primary: 'onControl',
    selected: 'onControl',
    danger: 'onDanger',
    card: 'heading',
    link: 'heading',
} as const;

interface SquareButtonProps {
    icon: IconName;
    /** Read by screen readers; not displayed. */
    label: string;
    onPress: () => void;
    /** `link` has no background. */
    variant?: keyof typeof ICON_COLORS;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function SquareButton({
    icon,
    label,
    onPress,
    variant = 'primary',
    disabled,
    style,
}: SquareButtonProps) {
    const styles = useStyles(createStyles);
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress()}
            disabled={disabled}
            style={[styles.squareButton, styles[`${variant}Button`], style]}
        >
            <Icon name={icon} size={28} color={ICON_COLORS[variant]} />
        </Touchable>
    );
}
