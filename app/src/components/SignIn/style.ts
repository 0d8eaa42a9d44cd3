import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        brand: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            marginTop: SPACING.sm,
        },
        brandText: { flex: 1 },
        submitButton: { marginTop: SPACING.xs },
        linkButton: { marginVertical: -SPACING.sm },
    });
}
