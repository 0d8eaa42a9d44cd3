import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', gap: SPACING.md },

        kindChips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
        kindChip: {
            flexGrow: 1,
            alignItems: 'center',
            gap: 2,
            minWidth: SIZE.touchTarget,
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.xs,
            paddingHorizontal: 2,
            borderRadius: RADIUS.card,
            backgroundColor: palette.divider,
        },
        selectedKindChip: { backgroundColor: palette.selectionFill },
        check: { position: 'absolute', top: 2, right: 2 },
    });
}
