import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { SIZE, usePalette, type ColorName } from '../../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    style?: StyleProp<TextStyle>;
}

/** A decorative glyph, hidden from screen readers. The control around it carries the label. */
export const Icon = memo(function Icon({
    name,
    size = SIZE.icon,
    color = 'heading',
    style,
}: IconProps) {
    const palette = usePalette();
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={palette[color]}
            style={style}
        />
    );
});
