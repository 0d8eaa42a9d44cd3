import { StyleSheet } from 'react-native';
import { FONT_FAMILY, RADIUS, SIZE, SPACING, type Palette } from '../../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        notice: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'flex-end',
            columnGap: SPACING.sm,
            paddingHorizontal: SPACING.md,
            borderRadius: RADIUS.card,
        },
        // An action that would leave the message less width than this wraps below it.
        noticeBody: {
            flex: 1,
            minWidth: '70%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
        },
        noticeMessage: { flex: 1, paddingVertical: SPACING.md, fontFamily: FONT_FAMILY.medium },
        noticeAction: {
            minWidth: SIZE.touchTarget,
            minHeight: SIZE.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
        },
        noticeActionTitle: { fontFamily: FONT_FAMILY.bold, textDecorationLine: 'underline' },

        centered: {
            flexGrow: 1,
            width: '100%',
            maxWidth: SIZE.maxPanelWidth,
            alignSelf: 'center',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.md,
            padding: SPACING.xl,
        },
        emptyStateIcon: {
            padding: SPACING.xl,
            borderRadius: '50%',
            backgroundColor: palette.infoFill,
        },
        emptyStateAction: { alignSelf: 'stretch', marginTop: SPACING.sm },

        modalArea: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACING.lg,
        },
        scrim: { backgroundColor: palette.scrim },
        modalCard: {
            flexShrink: 1,
            width: '100%',
            maxWidth: SIZE.maxPanelWidth,
            paddingBottom: SPACING.md,
            borderRadius: RADIUS.card,
            backgroundColor: palette.card,
            overflow: 'hidden',
        },
        modalHeader: {
            flexDirection: 'row',
            padding: SPACING.sm,
            paddingLeft: SPACING.xl,
            paddingBottom: 0,
        },
        modalTitle: { flex: 1, paddingVertical: SPACING.sm },
        modalContent: {
            gap: SPACING.md,
            paddingHorizontal: SPACING.xl,
            paddingTop: SPACING.xs,
            paddingBottom: SPACING.sm,
        },
        modalFooter: {
            gap: SPACING.sm,
            paddingHorizontal: SPACING.xl,
            paddingTop: SPACING.md,
            paddingBottom: SPACING.sm,
        },
    });
}
