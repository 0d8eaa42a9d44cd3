import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        spacedRow: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: SPACING.sm,
        },
        photoCard: {
            borderRadius: RADIUS.card,
            backgroundColor: palette.chartBottom,
            overflow: 'hidden',
        },
        photoActions: { marginVertical: -SPACING.sm },
        // Touches go to the parent, so their coordinates are relative to it.
        framedPhoto: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
        frameCanvas: { flex: 1, marginTop: SPACING.sm, backgroundColor: palette.chartBottom },
    });
}
