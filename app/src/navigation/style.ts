import { StyleSheet } from 'react-native';
import { FONT_FAMILY, RADIUS, SIZE, SPACING, type Palette } from '../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        bottomBar: {
            alignItems: 'center',
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
            backgroundColor: palette.control,
        },
        bottomTabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.maxContentWidth },
        bottomTab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },

        topBar: {
            flexGrow: 0,
            flexShrink: 0,
            alignSelf: 'center',
            width: '100%',
            maxWidth: SIZE.maxContentWidth,
        },
        topTabs: { flexGrow: 1, flexDirection: 'row' },
        topTab: { flexGrow: 1 },
        topTabLabel: {
            paddingVertical: SPACING.md,
            paddingHorizontal: SPACING.xs,
            fontFamily: FONT_FAMILY.bold,
            textAlign: 'center',
        },
        indicator: { height: 5, backgroundColor: palette.selection },
        indicatorTrack: { backgroundColor: palette.border, opacity: 0.25 },
    });
}
