import { StyleSheet } from 'react-native';
import { SPACING, TEXT_STYLES } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        formats: { gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
        // Three lines are reserved, so the formats do not shift between taps.
        summary: { minHeight: 3 * TEXT_STYLES.body.lineHeight },
    });
}
