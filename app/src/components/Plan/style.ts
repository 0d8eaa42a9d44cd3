import { StyleSheet } from 'react-native';
import { type Palette, SPACING } from '../../theme';

export function createStyles(palette: Palette) {
    const row = { flexDirection: 'row', alignItems: 'center', gap: SPACING.md } as const;
    return StyleSheet.create({
        fill: { flex: 1 },
        row,
        // The rows of the week grid join into one card.
        list: { gap: 0 },
        listHeader: { gap: SPACING.md, paddingBottom: SPACING.lg },

        answerFooter: {
            gap: SPACING.xs,
            marginTop: -SPACING.sm,
            marginHorizontal: SPACING.xl,
            paddingTop: SPACING.xs,
            paddingBottom: SPACING.xl,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        stayOutCard: { gap: SPACING.sm, backgroundColor: palette.control },

        summary: { gap: SPACING.xs },
        hourRow: {
            ...row,
            gap: SPACING.sm,
            paddingVertical: 6,
            borderBottomWidth: 1,
            borderBottomColor: palette.divider,
        },
        hourTime: { minWidth: 48 },

        claimText: { flex: 1, gap: 2 },
        logPrompt: { ...row, gap: 0, padding: 0, paddingRight: SPACING.xs },
        logPromptButton: { ...row, flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
    });
}
