import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        fieldRow: { flexDirection: 'row', gap: SPACING.md },
        nameField: { flex: 1 },
    });
}
