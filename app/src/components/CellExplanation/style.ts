import { StyleSheet } from 'react-native';
import { type Palette, SPACING } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        fill: { flex: 1 },
        factor: {
            gap: SPACING.xs,
            paddingTop: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        factorLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        factorTitle: {
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: SPACING.sm,
        },
        arithmetic: { minWidth: 116 },
    });
}
