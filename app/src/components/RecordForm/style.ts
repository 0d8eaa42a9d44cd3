import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        fieldPair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
        pairedField: { flexGrow: 1, flexShrink: 1 },
    });
}
