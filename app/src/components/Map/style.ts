import { StyleSheet } from 'react-native';
import { FONT_FAMILY, OPACITY, type Palette, RADIUS, SIZE, SPACING } from '../../theme';
import { MAP_COLORS } from '../../theme/map-colors';

/** Larger than other targets, so that a gloved finger can pick a marker up. */
const DRAG_TARGET_SIZE = 56;
const STAND_PIN_SIZE = 32;
export const MARKER_LABEL = { height: 20, gap: 2, maxWidth: 120 } as const;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        canvas: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
        attribution: {
            position: 'absolute',
            maxWidth: '70%',
            margin: SPACING.xs,
            paddingHorizontal: SPACING.xs,
            borderRadius: SPACING.xs,
            overflow: 'hidden',
            pointerEvents: 'none',
            backgroundColor: palette.frost,
            color: palette.text,
            fontFamily: FONT_FAMILY.medium,
            fontSize: 11,
            lineHeight: 16,
        },
        pressTarget: { ...CENTERED, minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
        dragTarget: { ...CENTERED, minWidth: DRAG_TARGET_SIZE, minHeight: DRAG_TARGET_SIZE },
        pressed: { opacity: OPACITY.pressed },
        marker: { alignItems: 'center', gap: MARKER_LABEL.gap },
        reversedMarker: { flexDirection: 'column-reverse' },
        standPin: {
            ...CENTERED,
            width: STAND_PIN_SIZE,
            height: STAND_PIN_SIZE,
            borderRadius: STAND_PIN_SIZE / 2,
            borderWidth: 2,
            borderColor: MAP_COLORS.lightCasing,
            backgroundColor: MAP_COLORS.stand,
        },
        markerLabel: {
            maxWidth: MARKER_LABEL.maxWidth,
            paddingHorizontal: 6,
            borderRadius: RADIUS.field,
            overflow: 'hidden',
            backgroundColor: palette.card,
            color: palette.text,
            fontFamily: FONT_FAMILY.semiBold,
            fontSize: 13,
            lineHeight: MARKER_LABEL.height,
        },
    });
}
