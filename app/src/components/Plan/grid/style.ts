import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING } from '../../../theme';

const PERIOD_LABEL_WIDTH = 34;
const TRAILING_PADDING = SPACING.sm;

/** The width at which each of seven columns is a full touch target. */
export const MIN_GRID_WIDTH = PERIOD_LABEL_WIDTH + 7 * SIZE.touchTarget + TRAILING_PADDING;

/** Seven columns leave no room for larger text. A cell opens the same facts at any size. */
export const MAX_GRID_FONT_SCALE = 1.15;

export function createStyles(palette: Palette) {
    const surface = { backgroundColor: palette.card, paddingRight: TRAILING_PADDING };
    return StyleSheet.create({
        // Opaque, so that rows do not show at its corners while it is pinned.
        stickyHeader: { backgroundColor: palette.page },
        header: {
            ...surface,
            paddingTop: SPACING.md,
            paddingBottom: SPACING.sm,
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
            borderBottomWidth: 2,
            borderBottomColor: palette.divider,
        },
        propertyName: { paddingLeft: SPACING.md, paddingBottom: SPACING.sm },
        days: { flexDirection: 'row', paddingLeft: PERIOD_LABEL_WIDTH },
        day: { flex: 1, alignItems: 'center' },
        footer: {
            ...surface,
            gap: SPACING.sm,
            marginBottom: SPACING.lg,
            padding: SPACING.md,
            paddingRight: SPACING.md,
            borderBottomLeftRadius: RADIUS.card,
            borderBottomRightRadius: RADIUS.card,
        },
        weekRow: { ...surface, paddingTop: SPACING.md },
        rowTitle: { paddingLeft: PERIOD_LABEL_WIDTH + 2, paddingBottom: SPACING.xs },
        periodRow: { flexDirection: 'row', alignItems: 'center' },
        periodLabel: { width: PERIOD_LABEL_WIDTH, paddingLeft: 2 },
        cell: { flex: 1, height: 50, padding: 1.5 },
        cellFace: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.field,
        },
        emptyCellFace: { borderWidth: 1, borderColor: palette.divider },
        legend: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            rowGap: SPACING.sm,
            padding: SPACING.md,
            borderRadius: RADIUS.card,
            backgroundColor: palette.card,
        },
        legendItem: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            minWidth: '32%',
            flexGrow: 1,
        },
        legendSwatch: {
            padding: SPACING.xs,
            borderRadius: RADIUS.field,
        },
    });
}
