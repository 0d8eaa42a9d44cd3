import { StyleSheet } from 'react-native';
import { type Palette, RADIUS, SIZE, SPACING } from '../../theme';

export const BADGE_SIZE = 36;

export function createStyles(palette: Palette) {
    const mapFrame = { borderRadius: RADIUS.card, overflow: 'hidden' } as const;
    const row = { flexDirection: 'row', alignItems: 'center' } as const;
    return StyleSheet.create({
        fill: { flex: 1 },
        menu: { gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
        // A map inside a scrolling form ignores touches, so a drag over it scrolls the form.
        stillMap: { ...mapFrame, pointerEvents: 'none' },
        itemMap: { height: 130 },

        reviewMapSection: {
            flex: 2,
            width: '100%',
            maxWidth: SIZE.maxContentWidth,
            alignSelf: 'center',
            paddingHorizontal: SPACING.xl,
            paddingTop: SPACING.sm,
        },
        reviewMap: { ...mapFrame, flex: 1 },
        tabs: { flexDirection: 'row' },
        tab: {
            flex: 1,
            alignItems: 'center',
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.xs,
            borderBottomWidth: 5,
            borderColor: palette.card,
        },
        selectedTab: { borderColor: palette.selection },
        list: { flexGrow: 3, flexBasis: 0 },
        listContent: { gap: SPACING.sm },
        listActions: { ...row, flexWrap: 'wrap', columnGap: SPACING.xl },

        entry: { ...row, borderRadius: RADIUS.card, backgroundColor: palette.card },
        entryBody: { ...row, flex: 1, gap: SPACING.md, padding: SPACING.md },
        entryToggle: {
            width: SIZE.field,
            alignSelf: 'stretch',
            alignItems: 'center',
            justifyContent: 'center',
        },
        badge: {
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: '50%',
            backgroundColor: palette.divider,
        },
        standBadge: { backgroundColor: palette.blaze },
        reasonCard: { gap: SPACING.xs, padding: SPACING.lg },
    });
}
