import { StyleSheet } from 'react-native';
import { FONT_FAMILY, type Palette, RADIUS, SIZE, SPACING } from '../../theme';
import { MAP_COLORS } from '../../theme/map-colors';

export const CONTROL_MARGIN = SPACING.md;
export const TOP_CONTROLS_HEIGHT = CONTROL_MARGIN + SIZE.squareButton + SIZE.touchTarget;
export const CAMERA_BUTTONS_HEIGHT = SIZE.squareButton + 2 * SPACING.sm;
/** Frames the first camera position, before the bottom card has been measured. */
export const TYPICAL_CARD_HEIGHT = 144;
/** Before the first run, the card also holds the full-width Run scouting button. */
export const UNSCOUTED_CARD_HEIGHT = 204;
export const SLIDER_THUMB_SIZE = 24;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const ROW = { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } as const;
const FLOATING = {
    position: 'absolute',
    left: CONTROL_MARGIN,
    right: CONTROL_MARGIN,
    pointerEvents: 'box-none',
} as const;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        shrink: { flexShrink: 1 },
        row: ROW,
        wrappingRow: { ...ROW, flexWrap: 'wrap' },
        stack: { gap: SPACING.sm },
        section: {
            gap: SPACING.xs,
            paddingTop: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },

        topControls: { ...FLOATING, top: CONTROL_MARGIN, gap: SPACING.sm },
        topRow: { ...ROW, alignItems: 'flex-start', pointerEvents: 'box-none' },
        windReadout: {
            ...ROW,
            flexShrink: 1,
            marginRight: 'auto',
            minHeight: SIZE.squareButton,
            gap: SPACING.xs,
            paddingLeft: SPACING.sm,
            paddingRight: SPACING.md,
            borderRadius: RADIUS.card,
            backgroundColor: palette.card,
        },
        scentAlert: {
            ...ROW,
            alignSelf: 'flex-start',
            gap: SPACING.xs,
            maxWidth: '100%',
            minHeight: SIZE.touchTarget,
            padding: SPACING.xs,
            paddingLeft: SPACING.md,
            borderRadius: RADIUS.card,
            backgroundColor: palette.warningFill,
        },

        bottomControls: { ...FLOATING, alignItems: 'center', gap: SPACING.sm },
        cameraButtons: { ...ROW, alignSelf: 'flex-end' },
        selectionHeader: { ...ROW, gap: SPACING.md },
        card: { width: '100%', maxWidth: SIZE.maxPanelWidth, gap: SPACING.sm, padding: SPACING.md },
        layerSummary: { flex: 1, justifyContent: 'center', minHeight: SIZE.touchTarget },
        rerunButton: {
            ...ROW,
            gap: SPACING.xs,
            minHeight: SIZE.touchTarget,
            paddingHorizontal: SPACING.md,
            borderRadius: RADIUS.chip,
            backgroundColor: palette.divider,
        },
        legend: { ...ROW, gap: 6 },
        darkLegendRamp: {
            borderWidth: 1,
            borderColor: MAP_COLORS.darkCasing,
            backgroundColor: MAP_COLORS.darkCasing,
        },
        legendRamp: {
            flex: 1,
            flexDirection: 'row',
            height: 10,
            borderRadius: 5,
            overflow: 'hidden',
        },
        // The touch area overlaps the labels above and below, which keeps the card short.
        slider: { height: SIZE.touchTarget, marginVertical: -10, zIndex: 1 },
        sliderDays: { flexDirection: 'row', marginHorizontal: SLIDER_THUMB_SIZE / 2 },
        sliderDay: { borderLeftWidth: 1, borderLeftColor: palette.divider },
        sliderDayLabel: {
            color: palette.caption,
            fontFamily: FONT_FAMILY.semiBold,
            fontSize: 14,
            lineHeight: 16,
            textAlign: 'center',
        },

        corridorBadge: {
            ...CENTERED,
            width: 22,
            height: 22,
            borderRadius: 11,
            borderWidth: 1.5,
            borderColor: MAP_COLORS.darkCasing,
            backgroundColor: MAP_COLORS.corridor,
        },
        corridorRank: {
            color: MAP_COLORS.darkCasing,
            fontFamily: FONT_FAMILY.bold,
            fontSize: 13,
            lineHeight: 16,
        },
        suggestionPin: {
            ...CENTERED,
            width: 28,
            height: 28,
            borderRadius: 8,
            borderWidth: 2,
            borderColor: MAP_COLORS.lightCasing,
            backgroundColor: palette.selectionFill,
        },
    });
}
