import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING } from '../../theme';

/** The largest share of the compass width at which 16 round buttons do not touch. */
export const COMPASS_BUTTON_PCT = 15.7;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        mapSection: { flexGrow: 3, flexBasis: 0, gap: SPACING.xs, paddingTop: SPACING.sm },
        mapAboveFields: { paddingBottom: SPACING.xs },
        mapFrame: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
        mapHint: {
            position: 'absolute',
            top: SPACING.sm,
            left: SPACING.sm,
            right: SIZE.squareButton + 2 * SPACING.sm,
            pointerEvents: 'none',
        },
        locateButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
        fields: { flexGrow: 5, flexBasis: 0 },

        // Extends into the card's padding, which keeps the buttons above 44 points on small phones.
        compassFrame: { alignItems: 'center', marginHorizontal: -SPACING.sm },
        compass: {
            width: '100%',
            maxWidth: 360,
            aspectRatio: 1,
            alignItems: 'center',
            justifyContent: 'center',
        },
        compassCenter: {
            padding: SPACING.md,
            borderWidth: 6,
            borderRadius: '50%',
            borderColor: palette.card,
            backgroundColor: palette.blaze,
        },
        compassButton: {
            position: 'absolute',
            width: `${COMPASS_BUTTON_PCT}%`,
            height: `${COMPASS_BUTTON_PCT}%`,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: '50%',
            backgroundColor: palette.divider,
        },
        selectedCompassButton: { backgroundColor: palette.selectionFill },
    });
}
