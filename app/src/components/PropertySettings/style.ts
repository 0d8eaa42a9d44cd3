import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        fill: { flex: 1 },
        fieldRow: { flexDirection: 'row', gap: SPACING.md },
        identity: { paddingBottom: SPACING.sm },
    });
}
