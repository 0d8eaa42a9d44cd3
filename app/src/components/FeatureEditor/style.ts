import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SPACING, TEXT_STYLES } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', gap: SPACING.md },
        // Two lines are reserved, so the map does not shift between taps.
        hint: { minHeight: 2 * TEXT_STYLES.chip.lineHeight },

        kindChips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
        kindChip: {
            flexGrow: 1,
            alignItems: 'center',
            gap: 2,
            minWidth: 50,
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.xs,
            paddingHorizontal: SPACING.xs,
            borderRadius: RADIUS.card,
            backgroundColor: palette.divider,
        },
        selectedKindChip: { backgroundColor: palette.selectionFill },
        check: { position: 'absolute', top: 2, right: 2 },
    });
}
