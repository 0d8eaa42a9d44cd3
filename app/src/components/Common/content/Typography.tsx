import { memo, useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STYLES, usePalette, type ColorName, type TextVariant } from '../../../theme';
import { MaxFontScaleContext } from './CompactText';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
    sectionTitle: 'heading',
    caption: 'caption',
};
const HEADING_VARIANTS: readonly TextVariant[] = ['pageTitle', 'modalTitle', 'sectionTitle'];

/** Text follows the system text size up to this many points, so a title word fits one line. */
const MAX_SCALED_FONT_SIZE = 46;

export interface TypographyProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: TextStyle['textAlign'];
}

export const Typography = memo(function Typography({
    variant = 'body',
    color,
    align,
    style,
    ...props
}: TypographyProps) {
    const palette = usePalette();
    const maxFontScale = useContext(MaxFontScaleContext);
    const textStyle = TEXT_STYLES[variant];
    const maxScale = Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / textStyle.fontSize);
    const textColor = palette[color ?? DEFAULT_COLORS[variant] ?? 'text'];
    return (
        <Text
            role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
            maxFontSizeMultiplier={maxScale}
            style={[textStyle, { minWidth: 0, color: textColor, textAlign: align }, style]}
            {...props}
        />
    );
});
