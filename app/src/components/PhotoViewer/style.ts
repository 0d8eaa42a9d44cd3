import { StyleSheet } from 'react-native';
import { DARK_PALETTE, SPACING } from '../../theme';

/** The viewer is dark in both themes. */
export function createStyles() {
    return StyleSheet.create({
        page: { flex: 1, backgroundColor: DARK_PALETTE.page },
        viewport: { overflow: 'hidden' },
        footer: {
            gap: SPACING.sm,
            paddingHorizontal: SPACING.xl,
            paddingVertical: SPACING.md,
        },
        pagingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        caption: { flex: 1, alignItems: 'center' },
    });
}
