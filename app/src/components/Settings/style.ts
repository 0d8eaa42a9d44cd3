import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
        profileText: { flex: 1 },
        sectionTitle: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
        menu: { gap: 0, paddingVertical: SPACING.xs },
        menuFootnote: { marginBottom: SPACING.md },
    });
}
