import { StyleSheet } from 'react-native';
import { type Palette, SIZE, SPACING } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        summary: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.control },
        summaryText: { flex: 1 },
        card: { gap: 0, paddingBottom: SPACING.md },
        status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        statusMark: { width: SIZE.icon, alignItems: 'center' },
    });
}
