import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        listHeader: { gap: SPACING.sm, marginTop: -SPACING.md, marginBottom: -SPACING.xs },
        actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
        tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        rowText: { flex: 1 },
        bestSit: {
            paddingHorizontal: SPACING.xl,
            paddingRight: SPACING.md,
            paddingVertical: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        bestSitScore: {
            minWidth: 60,
            minHeight: 60,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACING.xs,
            borderRadius: RADIUS.card,
            backgroundColor: palette.selectionFill,
        },
        welcomeCard: {
            borderRadius: RADIUS.card,
            backgroundColor: palette.card,
            overflow: 'hidden',
        },
        welcomePicture: { width: '100%', aspectRatio: 1.5 },
        welcomeButton: { marginTop: SPACING.sm },
    });
}
