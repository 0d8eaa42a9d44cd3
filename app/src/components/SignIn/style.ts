import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../theme';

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
        links: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'space-between',
            columnGap: SPACING.md,
            marginVertical: -SPACING.xs,
        },
        link: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
        linkButton: { marginVertical: -SPACING.sm },
    });
}
