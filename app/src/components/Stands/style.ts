import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        notices: { gap: SPACING.sm },
        windSummary: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: SPACING.sm,
            rowGap: SPACING.xs,
            marginTop: SPACING.xs,
        },
    });
}
