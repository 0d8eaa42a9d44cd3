import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../theme';

export const HOUR_STRIP_HEIGHT = 176;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },

        bestHour: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },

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
            justifyContent: 'flex-end',
            columnGap: SPACING.sm,
        },
        breakdownLabel: { flexGrow: 1 },
        breakdownPoints: { minWidth: 56 },
    });
}
