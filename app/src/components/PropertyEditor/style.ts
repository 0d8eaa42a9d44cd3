import { StyleSheet } from 'react-native';
import { SPACING, TEXT_STYLES } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        // Two lines are reserved, so the map does not shift between taps.
        boundaryHint: { minHeight: 2 * TEXT_STYLES.chip.lineHeight },
        fieldRow: { flexDirection: 'row', gap: SPACING.md },
        nameField: { flex: 1 },
    });
}
