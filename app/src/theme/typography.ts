import type { TextStyle } from 'react-native';

/** Each weight is its own family. Adding `fontWeight` makes Android use the system font. */
export const FONT_FAMILY = {
    regular: 'Barlow_400Regular',
    medium: 'Barlow_500Medium',
    semiBold: 'Barlow_600SemiBold',
    bold: 'Barlow_700Bold',
    extraBold: 'Barlow_800ExtraBold',
} as const;

export const TEXT_STYLES = {
    pageTitle: { fontFamily: FONT_FAMILY.extraBold, fontSize: 34, lineHeight: 41 },
    number: { fontFamily: FONT_FAMILY.extraBold, fontSize: 28, lineHeight: 34 },
    modalTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 },
    sectionTitle: { fontFamily: FONT_FAMILY.extraBold, fontSize: 22, lineHeight: 27 },
    cardTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 25 },
    label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 23 },
    body: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 23 },
    chip: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 21 },
    caption: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
