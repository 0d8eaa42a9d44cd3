import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        fill: { flex: 1 },
        unit: { paddingRight: SPACING.md },
        footerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    });
}
