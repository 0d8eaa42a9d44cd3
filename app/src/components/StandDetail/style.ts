import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../theme';

export const HOUR_STRIP_HEIGHT = 176;

const SCORE_SQUARE_SIZE = 80;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },

        bestHour: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
        scoreSquare: {
            minWidth: SCORE_SQUARE_SIZE,
            minHeight: SCORE_SQUARE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.card,
            backgroundColor: palette.divider,
        },
        recommendedSquare: { backgroundColor: palette.selectionFill },

        // Scrolls under the panel's padding, so that a cut-off day shows that there are more.
        dayPicker: { marginHorizontal: -SPACING.lg },
        dayPickerContent: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg },
        day: {
            flexGrow: 1,
            minWidth: 56,
            alignItems: 'center',
            padding: SPACING.sm,
            borderRadius: RADIUS.card,
            backgroundColor: palette.chartBottom,
        },
        selectedDay: { backgroundColor: palette.activeTab },
        dayValue: { flexGrow: 1, justifyContent: 'center' },

        daylightTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        legend: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'center',
            columnGap: SPACING.md,
        },
        legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },

        breakdownRow: {
            gap: 6,
            paddingTop: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        breakdownHeader: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: SPACING.sm,
        },
        breakdownLabel: { flexGrow: 1 },
        breakdownPoints: { minWidth: 56 },
    });
}
