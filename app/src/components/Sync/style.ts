import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        banner: { backgroundColor: palette.card },
        changeHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        changeTitle: { flex: 1 },
        pendingCard: { paddingVertical: SPACING.md },
        details: { gap: SPACING.xs },
        columns: { flexDirection: 'row', gap: SPACING.sm },
        column: { flex: 1 },
        cell: {
            flex: 1,
            padding: SPACING.sm,
            borderRadius: RADIUS.field,
            backgroundColor: palette.divider,
        },
        differingCell: { backgroundColor: palette.warningFill },
    });
}
