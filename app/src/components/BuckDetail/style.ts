import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, TEXT_STYLES, type Palette } from '../../theme';
import { PLOT_HEIGHT } from './growth-scale';

/** The height of the labels above the plot, and of those below it. */
const LABEL_ROW_HEIGHT = 26;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        button: { flexGrow: 1 },
        titleRow: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            justifyContent: 'space-between',
            columnGap: SPACING.sm,
        },
        title: { maxWidth: '100%' },
        // At a tablet's full width, the crop would cut off the rack.
        coverPhoto: {
            width: '100%',
            maxWidth: SIZE.maxContentWidth - 2 * SPACING.xl,
            height: '38%',
            alignSelf: 'center',
        },
        coverArtwork: { height: '32%' },

        chart: { flexDirection: 'row' },
        axis: { width: 34, marginTop: LABEL_ROW_HEIGHT },
        tick: { position: 'absolute', marginTop: -TEXT_STYLES.caption.lineHeight / 2 },
        plot: { position: 'absolute', top: LABEL_ROW_HEIGHT },
        chartColumn: {
            height: PLOT_HEIGHT + 2 * LABEL_ROW_HEIGHT,
            alignItems: 'center',
            justifyContent: 'space-between',
            paddingVertical: SPACING.xs,
        },
        columnHighlight: {
            position: 'absolute',
            inset: 0,
            borderRadius: RADIUS.field,
            backgroundColor: palette.onControl,
            opacity: 0.1,
        },

        // The negative margins align an icon in its larger touch target with the card's padding.
        row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
        yearHeader: { minHeight: SIZE.squareButton, marginVertical: -SPACING.sm },
        scoreLine: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: SPACING.sm,
        },
    });
}
