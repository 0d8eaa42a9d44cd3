import { StyleSheet } from 'react-native';
import { FONT_FAMILY, OPACITY, RADIUS, SIZE, SPACING, type Palette } from '../../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        pressed: { opacity: OPACITY.pressed },
        disabled: { opacity: OPACITY.disabled },
        shrink: { flexShrink: 1 },
        fill: { flex: 1 },

        button: { minHeight: SIZE.field, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
        squareButton: {
            width: SIZE.squareButton,
            height: SIZE.squareButton,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.card,
        },
        primaryButton: { backgroundColor: palette.control },
        secondaryButton: {
            backgroundColor: palette.card,
            borderWidth: 1,
            borderColor: palette.border,
        },
        selectedButton: { backgroundColor: palette.selectionFill },
        dangerButton: { backgroundColor: palette.danger },
        cardButton: { backgroundColor: palette.card },
        linkButton: { backgroundColor: 'transparent' },
        inlineAction: {
            alignSelf: 'flex-start',
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            minHeight: SIZE.touchTarget,
        },

        chipContainer: { maxWidth: '100%' },
        chip: {
            minWidth: SIZE.touchTarget,
            minHeight: SIZE.touchTarget,
            gap: SPACING.xs,
            paddingHorizontal: SPACING.lg,
            backgroundColor: palette.divider,
        },
        chipGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },

        field: { gap: 6 },
        inputContainer: { paddingHorizontal: 0 },
        inputFrame: {
            minHeight: SIZE.field,
            borderWidth: 1,
            borderRadius: RADIUS.field,
            borderColor: palette.border,
            backgroundColor: palette.card,
        },
        focusedInputFrame: {
            borderColor: palette.selection,
            outlineWidth: 1,
            outlineStyle: 'solid',
            outlineColor: palette.selection,
        },
        invalidInputFrame: { borderColor: palette.danger, outlineColor: palette.danger },
        input: {
            minWidth: 0,
            minHeight: SIZE.squareButton,
            paddingHorizontal: SPACING.lg,
            fontFamily: FONT_FAMILY.medium,
            // The frame draws the focus ring.
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
        multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
        inputAccessory: { height: SIZE.squareButton, marginVertical: 0, paddingRight: 0 },
        select: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            minWidth: 84,
            paddingLeft: SPACING.md,
            paddingRight: SPACING.xs,
        },
        selectValue: { flexShrink: 1, fontFamily: FONT_FAMILY.medium },
        stepper: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
        stepperButton: { width: 64, height: SIZE.field, borderRadius: RADIUS.field },

        menuRow: {
            minHeight: 56,
            paddingHorizontal: 0,
            paddingVertical: SPACING.sm,
            backgroundColor: 'transparent',
        },
        menuRowText: { alignItems: 'stretch' },
        switchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    });
}
