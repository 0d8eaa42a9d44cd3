import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../theme';

export function createStyles(palette: Palette) {
    const dividedSection = {
        paddingTop: SPACING.md,
        borderTopWidth: 2,
        borderTopColor: palette.divider,
    };
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },

        rateChart: { ...dividedSection, gap: SPACING.sm },
        rateLabel: { minWidth: 60 },
        rateValue: { minWidth: 36 },

        sitRow: {
            ...dividedSection,
            flexDirection: 'row',
            alignItems: 'flex-start',
            gap: SPACING.md,
        },
        chevron: { alignSelf: 'center' },

        field: { gap: 6 },
        dateTimeInput: {
            minHeight: SIZE.field,
            paddingHorizontal: SPACING.md,
            borderWidth: 1,
            borderRadius: RADIUS.field,
            borderColor: palette.border,
        },
        invalidInput: { borderColor: palette.danger },
        wheels: { alignSelf: 'center' },
    });
}

/** The CSS equivalent of `dateTimeInput`, for a DOM input element. */
export function createBrowserInputStyle(palette: Palette, isInvalid: boolean): CSSProperties {
    return {
        boxSizing: 'border-box',
        width: '100%',
        minHeight: SIZE.field,
        paddingInline: SPACING.md,
        border: `1px solid ${isInvalid ? palette.danger : palette.border}`,
        borderRadius: RADIUS.field,
        outlineColor: palette.selection,
        backgroundColor: palette.card,
        color: palette.text,
        colorScheme: palette.scheme,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
    };
}
