import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
        profileText: { flex: 1 },
        menuFootnote: { marginBottom: SPACING.md },
    });
}
