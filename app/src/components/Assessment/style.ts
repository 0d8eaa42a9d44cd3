import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../theme';

export const OUTLOOK_CHART_HEIGHT = 176;

const TODAY_MARKER_WIDTH = 10;
const SWATCH_SIZE = 12;

export function createStyles(palette: Palette) {
    const offRutFill = { backgroundColor: palette.border, opacity: 0.35 };
    const rutEdgeFill = { backgroundColor: palette.selection, opacity: 0.5 };
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        cardFooter: {
            marginBottom: -SPACING.sm,
            paddingTop: SPACING.sm,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3 },

        timeline: {
            height: 36,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 2,
            marginBottom: SPACING.xs,
        },
        timelineSegment: { height: 18, borderRadius: 4 },
        earlyFill: offRutFill,
        seekingFill: rutEdgeFill,
        peakFill: { backgroundColor: palette.selection },
        postRutFill: rutEdgeFill,
        lateFill: offRutFill,
        todayMarker: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            width: TODAY_MARKER_WIDTH,
            marginLeft: -TODAY_MARKER_WIDTH / 2,
            borderWidth: 2,
            borderRadius: TODAY_MARKER_WIDTH / 2,
            borderColor: palette.card,
            backgroundColor: palette.blaze,
        },
        phaseRow: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: SPACING.sm,
            marginHorizontal: -SPACING.sm,
            paddingHorizontal: SPACING.sm,
            paddingVertical: SPACING.xs,
        },
        currentPhaseRow: { borderRadius: RADIUS.field, backgroundColor: palette.infoFill },
        phaseDates: { flexGrow: 1 },

        // The height of the outlook panel, so that the cards below do not jump when it appears.
        outlookPlaceholder: { height: 372 },
        typicalSwatch: { backgroundColor: palette.onControl, opacity: 0.55 },
        peakSwatch: { backgroundColor: palette.activeTab },
        forecastSwatch: {
            borderWidth: 1.5,
            borderRadius: SWATCH_SIZE / 2,
            borderColor: palette.onControl,
            backgroundColor: palette.blaze,
        },

        windCoverage: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.md,
        },
        windSummary: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: SPACING.xs },
    });
}
