import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        menu: { gap: 0, paddingVertical: SPACING.xs },
        detail: { marginBottom: SPACING.md },
    });
}
