import { StyleSheet } from 'react-native';
import { SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        listHeader: { gap: SPACING.sm, marginTop: -SPACING.md, marginBottom: -SPACING.xs },
        actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
        tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        rowText: { flex: 1 },
        bestSit: {
            paddingHorizontal: SPACING.xl,
            paddingRight: SPACING.md,
            paddingVertical: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
    });
}
