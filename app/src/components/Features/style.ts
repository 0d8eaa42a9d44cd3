import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING } from '../../theme';
import { MAP_COLORS, PICTURE_COLORS } from '../../theme/map-colors';

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        badge: {
            ...CENTERED,
            borderRadius: RADIUS.field,
            borderWidth: 1.5,
            borderColor: MAP_COLORS.darkCasing,
        },
        badgeIcon: { color: MAP_COLORS.darkCasing },

        row: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingRight: SPACING.xs,
            borderRadius: RADIUS.card,
            overflow: 'hidden',
            backgroundColor: palette.card,
        },
        rowTarget: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
        rowText: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: SPACING.md },
        thumbnail: { ...CENTERED, backgroundColor: PICTURE_COLORS[palette.scheme].ground },

        kindRow: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            minHeight: SIZE.touchTarget,
            paddingVertical: SPACING.md,
        },
        kindText: { flex: 1 },
    });
}
