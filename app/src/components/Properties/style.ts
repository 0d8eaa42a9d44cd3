import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        actions: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            columnGap: SPACING.xl,
            marginTop: -SPACING.md,
            marginBottom: -SPACING.xs,
        },
        tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        rowText: { flex: 1 },
        welcomeCard: {
            borderRadius: RADIUS.card,
            backgroundColor: palette.card,
            overflow: 'hidden',
        },
        welcomePicture: { width: '100%', aspectRatio: 1.5 },
        welcomeButton: { marginTop: SPACING.sm },
    });
}
