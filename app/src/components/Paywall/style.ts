import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

const BENEFIT_ICON_SIZE = 34;
/** About the height of the loaded offer, so that the panel does not jump when prices arrive. */
const OFFER_HEIGHT = 228;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        benefits: { gap: SPACING.sm, marginBottom: SPACING.xs },
        benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        benefitIcon: {
            width: BENEFIT_ICON_SIZE,
            height: BENEFIT_ICON_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: BENEFIT_ICON_SIZE / 2,
            backgroundColor: palette.card,
        },
        highlightedIcon: { backgroundColor: palette.selectionFill },
        loadingOffer: { minHeight: OFFER_HEIGHT },
        products: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
        product: {
            flexGrow: 1,
            minWidth: '45%',
            padding: SPACING.md,
            borderWidth: 2,
            borderRadius: RADIUS.card,
            borderColor: palette.divider,
            backgroundColor: palette.card,
        },
        selectedProduct: { borderColor: palette.selection },
        productHeading: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
        },
        linkButton: { marginVertical: -SPACING.sm },
    });
}
