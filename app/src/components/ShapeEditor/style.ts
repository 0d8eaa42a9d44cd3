import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../theme';
import { MAP_COLORS } from '../../theme/map-colors';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        page: { backgroundColor: palette.card },
        // The map extends under the card's rounded corners.
        map: { marginBottom: -RADIUS.card },
        card: {
            maxHeight: '70%',
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
            backgroundColor: palette.card,
        },
        cardContent: {
            alignSelf: 'center',
            width: '100%',
            maxWidth: SIZE.maxContentWidth,
            padding: SPACING.xl,
            gap: SPACING.md,
        },
        // Two lines are reserved, so the map does not shift between taps.
        hint: { minHeight: 2 * TEXT_STYLES.chip.lineHeight },
        handle: {
            width: 22,
            height: 22,
            borderRadius: 16,
            borderWidth: 3,
            borderColor: MAP_COLORS.darkCasing,
            backgroundColor: MAP_COLORS.lightCasing,
        },
        selectedHandle: { width: 32, height: 32, backgroundColor: palette.selection },
    });
}
