import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, type Palette } from '../../../theme';

const ROW_CARD_SQUARE_SIZE = 84;

export function createStyles(palette: Palette) {
    const surface = { borderRadius: RADIUS.card, backgroundColor: palette.card };
    return StyleSheet.create({
        fill: { flex: 1 },
        page: { flex: 1, backgroundColor: palette.page },
        column: {
            width: '100%',
            maxWidth: SIZE.maxContentWidth,
            alignSelf: 'center',
            paddingHorizontal: SPACING.xl,
        },
        content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.md },
        header: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            minHeight: SIZE.squareButton,
            marginTop: SPACING.md,
            marginBottom: SPACING.xs,
        },
        footer: { backgroundColor: palette.page },
        footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
        floatingControls: {
            position: 'absolute',
            zIndex: 1,
            flexDirection: 'row',
            gap: SPACING.sm,
            marginTop: SPACING.md,
            marginHorizontal: SPACING.xl,
        },
        topCover: { position: 'absolute', top: 0, width: '100%' },
        statusBarCover: { backgroundColor: palette.frost },
        headerCover: { backgroundColor: palette.page },

        card: { ...surface, gap: SPACING.md, padding: SPACING.xl },
        menuCard: { gap: 0, paddingVertical: SPACING.xs },
        rowCard: {
            ...surface,
            flexDirection: 'row',
            alignItems: 'center',
            paddingRight: SPACING.sm,
            overflow: 'hidden',
        },
        rowCardSquare: {
            width: ROW_CARD_SQUARE_SIZE,
            minHeight: ROW_CARD_SQUARE_SIZE,
            alignSelf: 'stretch',
            alignItems: 'center',
            justifyContent: 'center',
        },
        rowCardBody: { flex: 1, gap: 2, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
        featureCard: { ...surface, overflow: 'hidden' },
        featureCardPicture: { backgroundColor: palette.divider },
        featureCardBody: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.lg },
        featureCardHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        chartPanel: {
            padding: SPACING.lg,
            borderRadius: RADIUS.card,
            backgroundColor: palette.chartBottom,
            overflow: 'hidden',
        },
        chartContent: { gap: SPACING.md },

        frostedColumn: { maxWidth: SIZE.maxPanelWidth + 2 * SPACING.xl },
        frostedHeader: { flexGrow: 1, minHeight: SIZE.squareButton },
        frostedPanel: { borderRadius: RADIUS.card, overflow: 'hidden' },
        frostedContent: { gap: SPACING.md, padding: SPACING.xl, backgroundColor: palette.frost },
    });
}
