import type { Theme } from '@react-navigation/native';
import { createTheme } from '@rneui/themed';
import type { Palette } from './palette';
import { FONT_FAMILY } from './typography';

export function createElementsTheme(palette: Palette) {
    const colors = {
        primary: palette.control,
        secondary: palette.selection,
        background: palette.card,
        black: palette.text,
        grey3: palette.caption,
        divider: palette.divider,
        disabled: palette.divider,
        error: palette.danger,
    };
    return createTheme({ mode: palette.scheme, lightColors: colors, darkColors: colors });
}

export function createNavigationTheme(palette: Palette): Theme {
    return {
        dark: palette.scheme === 'dark',
        colors: {
            primary: palette.selection,
            background: palette.page,
            card: palette.card,
            text: palette.text,
            border: palette.divider,
            notification: palette.danger,
        },
        fonts: {
            regular: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' },
            medium: { fontFamily: FONT_FAMILY.semiBold, fontWeight: 'normal' },
            bold: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' },
            heavy: { fontFamily: FONT_FAMILY.extraBold, fontWeight: 'normal' },
        },
    };
}
