import { Button as ElementsButton } from '@rneui/themed';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, usePalette, useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';

const TITLE_COLORS = {
    primary: 'onControl',
    secondary: 'heading',
    danger: 'onDanger',
    link: 'heading',
} as const;

export interface ButtonProps {
    title: string;
    onPress: () => void;
    variant?: keyof typeof TITLE_COLORS;
    icon?: IconName;
    /** Replaces the title with a spinner and ignores presses. */
    loading?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    title,
    onPress,
    variant = 'primary',
    icon,
    loading = false,
    disabled = false,
    style,
}: ButtonProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const color = TITLE_COLORS[variant];
    const variantStyle = styles[`${variant}Button`];
    return (
        <ElementsButton
            aria-label={title}
            aria-busy={loading}
            onPress={() => onPress()}
            loading={loading}
            disabled={disabled}
            radius={RADIUS.field}
            containerStyle={style}
            buttonStyle={[styles.button, variantStyle]}
            disabledStyle={[variantStyle, styles.disabled]}
            // The Android ripple takes its color from `titleStyle`.
            titleStyle={{ color: palette[color] }}
            loadingProps={{ color: palette[color], 'aria-hidden': true }}
        >
            {icon && <Icon name={icon} color={color} />}
            <Typography variant="label" color={color} align="center" style={styles.shrink}>
                {title}
            </Typography>
        </ElementsButton>
    );
}
