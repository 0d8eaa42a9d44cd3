import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        // Two lines are reserved, so the map does not shift between taps.
        boundaryHint: { minHeight: 2 * TEXT_STYLES.chip.lineHeight },
        fieldRow: { flexDirection: 'row', gap: SPACING.md },
        nameField: { flex: 1 },
        stateField: { gap: 6 },
        stateButton: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            minWidth: 84,
            minHeight: SIZE.field,
            paddingLeft: SPACING.lg,
            paddingRight: SPACING.sm,
            borderWidth: 1,
            borderRadius: RADIUS.field,
            borderColor: palette.border,
            backgroundColor: palette.card,
        },
    });
}
